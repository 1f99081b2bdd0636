import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Scrubber } from '../../components/player/Scrubber';
import { VideoError } from '../../components/player/VideoError';
import { type VideoProps, VideoViewport } from '../../components/player/VideoViewport';
import { isUnavailable } from '../../lib/queryState';
import { useLayout } from '../../lib/useLayout';
import { useMediaUri } from '../../state/media/useMediaUri';
import { radii, spacing } from '../../theme/tokens';

import type { LinkedPlayback } from './linkedPlayback';

interface ComparePaneProps {
  linkedPlayback: LinkedPlayback;
  side: 'attempt' | 'reference';
  label: string;
  /** Covers the picture. */
  children?: ReactNode;
}

/** One of the two videos, with the scrubber that aligns it. */
export function ComparePane(
  props: ComparePaneProps & Pick<VideoProps, 'uri' | 'isMirrored'>,
): ReactNode {
  const { linkedPlayback, side, label, children, ...videoProps } = props;
  const { t } = useTranslation('compare');
  const { isLargeText } = useLayout();
  const { [side]: playback, alignVideo } = linkedPlayback.getState();
  const handleSeek = useCallback(
    (timeSec: number) => alignVideo(playback, timeSec),
    [alignVideo, playback],
  );
  return (
    <Card grow gap="none" style={[styles.pane, isLargeText && styles.largeTextPane]}>
      <VideoViewport {...videoProps} playback={playback} accessibilityLabel={label}>
        <View style={styles.label}>
          <Badge tone="neutral" label={label} />
        </View>
        {children}
      </VideoViewport>
      <Scrubber
        playback={playback}
        accessibilityLabel={t('position', { label })}
        onSeek={handleSeek}
      />
    </Card>
  );
}

export function LearnerVideoPane(props: ComparePaneProps & { mediaId: string }): ReactNode {
  const { mediaId, ...paneProps } = props;
  const { t } = useTranslation();
  const uri = useMediaUri(mediaId);

  function renderStatus(): ReactNode {
    if (isUnavailable(uri)) return <VideoError onRetry={() => void uri.refetch()} />;
    return (
      <Stack grow justify="center">
        <Text tone="secondary" align="center">
          {t('loading')}
        </Text>
      </Stack>
    );
  }

  return (
    <ComparePane {...paneProps} uri={uri.data}>
      {uri.data === undefined && renderStatus()}
    </ComparePane>
  );
}

const styles = StyleSheet.create({
  pane: { minHeight: 160, padding: radii.card - radii.row, paddingBottom: 0 },
  // High enough for an error message and Retry.
  largeTextPane: { minHeight: 220 },
  label: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
