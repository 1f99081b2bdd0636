import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { type TextVariant, typography } from '../theme/typography';

import { Row, Stack } from './Stack';
import { Text } from './Text';

/** The mean advance of an upper-case Oswald character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.52;
/** Screen padding and one icon button. */
const RESERVED_WIDTH = 100;

export interface TitleHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
  /** Truncates the title and the overline. */
  maxLineCount?: number;
  variant?: Extract<TextVariant, 'screenTitle' | 'stackTitle' | 'compactTitle'>;
}

/** An overline above a large title. A title too long for one line uses the compact size. */
export function TitleHeader({
  title,
  overline,
  actions,
  maxLineCount,
  variant = 'screenTitle',
}: TitleHeaderProps): ReactNode {
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const titleWidth = title.length * typography[variant].fontSize * CHARACTER_WIDTH_RATIO;
  return (
    <Row gap="sm">
      <Stack grow gap="none">
        {overline !== undefined && (
          <Text variant="overline" tone="secondary" numberOfLines={maxLineCount}>
            {overline}
          </Text>
        )}
        <Text
          variant={titleWidth <= availableWidth ? variant : 'compactTitle'}
          role="heading"
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
      </Stack>
      {actions}
    </Row>
  );
}
