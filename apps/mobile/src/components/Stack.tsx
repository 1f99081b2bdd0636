import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '../theme/tokens';

export interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

/** Lays its children out vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays its children out horizontally. */
export function Row({ align = 'center', wrap, style, ...props }: RowProps): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack {...props} align={align} style={[layout, style]} />;
}
