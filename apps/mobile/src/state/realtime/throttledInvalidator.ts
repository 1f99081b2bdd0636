import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

const THROTTLE_INTERVAL_MS = 1500;

interface ThrottledInvalidator {
  invalidateKeys: (queryKeys: QueryKey[]) => void;
  stop: () => void;
}

/** Invalidates a key at once, then at most once an interval, so that a burst costs few requests. */
export function createThrottledInvalidator(queryClient: QueryClient): ThrottledInvalidator {
  const timersByHash = new Map<string, ReturnType<typeof setTimeout>>();
  const pendingHashes = new Set<string>();

  function invalidateKey(queryKey: QueryKey): void {
    const hash = hashKey(queryKey);
    if (timersByHash.has(hash)) {
      pendingHashes.add(hash);
      return;
    }
    void queryClient.invalidateQueries({ queryKey });
    const timer = setTimeout(() => {
      timersByHash.delete(hash);
      if (pendingHashes.delete(hash)) invalidateKey(queryKey);
    }, THROTTLE_INTERVAL_MS);
    timersByHash.set(hash, timer);
  }

  return {
    invalidateKeys: (queryKeys) => queryKeys.forEach(invalidateKey),
    stop: () => timersByHash.forEach((timer) => clearTimeout(timer)),
  };
}
