import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  disabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden,
  disabled,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.control, isLabelHidden && styles.centred]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={20} color={colors.background} />}
      </View>
      {!isLabelHidden && <Text>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  centred: { justifyContent: 'center' },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
});
