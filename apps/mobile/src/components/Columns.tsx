import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../lib/useLayout';
import { spacing } from '../theme/tokens';

import { Stack } from './Stack';

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
  /** The width of `start` relative to `end`. */
  startRatio?: number;
  /** Defaults to true on wide screens. */
  isSideBySide?: boolean;
}

/** Two columns or one. The element tree is the same in both, so rotation keeps children's state. */
export function Columns({ start, end, startRatio = 1, isSideBySide }: ColumnsProps): ReactNode {
  const { isWide } = useLayout();
  const isRow = isSideBySide ?? isWide;
  return (
    <Stack style={isRow && styles.row}>
      <Stack style={isRow && { flex: startRatio }}>{start}</Stack>
      <Stack grow={isRow}>{end}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
});
