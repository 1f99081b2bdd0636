import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { Permissions } from './capture';

const METHODS_BY_NAME = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

export const expoPermissions: Permissions = {
  async getState(name) {
    const { granted, canAskAgain } = await METHODS_BY_NAME[name].get();
    if (granted) return 'granted';
    // Android reports an expired "Only this time" as denied, although it will ask again.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async (name) => (await METHODS_BY_NAME[name].request()).granted,
  openSettings: () => Linking.openSettings(),
};
