import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryBoundary';
import { Stack } from '../../components/Stack';
import { Scrubber } from '../../components/player/Scrubber';
import { VideoViewport } from '../../components/player/VideoViewport';
import { useMediaUri } from '../../state/media/useMediaUri';
import { radii, spacing } from '../../theme/tokens';

import type { LinkedPlayback } from './linkedPlayback';

interface ComparePaneProps {
  linkedPlayback: LinkedPlayback;
  side: 'attempt' | 'reference';
  label: string;
}

/** One of the two videos, with the scrubber that aligns it. */
export function ComparePane(
  props: ComparePaneProps & { uri: string; isMirrored?: boolean },
): ReactNode {
  const { linkedPlayback, side, label, ...videoProps } = props;
  const { t } = useTranslation('compare');
  const { [side]: playback, alignVideo } = linkedPlayback.getState();
  const handleSeek = useCallback(
    (timeSec: number) => alignVideo(playback, timeSec),
    [alignVideo, playback],
  );
  return (
    <Card grow gap="none" style={styles.pane}>
      <VideoViewport {...videoProps} playback={playback} accessibilityLabel={label} />
      <View style={styles.label}>
        <Badge tone="neutral" label={label} />
      </View>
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
  const uri = useMediaUri(mediaId);
  if (uri.data) return <ComparePane {...paneProps} uri={uri.data} />;
  return (
    <Stack grow style={styles.fallback}>
      <QueryFallback query={uri} skeleton={['largeCard']} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { minHeight: 160, padding: radii.card - radii.row, paddingBottom: 0 },
  label: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  fallback: { minHeight: 280 },
});
