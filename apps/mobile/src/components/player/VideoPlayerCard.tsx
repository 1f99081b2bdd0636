import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { NumberMarker } from '../NumberMarker';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';
import { type VideoProps, VideoViewport } from './VideoViewport';
import type { Playback } from './playbackStore';
import { useMarkerIndex, usePlayback } from './usePlayback';

const LANDSCAPE_ASPECT_RATIO = 16 / 9;
/** Relative to the window height. It leaves the controls on the screen. */
const MAX_FRAME_HEIGHT_RATIO = 0.5;
const SIX_BUTTON_WIDTH = 6 * sizes.touchTarget + 5 * spacing.sm;

export interface VideoMarker {
  timeSec: number;
  text: string;
}

interface VideoPlayerCardProps extends VideoProps {
  /** From `usePlayback`, for a parent that reads the current time or seeks. */
  playback?: Playback;
  /** Numbered moments on the scrubber, in time order. */
  markers?: VideoMarker[];
  extraControls?: ReactNode;
  /** Until a poster has loaded, the frame is square, which suits both orientations. */
  isOrientationUnknown?: boolean;
}

/**
 * The player for model and learner videos. It has its own full-screen mode, because the
 * platform's has no frame step, mirror or markers.
 */
export function VideoPlayerCard(props: VideoPlayerCardProps): ReactNode {
  const { t } = useTranslation('player');
  const defaultPlayback = usePlayback();
  const {
    playback = defaultPlayback,
    markers,
    extraControls,
    isOrientationUnknown,
    ...videoProps
  } = props;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isNarrow, setIsNarrow] = useState(false);
  const [isPortrait, setIsPortrait] = useState<boolean>();
  const aspectRatio = (isPortrait ?? isOrientationUnknown) ? 1 : LANDSCAPE_ASPECT_RATIO;
  const maxHeight = useWindowDimensions().height * MAX_FRAME_HEIGHT_RATIO;
  const markerTimesSec = useMemo(() => markers?.map(({ timeSec }) => timeSec) ?? [], [markers]);
  const markerIndex = useMarkerIndex(playback, markerTimesSec);
  const currentMarker = markers?.[markerIndex];

  function togglePlayback(): void {
    const { isPlaying, play, pause } = playback.getState();
    if (isPlaying) pause();
    else play();
  }

  const viewport = (
    <VideoViewport
      {...videoProps}
      playback={playback}
      onPosterLoad={(posterRatio) => setIsPortrait(posterRatio < 1)}
      onPress={togglePlayback}
    />
  );
  const fullScreenButton = (
    <IconButton
      variant="secondary"
      icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
      label={t(isFullScreen ? 'exitFullScreen' : 'enterFullScreen')}
      onPress={() => setIsFullScreen(!isFullScreen)}
    />
  );
  const controls = (
    <>
      <Row
        gap="xs"
        style={isNarrow && styles.narrowScrubberRow}
        onLayout={(event) => setIsNarrow(event.nativeEvent.layout.width < SIX_BUTTON_WIDTH)}
      >
        <Stack grow>
          <Scrubber
            playback={playback}
            accessibilityLabel={t('position')}
            markerTimesSec={markerTimesSec}
            onSeek={playback.getState().seekTo}
          />
        </Stack>
        {isNarrow && fullScreenButton}
      </Row>
      <TransportControls transport={playback} extraControls={extraControls}>
        {!isNarrow && fullScreenButton}
      </TransportControls>
    </>
  );

  return (
    <Card gap="none" style={styles.card}>
      <View style={[styles.frame, { maxHeight }]}>
        <View style={{ aspectRatio }} />
        <View style={StyleSheet.absoluteFill}>{!isFullScreen && viewport}</View>
      </View>
      {!isFullScreen && controls}
      {isFullScreen && (
        <FullScreenModal
          accessibilityLabel={videoProps.accessibilityLabel}
          onClose={() => setIsFullScreen(false)}
        >
          <SafeAreaView style={styles.fullScreen}>
            <Stack grow>
              {viewport}
              {currentMarker && (
                <Row style={styles.caption}>
                  <NumberMarker variant="primary" value={markerIndex + 1} />
                  <Text variant="bodyStrong" numberOfLines={3}>
                    {currentMarker.text}
                  </Text>
                </Row>
              )}
            </Stack>
            <View style={styles.fullScreenControls}>{controls}</View>
          </SafeAreaView>
        </FullScreenModal>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: radii.card - radii.row },
  frame: { overflow: 'hidden' },
  narrowScrubberRow: { paddingVertical: spacing.xs },
  fullScreen: { flex: 1, padding: spacing.md },
  fullScreenControls: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  caption: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.scrim,
  },
});
