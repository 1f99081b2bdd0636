import { FakeDatePicker } from './FakeDatePicker';

import type { DeviceServices } from '@kotsu/mobile/src/device/DeviceServices';

export const fakeDeviceServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  DatePicker: FakeDatePicker,
};
