import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../../device/DeviceServices';
import type { PermissionName, PermissionState } from '../../../device/capture';

interface Permission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Resolves to true if the permission is granted. */
  request: () => Promise<boolean>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDevice();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    void permissions.getState(name).then(setState);
    // The user may be returning from Settings.
    const subscription = AppState.addEventListener('change', async () => {
      if ((await permissions.getState(name)) === 'granted') setState('granted');
    });
    return () => subscription.remove();
  }, [permissions, name]);

  async function request(): Promise<boolean> {
    const isGranted = await permissions.requestPermission(name);
    setState(isGranted ? 'granted' : 'denied');
    return isGranted;
  }

  return { state, request };
}
