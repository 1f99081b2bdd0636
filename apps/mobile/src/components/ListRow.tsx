import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayout } from '../lib/useLayout';
import { colors, radii, sizes, spacing } from '../theme/tokens';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this window width, divided by the font scale, a badge leaves the title too little room. */
const MIN_WIDTH_FOR_INLINE_BADGE = 360;

export interface ListRowProps {
  title: string;
  /** Shows all of `title`, however long. */
  isTitleExpanded?: boolean;
  subtitle?: string;
  leading?: ReactNode;
  /** Beside the title where it fits, otherwise under it. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, leading, badge, trailing, isSelected, onPress } = props;
  const { width, fontScale } = useWindowDimensions();
  const { isLargeText } = useLayout();
  const isBadgeInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_BADGE;

  const content = (
    <Row wrap={isLargeText} justify="flex-end">
      {leading}
      <Stack
        grow
        gap="none"
        align="flex-start"
        style={[!leading && styles.inset, isLargeText && styles.largeTextColumn]}
      >
        <Text
          variant="bodyStrong"
          numberOfLines={props.isTitleExpanded ? undefined : Math.ceil(3 * fontScale)}
          style={styles.text}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={Math.ceil(2 * fontScale)}
            style={styles.text}
          >
            {subtitle}
          </Text>
        )}
        {!isBadgeInline && badge}
      </Stack>
      {isBadgeInline && badge}
      {trailing}
    </Row>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: sizes.control,
    padding: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.container,
  },
  selectedRow: { backgroundColor: colors.containerHighest },
  inset: { paddingLeft: spacing.sm },
  // Wraps the row before a word has to break.
  largeTextColumn: { minWidth: 176 },
  text: { maxWidth: '100%' },
});
