import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ProgressMeter } from '../ProgressMeter';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

import { usePlayback } from './usePlayback';

interface VideoPlayerCardProps {
  uri: string;
  posterUri?: string;
  accessibilityLabel: string;
}

function PlaybackPosition({ player }: { player: VideoPlayer }): ReactNode {
  const { t } = useTranslation('player');
  const currentTime = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  return (
    <ProgressMeter accessibilityLabel={t('position')} value={currentTime} max={player.duration} />
  );
}

export function VideoPlayerCard({
  uri,
  posterUri,
  accessibilityLabel,
}: VideoPlayerCardProps): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const playback = usePlayback(uri);
  const { player, isPlaying, isLooping } = playback;
  const [hasPlayed, setHasPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setHasPlayed(true);

  return (
    <Card style={styles.card}>
      <View role="group" aria-label={accessibilityLabel} style={styles.viewport}>
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          surfaceType="textureView"
          style={styles.video}
        />
        {!hasPlayed && (
          <Image
            source={posterUri}
            accessibilityLabel=""
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {playback.status === 'error' && (
          <Stack align="center" justify="center" style={[StyleSheet.absoluteFill, styles.scrim]}>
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
      <PlaybackPosition player={player} />
      <Row gap="sm">
        <IconButton
          variant="inverse"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={playback.togglePlaying}
        />
        <Button
          grow
          isCompact
          variant="secondary"
          icon="speedometer-outline"
          label={t('speed', { rate: playback.playbackRate })}
          onPress={playback.selectNextRate}
        />
        <IconButton
          role="switch"
          aria-checked={isLooping}
          variant={isLooping ? 'primary' : 'secondary'}
          icon="repeat"
          label={t('loop')}
          onPress={playback.toggleLooping}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  viewport: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.background,
  },
  video: { width: '100%', height: '100%' },
  scrim: { backgroundColor: colors.scrim },
});
