import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, radii } from '../theme/tokens';

import { Stack } from './Stack';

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
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {shapes.map((shape, index) => (
        <View key={index} style={[STYLES_BY_SHAPE[shape], { backgroundColor: colors.container }]} />
      ))}
    </Stack>
  );
}
