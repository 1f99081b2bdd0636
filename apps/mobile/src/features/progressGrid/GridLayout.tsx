/** The column geometry that the header and the rows share. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useLayout } from '../../lib/useLayout';
import { colors, spacing } from '../../theme/tokens';

/** Fits the longest word of a skill name, and leaves a partial column visible on a phone. */
const MIN_SKILL_COLUMN_WIDTH = 96;
/** Fits a skill name in two lines. */
const MIN_SHORT_WINDOW_SKILL_COLUMN_WIDTH = 150;
const MAX_SKILL_COLUMN_WIDTH = 240;

export function useNameColumnWidth(): number {
  const { isWide, isLargeText } = useLayout();
  if (isWide) return 180;
  return isLargeText ? 140 : 116;
}

export function useMinGridWidth(skillCount: number): number {
  const columnWidth = useLayout().isShortLandscape
    ? MIN_SHORT_WINDOW_SKILL_COLUMN_WIDTH
    : MIN_SKILL_COLUMN_WIDTH;
  return useNameColumnWidth() + skillCount * columnWidth + spacing.xl;
}

interface GridLineProps {
  scrollX: SharedValue<number>;
  /** Stays at the left edge while the columns scroll under it. */
  heading: ReactNode;
  children: ReactNode;
}

export function GridLine({ scrollX, heading, children }: GridLineProps): ReactNode {
  const width = useNameColumnWidth();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <View style={styles.line}>
      <Animated.View style={[styles.heading, { width }, offsetStyle]}>{heading}</Animated.View>
      {children}
    </View>
  );
}

export function GridColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingRight: spacing.xl },
  heading: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
    backgroundColor: colors.background,
  },
  column: { flex: 1, maxWidth: MAX_SKILL_COLUMN_WIDTH, padding: 2 },
});
