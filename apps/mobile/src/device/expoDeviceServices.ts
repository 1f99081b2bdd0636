import type { DeviceServices } from './DeviceServices';
import { NativeCamera } from './NativeCamera';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMicrophone } from './NativeMicrophone';
import { expoDocumentServices } from './expoDocumentServices';
import { expoFileStore } from './expoFileStore';
import { expoPermissions } from './expoPermissions';
import { secureStorage } from './secureStorage';

export const expoDeviceServices: DeviceServices = {
  secureStorage,
  files: expoFileStore,
  documents: expoDocumentServices,
  permissions: expoPermissions,
  Camera: NativeCamera,
  Microphone: NativeMicrophone,
  DatePicker: NativeDatePicker,
};
