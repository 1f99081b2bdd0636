/** Browser confirmations stand in for the system's permission dialog and its Settings app. */
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '@kotsu/mobile/src/device/capture';

function readState(name: PermissionName): PermissionState {
  return (localStorage.getItem(`permission/${name}`) ?? 'undetermined') as PermissionState;
}

function promptForPermission(name: PermissionName): void {
  const isGranted = confirm(`Allow Kotsu to use the ${name}?`);
  localStorage.setItem(`permission/${name}`, isGranted ? 'granted' : 'denied');
}

export const fakePermissions: Permissions = {
  getState: async (name) => readState(name),
  async requestPermission(name) {
    if (readState(name) === 'undetermined') promptForPermission(name);
    return readState(name) === 'granted';
  },
  async openSettings() {
    promptForPermission('camera');
    promptForPermission('microphone');
    // AppState reports this as the return to the app.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
