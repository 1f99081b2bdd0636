import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, radii } from '../theme/tokens';

import { Row, Stack } from './Stack';

/** Wider than a pane or a reading column, so only a whole tablet screen reaches it. */
const MIN_TWO_COLUMN_WIDTH = 660;

/** Translucent, so that a block is also visible on a card or a sheet. */
const FILL_STYLE = { backgroundColor: colors.textPrimary, opacity: 0.08 };

const STYLES_BY_SHAPE = {
  heading: { height: 18, width: 120, borderRadius: radii.full },
  row: { height: 76, borderRadius: radii.row },
  card: { height: 150, borderRadius: radii.card },
  largeCard: { height: 240, borderRadius: radii.card },
};

export type SkeletonShape = keyof typeof STYLES_BY_SHAPE;

/** A static loading state in the shape of the content. */
export function SkeletonBlocks({ shapes }: { shapes: SkeletonShape[] }): ReactNode {
  const { t } = useTranslation();
  const [hasTwoColumns, setHasTwoColumns] = useState(false);
  const column = (
    <Stack grow>
      {shapes.map((shape, index) => (
        <View key={index} style={[STYLES_BY_SHAPE[shape], FILL_STYLE]} />
      ))}
    </Stack>
  );
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('loading')}
      gap="xxl"
      onLayout={(event) => setHasTwoColumns(event.nativeEvent.layout.width >= MIN_TWO_COLUMN_WIDTH)}
    >
      {column}
      {hasTwoColumns && shapes.length > 1 && column}
    </Row>
  );
}
