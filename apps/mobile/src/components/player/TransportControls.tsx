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
  /** Wide buttons, which wrap onto a second row together. */
  extraControls?: ReactNode;
}

export function TransportControls({
  transport,
  children,
  extraControls,
}: TransportControlsProps): ReactNode {
  const { t } = useTranslation('player');
  const { isWide } = useLayout();
  const isPlaying = useStore(transport, (state) => state.isPlaying);
  const isLooping = useStore(transport, (state) => state.isLooping);
  const rate = useStore(transport, (state) => state.rate);
  const { play, pause, stepFrames, setRate, setLooping } = transport.getState();
  return (
    <View style={[styles.row, { columnGap: isWide ? spacing.sm : spacing.xs }]}>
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
      {extraControls && (
        <Row gap="sm" style={styles.extraControls}>
          {extraControls}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  extraControls: { flexGrow: 1, flexBasis: 192 },
  // Spare width separates the playback buttons from the settings.
  groupEnd: { marginRight: 'auto' },
});
