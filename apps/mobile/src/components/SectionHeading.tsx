import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';

import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text variant="overline" tone="secondary" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
