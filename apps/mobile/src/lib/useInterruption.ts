import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onInterrupted` when a call, the lock screen or another app takes over. */
export function useInterruption(onInterrupted: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') onInterrupted();
    });
    return () => subscription.remove();
  }, [onInterrupted]);
}
