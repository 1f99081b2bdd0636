import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { useLayout } from '../../lib/useLayout';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';

import { PlayerButton } from './PlayerButton';
import type { TransportState } from './playbackStore';

const SLOW_RATES = [0.5, 0.25];

interface TransportControlsProps {
  transport: StoreApi<TransportState>;
  /** Further buttons. */
  children?: ReactNode;
}

export function TransportControls({ transport, children }: TransportControlsProps): ReactNode {
  const { t } = useTranslation('player');
  const { isWide } = useLayout();
  const isPlaying = useStore(transport, (state) => state.isPlaying);
  const isLooping = useStore(transport, (state) => state.isLooping);
  const rate = useStore(transport, (state) => state.rate);
  const { play, pause, stepFrames, setRate, setLooping } = transport.getState();
  return (
    <Row wrap gap={isWide ? 'sm' : 'xs'} justify="space-between" style={styles.row}>
      <IconButton
        variant="inverse"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'pause' : 'play')}
        onPress={isPlaying ? pause : play}
      />
      <IconButton
        variant="secondary"
        icon="play-skip-back-outline"
        label={t('previousFrame')}
        onPress={() => stepFrames(-1)}
      />
      <View style={isWide && styles.groupEnd}>
        <IconButton
          variant="secondary"
          icon="play-skip-forward-outline"
          label={t('nextFrame')}
          onPress={() => stepFrames(1)}
        />
      </View>
      <PlayerButton
        text={`${rate}×`}
        accessibilityLabel={t('speed', { rate })}
        onPress={() => setRate(SLOW_RATES.find((slowRate) => slowRate < rate) ?? 1)}
      />
      <PlayerButton
        icon="repeat"
        accessibilityLabel={t('loop')}
        isChecked={isLooping}
        onPress={() => setLooping(!isLooping)}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  // Spare width separates the playback buttons from the settings.
  groupEnd: { marginRight: 'auto' },
});
