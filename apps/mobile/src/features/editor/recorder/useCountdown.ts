import { useCallback, useEffect, useState } from 'react';

import { useInterruption } from '../../../lib/useInterruption';

export const COUNTDOWN_SEC = 5;

interface Countdown {
  /** Undefined while the countdown is not running. */
  remainingSec: number | undefined;
  start: () => void;
  cancel: () => void;
}

/** `onFinished` must be referentially stable. An interruption cancels the countdown. */
export function useCountdown(onFinished: () => void): Countdown {
  const [remainingSec, setRemainingSec] = useState<number>();
  const cancel = useCallback(() => setRemainingSec(undefined), []);
  useInterruption(cancel);

  useEffect(() => {
    if (remainingSec === undefined) return undefined;
    const timeout = setTimeout(() => {
      if (remainingSec > 1) return setRemainingSec(remainingSec - 1);
      cancel();
      onFinished();
    }, 1000);
    return () => clearTimeout(timeout);
  }, [remainingSec, cancel, onFinished]);

  return { remainingSec, start: () => setRemainingSec(COUNTDOWN_SEC), cancel };
}
