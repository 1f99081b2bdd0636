import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { Playback } from './playbackStore';

/** Owns a native player, which `playback` controls while this component is mounted. */
export function VideoSurface({ uri, playback }: { uri: string; playback: Playback }): ReactNode {
  const player = useVideoPlayer(uri);
  useEffect(() => playback.getState().attachPlayer(player), [playback, player]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
