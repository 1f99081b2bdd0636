import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../theme/tokens';

import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactNode {
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="bodyStrong" color={colors.textPrimary} maxFontSizeMultiplier={1.5}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.containerHighest,
  },
});
