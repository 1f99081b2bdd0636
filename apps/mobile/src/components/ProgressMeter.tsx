import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme/tokens';

interface ProgressMeterProps {
  accessibilityLabel: string;
  value: number;
  max: number;
}

export function ProgressMeter({ accessibilityLabel, value, max }: ProgressMeterProps): ReactNode {
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.full, backgroundColor: colors.containerHighest },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
});
