import { createFakePermissions, FakeCamera, FakeMicrophone } from './fakeCapture';
import { createFakeFileStore } from './fakeFileStore';

export function createFakeDevice(overrides = {}) {
  const secureValues = new Map();
  return {
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    files: createFakeFileStore(),
    documents: {
      pickFile: jest.fn(),
      shareDownload: jest.fn(),
      printHtml: jest.fn(),
      deleteCachedFiles: jest.fn(),
    },
    permissions: createFakePermissions(),
    Camera: FakeCamera,
    Microphone: FakeMicrophone,
    DatePicker: () => null,
    ...overrides,
  };
}
