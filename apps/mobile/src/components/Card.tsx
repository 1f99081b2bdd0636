import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';

import { Stack, type StackProps } from './Stack';
import { Text, TextColorContext } from './Text';

const COLORS_BY_VARIANT = {
  container: {
    fill: colors.container,
    primary: colors.textPrimary,
    secondary: colors.textSecondary,
  },
  primary: { fill: colors.primary, primary: colors.background, secondary: colors.background },
  inverse: {
    fill: colors.inverse,
    primary: colors.background,
    secondary: colors.textOnInverseSecondary,
  },
};

interface CardProps extends StackProps {
  /** A screen has at most one `primary` (red) and one `inverse` (cream) card. */
  variant?: keyof typeof COLORS_BY_VARIANT;
  overline?: string;
}

export function Card({
  variant = 'container',
  overline,
  children,
  style,
  ...props
}: CardProps): ReactNode {
  const cardColors = COLORS_BY_VARIANT[variant];
  return (
    <TextColorContext value={cardColors}>
      <Stack {...props} style={[styles.card, { backgroundColor: cardColors.fill }, style]}>
        {overline !== undefined && (
          <Text variant="overline" tone="secondary" role="heading">
            {overline}
          </Text>
        )}
        {children}
      </Stack>
    </TextColorContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.card },
});
