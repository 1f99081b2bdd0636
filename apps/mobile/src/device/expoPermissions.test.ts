import { Camera } from 'expo-camera';

import { expoPermissions } from './expoPermissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports %j as %s', async (response, expectedState) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await expoPermissions.getState('camera')).toBe(expectedState);
});

it('reports a declined request', async () => {
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPermissions.requestPermission('microphone')).toBe(false);
});
