import type { DeviceServices } from './DeviceServices';
import { NativeCamera } from './NativeCamera';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMicrophone } from './NativeMicrophone';
import { expoFileStore } from './expoFileStore';
import { expoPermissions } from './expoPermissions';
import { secureStorage } from './secureStorage';

export const expoDeviceServices: DeviceServices = {
  secureStorage,
  files: expoFileStore,
  permissions: expoPermissions,
  Camera: NativeCamera,
  Microphone: NativeMicrophone,
  DatePicker: NativeDatePicker,
};
