export function createFakeDevice(overrides = {}) {
  const secureValues = new Map();
  return {
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    DatePicker: () => null,
    ...overrides,
  };
}
