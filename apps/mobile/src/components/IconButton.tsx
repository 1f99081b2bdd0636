import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { controlColors, type ControlVariant, radii, sizes } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  variant?: ControlVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'container',
  ...props
}: IconButtonProps): ReactNode {
  const { background, foreground } = controlColors[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, { backgroundColor: background }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
