import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme/tokens';

interface RecordButtonProps {
  label: string;
  /** Shows a stop square instead of a record circle. */
  isActive: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function RecordButton({ label, isActive, ...props }: RecordButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.ring}>
      <View style={isActive ? styles.square : styles.circle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 84,
    height: 84,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.inverse,
    backgroundColor: colors.scrim,
  },
  circle: { width: 66, height: 66, borderRadius: radii.full, backgroundColor: colors.primary },
  square: { width: 34, height: 34, borderRadius: spacing.sm, backgroundColor: colors.primary },
});
