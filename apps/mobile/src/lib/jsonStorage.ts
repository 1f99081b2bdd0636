import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values under one key prefix, with one AsyncStorage key each. */
export interface JsonStorage<Value> {
  getItem(key: string): Promise<Value | undefined>;
  getAllItems(): Promise<Record<string, Value>>;
  setItem(key: string, value: Value): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeAllItems(): Promise<void>;
}

export class StorageWriteError extends Error {}

function createJsonStorage<Value>(prefix: string): JsonStorage<Value> {
  async function listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    async getItem(key) {
      const json = await AsyncStorage.getItem(prefix + key);
      return json === null ? undefined : (JSON.parse(json) as Value);
    },
    async getAllItems() {
      const items: Record<string, Value> = {};
      for (const [key, json] of await AsyncStorage.multiGet(await listKeys())) {
        if (json !== null) items[key.slice(prefix.length)] = JSON.parse(json) as Value;
      }
      return items;
    },
    async setItem(key, value) {
      try {
        await AsyncStorage.setItem(prefix + key, JSON.stringify(value));
      } catch (cause) {
        throw new StorageWriteError(`Cannot write the storage key ${prefix}${key}`, { cause });
      }
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    removeAllItems: async () => AsyncStorage.multiRemove(await listKeys()),
  };
}

/** Storage that every account on the device shares. It must hold no personal data. */
export function createDeviceStorage<Value>(namespace: string): JsonStorage<Value> {
  return createJsonStorage(`device/${namespace}/`);
}

export function createAccountStorage<Value>(userId: string, namespace: string): JsonStorage<Value> {
  return createJsonStorage(`account/${userId}/${namespace}/`);
}
