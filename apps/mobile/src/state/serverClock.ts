import { createDeviceStorage } from '../lib/jsonStorage';

const STORAGE_KEY = 'lastServerTimeMs';

/** Protects a record's date from a device clock that was reset or set back. */
export interface ServerClock {
  /** The device's time, but no earlier than the last time that the server reported. */
  getCurrentTime(): Date;
  observeDateHeader(dateHeader: unknown): void;
}

export async function loadServerClock(): Promise<ServerClock> {
  const storage = createDeviceStorage<number>('clock');
  let lastServerTimeMs = (await storage.getItem(STORAGE_KEY)) ?? 0;
  return {
    getCurrentTime: () => new Date(Math.max(Date.now(), lastServerTimeMs)),
    observeDateHeader(dateHeader) {
      const serverTimeMs = Date.parse(String(dateHeader));
      if (Number.isNaN(serverTimeMs) || serverTimeMs === lastServerTimeMs) return;
      lastServerTimeMs = serverTimeMs;
      // On a full device the value in memory still applies.
      storage.setItem(STORAGE_KEY, serverTimeMs).catch(() => undefined);
    },
  };
}
