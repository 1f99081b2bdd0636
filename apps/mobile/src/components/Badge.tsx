import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs, radii, spacing, statusColors, type StatusTone } from '../theme/tokens';

import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: StatusTone }): ReactNode {
  const { foreground, background } = statusColors[tone];
  const scale = useSharedValue(0.8);
  useEffect(() => scale.set(withTiming(1, { duration: durationsMs.fade })), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[styles.badge, { backgroundColor: background }, scaleStyle]}>
      <Text variant="overline" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.full },
});
