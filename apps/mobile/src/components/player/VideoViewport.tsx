import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii } from '../../theme/tokens';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';

import type { Playback } from './playbackStore';

export interface VideoProps {
  uri: string;
  posterUri?: string;
  accessibilityLabel: string;
  isMirrored?: boolean;
}

interface VideoViewportProps extends VideoProps {
  playback: Playback;
  onPosterLoad?: (aspectRatio: number) => void;
}

/** Fills its parent with the picture of a video, and owns the native player. */
export function VideoViewport(props: VideoViewportProps): ReactNode {
  const { uri, posterUri, accessibilityLabel, isMirrored, playback } = props;
  const { t } = useTranslation(['player', 'common']);
  const player = useVideoPlayer(uri);
  const status = useStore(playback, (state) => state.status);
  const hasStarted = useStore(playback, (state) => state.hasStarted);
  const isWaiting = useStore(playback, (state) => state.isPlaying && state.durationSec === 0);
  useEffect(() => playback.getState().attachPlayer(player), [playback, player]);

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.viewport}>
      <View style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}>
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          surfaceType="textureView"
          style={styles.video}
        />
        {!hasStarted && (
          <Image
            source={posterUri}
            accessibilityLabel=""
            contentFit="contain"
            onLoad={({ source }) => props.onPosterLoad?.(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {isWaiting && (
        <ActivityIndicator
          size="large"
          color={colors.textPrimary}
          aria-label={t('common:loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'error' && (
        <Stack align="center" justify="center" style={[StyleSheet.absoluteFill, styles.error]}>
          <Text align="center">{t('loadFailed')}</Text>
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => void player.replaceAsync(uri)}
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.background,
  },
  video: { width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
  error: { backgroundColor: colors.background },
});
