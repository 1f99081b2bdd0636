import { type Ref, useImperativeHandle, useRef } from 'react';

import type { Recorder } from '@kotsu/mobile/src/device/capture';

/** Every recording yields the file at `sampleUri`, however long it lasted. */
export function useSampleRecorder(ref: Ref<Recorder>, sampleUri: string): void {
  const finishRef = useRef<() => void>(null);
  useImperativeHandle(ref, () => ({
    recordClip: (maxDurationSec) =>
      new Promise((resolve) => {
        finishRef.current = () => resolve(sampleUri);
        setTimeout(finishRef.current, maxDurationSec * 1000);
      }),
    stopRecording: () => finishRef.current?.(),
  }));
}
