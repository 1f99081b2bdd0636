import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailureCode } from '../../api/errors';
import type { MediaKind } from '../../api/generated/endpoints.schemas';
import { formatDuration } from '../../lib/mediaFormat';
import { isUnavailable, type QueryState } from '../../lib/queryState';
import { joinCaption } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';
import { type VideoMarker, VideoPlayerCard } from '../player/VideoPlayerCard';
import type { Playback } from '../player/playbackStore';

import { AudioPlayer } from './AudioPlayer';
import { RetryNotice } from './RetryNotice';

export const ICON_BY_MEDIA_KIND = { audio: 'mic-outline', video: 'videocam-outline' } as const;

export interface ClipPlayerProps {
  kind: MediaKind;
  durationSec: number;
  uri: QueryState<string>;
  posterUri: string | undefined;
  playback?: Playback;
  markers?: VideoMarker[];
}

/** Plays a learner's clip inside a `Card`, or says why it cannot be played now. */
export function ClipPlayer({
  kind,
  durationSec,
  uri,
  posterUri,
  ...videoProps
}: ClipPlayerProps): ReactNode {
  const { t } = useTranslation(['media', 'common', 'errors']);

  if (kind === 'audio' && uri.data !== undefined) {
    return <AudioPlayer key={uri.data} uri={uri.data} durationSec={durationSec} />;
  }
  // A video has its final size while its URI loads, so that nothing below it moves.
  if (kind === 'video' && !isUnavailable(uri)) {
    return (
      <View style={styles.fullCardWidth}>
        <VideoPlayerCard
          {...videoProps}
          uri={uri.data}
          posterUri={posterUri}
          isOrientationUnknown={posterUri === undefined}
          accessibilityLabel={t('kind.video')}
        />
      </View>
    );
  }
  if (uri.error && !uri.isPaused) {
    const message = t(`errors:${getFailureCode(uri.error)}`);
    return <RetryNotice message={message} onRetry={() => void uri.refetch()} />;
  }
  return (
    <Row>
      <Thumbnail source={posterUri} icon={ICON_BY_MEDIA_KIND[kind]} />
      <Stack grow gap="none">
        <Text variant="bodyStrong">
          {joinCaption(t(`kind.${kind}`), formatDuration(durationSec))}
        </Text>
        <Text variant="label" tone="secondary">
          {t(uri.isPaused ? 'offlineMessage' : 'common:loading')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  fullCardWidth: { marginHorizontal: -spacing.xl },
});
