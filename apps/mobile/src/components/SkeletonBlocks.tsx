import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, radii } from '../theme/tokens';

import { Row, Stack, type StackProps } from './Stack';

/** Wider than a pane or a reading column, so only a whole tablet screen reaches it. */
const MIN_TWO_COLUMN_WIDTH = 660;

/** Translucent, so that a block is also visible on a card or a sheet. */
const FILL_STYLE = { backgroundColor: colors.textPrimary, opacity: 0.08 };

const STYLES_BY_SHAPE = {
  heading: { height: 18, width: 120, borderRadius: radii.full },
  title: { height: 46, width: 220, borderRadius: radii.row },
  row: { height: 76, borderRadius: radii.row },
  card: { height: 150, borderRadius: radii.card },
  largeCard: { height: 240, borderRadius: radii.card },
  pictureCard: { height: 270, borderRadius: radii.card },
  tile: { height: 230, borderRadius: radii.input },
  page: { flexGrow: 1, borderRadius: radii.card },
};

export type SkeletonShape = keyof typeof STYLES_BY_SHAPE;

export function SkeletonBlock({ shape }: { shape: SkeletonShape }): ReactNode {
  return <View style={[STYLES_BY_SHAPE[shape], FILL_STYLE]} />;
}

/** Groups `SkeletonBlock`s into one element that a screen reader announces as loading. */
export function SkeletonFrame(props: StackProps): ReactNode {
  const { t } = useTranslation();
  return <Stack accessible role="progressbar" aria-label={t('loading')} {...props} />;
}

/** A static loading state in the shape of the content, repeated in a second column if one fits. */
export function SkeletonBlocks({ shapes }: { shapes: SkeletonShape[] }): ReactNode {
  const [hasTwoColumns, setHasTwoColumns] = useState(false);
  const column = (
    <Stack grow>
      {shapes.map((shape, index) => (
        <SkeletonBlock key={index} shape={shape} />
      ))}
    </Stack>
  );
  return (
    <SkeletonFrame
      onLayout={(event) => setHasTwoColumns(event.nativeEvent.layout.width >= MIN_TWO_COLUMN_WIDTH)}
    >
      <Row gap="xxl">
        {column}
        {hasTwoColumns && shapes.length > 1 && column}
      </Row>
    </SkeletonFrame>
  );
}
