import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactNode, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getImageCachePolicy } from '../../lib/imageCachePolicy';
import { colors, radii } from '../../theme/tokens';

import { VideoError } from './VideoError';
import { VideoSurface } from './VideoSurface';
import { isBuffering, type Playback } from './playbackStore';

export interface VideoProps {
  /** Undefined while it is being fetched. */
  uri: string | undefined;
  posterUri?: string;
  accessibilityLabel: string;
  isMirrored?: boolean;
}

interface VideoViewportProps extends VideoProps {
  playback: Playback;
  onPosterLoad?: (aspectRatio: number) => void;
  /** A shortcut for touch only: a labelled control must offer the same action. */
  onPress?: () => void;
  /** Drawn over the picture, and under the message of a failed video. */
  children?: ReactNode;
}

/** Fills its parent with the picture of a video. */
export function VideoViewport(props: VideoViewportProps): ReactNode {
  const { uri, posterUri, accessibilityLabel, isMirrored, playback, onPress } = props;
  const { t } = useTranslation();
  // A covered screen holds no native player. Android has few hardware decoders, and on iOS a
  // player whose source changes takes the audio input from a running recorder.
  const isFocused = useIsFocused();
  const [retryCount, retryLoad] = useReducer((count: number) => count + 1, 0);
  const hasFailed = useStore(playback, (state) => state.status === 'error');
  const hasStarted = useStore(playback, (state) => state.hasStarted);
  const isSpinnerVisible = useStore(playback, isBuffering);

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.viewport}>
      <View style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}>
        {isFocused && uri !== undefined && (
          <VideoSurface key={retryCount} uri={uri} playback={playback} />
        )}
        <Image
          source={posterUri}
          cachePolicy={getImageCachePolicy(posterUri)}
          accessibilityLabel=""
          contentFit="contain"
          onLoad={({ source }) => props.onPosterLoad?.(source.width / source.height)}
          style={[StyleSheet.absoluteFill, hasStarted && isFocused && styles.hidden]}
        />
      </View>
      {isSpinnerVisible && (
        <ActivityIndicator
          size="large"
          color={colors.textPrimary}
          aria-label={t('loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {onPress && (
        <Pressable
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      {props.children}
      {hasFailed && <VideoError onRetry={retryLoad} />}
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
  mirrored: { transform: [{ scaleX: -1 }] },
  hidden: { opacity: 0 },
});
