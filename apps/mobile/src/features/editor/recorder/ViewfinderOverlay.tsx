import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../lib/mediaFormat';
import { useLayout } from '../../../lib/useLayout';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';

import type { ClipRecording } from './useClipRecording';

interface ViewfinderOverlayProps {
  children: ReactNode;
  /** Along the bottom edge in portrait, and the right edge in landscape. */
  controls: ReactNode;
}

export function ViewfinderOverlay({ children, controls }: ViewfinderOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  return (
    <Stack gap="xl" style={[styles.overlay, insets, isLandscape && styles.horizontal]}>
      <Stack grow>{children}</Stack>
      <Stack gap="xxxl" align="center" justify="center" style={!isLandscape && styles.horizontal}>
        {controls}
      </Stack>
    </Stack>
  );
}

export function RemainingTime({ isRecording, remainingSec }: ClipRecording): ReactNode {
  const { t } = useTranslation('recorder');
  const color = isRecording ? colors.background : colors.textPrimary;
  return (
    <Row gap="sm" style={[styles.clock, isRecording && styles.runningClock]}>
      <Icon name={isRecording ? 'radio-button-on' : 'videocam-outline'} color={color} />
      <Text role="timer" variant="number" color={color} maxFontSizeMultiplier={1.3}>
        {t('timeLeft', { time: formatDuration(remainingSec) })}
      </Text>
    </Row>
  );
}

/** Large enough to read from the apparatus. */
export function CountdownNumber({ value }: { value: number }): ReactNode {
  return (
    <View style={styles.countdown}>
      <Text aria-live="assertive" variant="largeNumber" style={styles.countdownText}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', padding: spacing.xl },
  horizontal: { flexDirection: 'row' },
  clock: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.container,
  },
  runningClock: { backgroundColor: colors.primary },
  countdown: {
    width: 220,
    height: 220,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  countdownText: { fontSize: 140, lineHeight: 200 },
});
