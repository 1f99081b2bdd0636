import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PlayerButtonProps {
  accessibilityLabel: string;
  icon?: IconName;
  text?: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

/** A player setting that shows its current value. */
export function PlayerButton(props: PlayerButtonProps): ReactNode {
  const { accessibilityLabel, icon, text, isChecked, onPress } = props;
  const color = isChecked ? colors.primaryLight : colors.textPrimary;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.button, icon && text !== undefined && styles.wideButton]}
    >
      {icon && <Icon name={icon} size={text === undefined ? 22 : 18} color={color} />}
      {text !== undefined && (
        <Text variant="smallNumber" color={color} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
      {isChecked && <View style={styles.checkedIndicator} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    backgroundColor: colors.containerHighest,
  },
  wideButton: { flex: 1 },
  checkedIndicator: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.primaryLight,
  },
});
