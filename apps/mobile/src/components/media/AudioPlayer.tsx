import { useIsFocused } from '@react-navigation/native';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../lib/mediaFormat';
import { useInterruption } from '../../lib/useInterruption';
import { colors, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { ProgressMeter } from '../ProgressMeter';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

import { RetryNotice } from './RetryNotice';

const UPDATE_INTERVAL_MS = 100;

interface AudioPlayerProps {
  uri: string;
  /** Shown until the file has loaded. */
  durationSec: number;
}

export function AudioPlayer({ uri, durationSec }: AudioPlayerProps): ReactNode {
  const { t } = useTranslation('media');
  const player = useAudioPlayer(uri, { updateInterval: UPDATE_INTERVAL_MS });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const totalSec = duration || durationSec;
  const isAtEnd = currentTime >= totalSec - UPDATE_INTERVAL_MS / 1000;
  const positionSec = isAtEnd ? 0 : currentTime;

  const isFocused = useIsFocused();
  // expo-audio resumes in the foreground, which on a shared device may be for another learner.
  const [wasInterrupted, setWasInterrupted] = useState(false);
  useInterruption(useCallback(() => setWasInterrupted(true), []));
  const isPlaybackAllowed = isFocused && !wasInterrupted;
  useEffect(() => {
    // On iOS, `pause` deactivates the audio session, which a camera may be using.
    if (playing && !isPlaybackAllowed) player.pause();
  }, [playing, isPlaybackAllowed, player]);

  async function startPlayback(): Promise<void> {
    setWasInterrupted(false);
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    if (isAtEnd) await player.seekTo(0);
    player.play();
  }

  if (error) return <RetryNotice message={t('audioFailed')} onRetry={() => player.replace(uri)} />;
  return (
    <Row style={styles.player}>
      <IconButton
        variant="inverse"
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'pauseAudio' : 'playAudio')}
        onPress={() => (playing ? player.pause() : void startPlayback())}
      />
      <Stack grow>
        <ProgressMeter accessibilityLabel={t('audioPosition')} value={positionSec} max={totalSec} />
      </Stack>
      <Text variant="smallNumber">{formatDuration(Math.round(totalSec - positionSec))}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  player: {
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
});
