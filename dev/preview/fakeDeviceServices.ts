import { FakeCamera } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMicrophone } from './FakeMicrophone';
import { fakeDocumentServices } from './fakeDocumentServices';
import { fakeFileStore } from './fakeFileStore';
import { fakePermissions } from './fakePermissions';

import type { DeviceServices } from '@kotsu/mobile/src/device/DeviceServices';

export const fakeDeviceServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  files: fakeFileStore,
  documents: fakeDocumentServices,
  permissions: fakePermissions,
  Camera: FakeCamera,
  Microphone: FakeMicrophone,
  DatePicker: FakeDatePicker,
};
