import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a press scales it slightly and gives a light haptic. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  function handlePress(): void {
    // Many tablets have no vibration motor.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.4 },
});
