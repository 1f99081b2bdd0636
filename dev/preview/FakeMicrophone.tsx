import { type ReactNode, useEffect } from 'react';

import { useSampleRecorder } from './useSampleRecorder';

import type { MicrophoneProps } from '@kotsu/mobile/src/device/capture';

export function FakeMicrophone({ ref, onLevelChange }: MicrophoneProps): ReactNode {
  useSampleRecorder(ref, '/samples/reflection.m4a');
  useEffect(() => {
    const interval = setInterval(() => onLevelChange(Math.random()), 100);
    return () => clearInterval(interval);
  }, [onLevelChange]);
  return null;
}
