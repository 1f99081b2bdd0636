import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from './capture';

const VIDEO_BITS_PER_SEC = 2_000_000;

/** A viewfinder that fills its parent. The screen stays awake while it is mounted. */
export function NativeCamera({ ref, facing, isMuted, onReady, onError }: CameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordClip(maxDurationSec) {
      // iOS ignores `videoBitrate` unless a codec is given.
      const video = await cameraRef.current?.recordAsync({
        maxDuration: maxDurationSec,
        codec: 'avc1',
      });
      if (!video) throw new Error('recordAsync returned no video');
      return video.uri;
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SEC}
      facing={facing}
      mute={isMuted}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
