import type { DeviceServices } from './DeviceServices';
import { NativeDatePicker } from './NativeDatePicker';
import { secureStorage } from './secureStorage';

export const expoDeviceServices: DeviceServices = {
  secureStorage,
  DatePicker: NativeDatePicker,
};
