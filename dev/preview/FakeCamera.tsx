import type { CSSProperties, ReactNode } from 'react';

import { useSampleRecorder } from './useSampleRecorder';

import type { CameraProps } from '@kotsu/mobile/src/device/capture';

const SAMPLE_URI = '/samples/attempt.mp4';

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function FakeCamera({ ref, facing, onReady, onError }: CameraProps): ReactNode {
  useSampleRecorder(ref, SAMPLE_URI);
  return (
    <video
      aria-hidden
      autoPlay
      loop
      muted
      src={SAMPLE_URI}
      onLoadedData={onReady}
      onError={onError}
      style={{ ...videoStyle, transform: facing === 'front' ? 'scaleX(-1)' : undefined }}
    />
  );
}
