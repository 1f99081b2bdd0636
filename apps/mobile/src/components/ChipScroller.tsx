import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';

/** A row of chips that scrolls sideways, through the padding of its screen or card. */
export function ChipScroller(
  props: Pick<ScrollViewProps, 'role' | 'aria-label' | 'children'>,
): ReactNode {
  return (
    <ScrollView
      {...props}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.xl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
