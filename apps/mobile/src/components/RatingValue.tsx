import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from './Stack';
import { Text } from './Text';

export function RatingValue({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('ratingOutOfFive', { rating })}
      gap="none"
      align="baseline"
    >
      <Text variant="number">{rating}</Text>
      <Text variant="smallNumber" tone="secondary">
        /5
      </Text>
    </Row>
  );
}
