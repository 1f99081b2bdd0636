import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlColors, type ControlVariant, radii, spacing } from '../theme/tokens';

import { Text } from './Text';

export function NumberMarker({
  value,
  variant,
}: {
  value: number;
  variant: ControlVariant;
}): ReactNode {
  const { background, foreground } = controlColors[variant];
  return (
    <View style={[styles.marker, { backgroundColor: background }]}>
      <Text variant="smallNumber" color={foreground} maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 28,
    height: 28,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
