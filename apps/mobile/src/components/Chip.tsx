import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../lib/useLayout';
import { colors, radii, sizes, spacing } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  /** Truncates a longer label to one line. */
  maxWidth?: number;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, role = 'button', isSelected = false, icon, trailingIcon, grow } = props;
  const growStyle = [styles.grow, !useLayout().isLargeText && styles.equalWidth];
  const color = isSelected ? colors.background : colors.textSecondary;
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected && styles.selected,
        grow && growStyle,
        { maxWidth: props.maxWidth ?? '100%' },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="label"
        color={color}
        align="center"
        numberOfLines={props.maxWidth === undefined ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  grow: { flexGrow: 1, paddingHorizontal: spacing.sm },
  equalWidth: { flexBasis: 0 },
  label: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
