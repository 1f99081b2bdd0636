import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { NumberMarker } from '../NumberMarker';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

import { FullScreenModal } from './FullScreenModal';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';
import { type VideoProps, VideoViewport } from './VideoViewport';
import type { Playback } from './playbackStore';
import { useMarkerIndex, usePlayback } from './usePlayback';

const LANDSCAPE_ASPECT_RATIO = 16 / 9;
/** A portrait video gets a taller frame, which still leaves its controls on the screen. */
const PORTRAIT_ASPECT_RATIO = 1;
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
}

/** The player for model and learner videos. */
export function VideoPlayerCard(props: VideoPlayerCardProps): ReactNode {
  const { t } = useTranslation('player');
  const defaultPlayback = usePlayback();
  const { playback = defaultPlayback, markers, extraControls, ...videoProps } = props;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isNarrow, setIsNarrow] = useState(false);
  const [isPortrait, setIsPortrait] = useState(false);
  const aspectRatio = isPortrait ? PORTRAIT_ASPECT_RATIO : LANDSCAPE_ASPECT_RATIO;
  const markerTimesSec = useMemo(() => markers?.map(({ timeSec }) => timeSec) ?? [], [markers]);
  const markerIndex = useMarkerIndex(playback, markerTimesSec);
  const currentMarker = markers?.[markerIndex];

  const viewport = (
    <VideoViewport
      {...videoProps}
      playback={playback}
      onPosterLoad={(posterRatio) => setIsPortrait(posterRatio < 1)}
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
      <TransportControls transport={playback}>
        {!isNarrow && fullScreenButton}
        {extraControls}
      </TransportControls>
    </>
  );

  return (
    <Card gap="none" style={styles.card}>
      <View style={{ aspectRatio }}>{!isFullScreen && viewport}</View>
      {!isFullScreen && controls}
      {isFullScreen && (
        <FullScreenModal
          accessibilityLabel={videoProps.accessibilityLabel}
          onClose={() => setIsFullScreen(false)}
        >
          <Stack grow>
            {viewport}
            {currentMarker && (
              <Row style={styles.caption}>
                <NumberMarker variant="primary" value={markerIndex + 1} />
                <Text variant="bodyStrong">{currentMarker.text}</Text>
              </Row>
            )}
          </Stack>
          <View style={styles.fullScreenControls}>{controls}</View>
        </FullScreenModal>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: radii.card - radii.row },
  narrowScrubberRow: { paddingVertical: spacing.xs },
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
