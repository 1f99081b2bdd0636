import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { controlColors, type ControlVariant, radii, sizes, spacing } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
  isLoading?: boolean;
  isCompact?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, disabled, isLoading, isCompact, grow } = props;
  const { background, foreground } = controlColors[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        grow && styles.grow,
        { backgroundColor: background },
      ]}
    >
      {isLoading && <ActivityIndicator color={foreground} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
