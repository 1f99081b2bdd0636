import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonFrame } from '../../components/SkeletonBlocks';
import { Row } from '../../components/Stack';
import { useLayout } from '../../lib/useLayout';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

import { useNameColumnWidth } from './GridLayout';

const ROW_COUNT = 8;

export function GridSkeleton(): ReactNode {
  const nameWidth = useNameColumnWidth() - spacing.xl - spacing.xs;
  const columnCount = useLayout().isWide ? 5 : 2;
  const cells = Array.from({ length: columnCount }, (_, index) => (
    <View key={index} style={styles.cell} />
  ));
  return (
    <SkeletonFrame gap="xs">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="xs">
          <View style={{ width: nameWidth }}>{index > 0 && <View style={styles.name} />}</View>
          {cells}
        </Row>
      ))}
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  name: { width: '75%', height: 14, borderRadius: radii.full, backgroundColor: colors.container },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.container,
  },
});
