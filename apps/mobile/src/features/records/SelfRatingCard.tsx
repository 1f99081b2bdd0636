import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ProgressMeter } from '../../components/ProgressMeter';
import { RatingValue } from '../../components/RatingValue';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export function SelfRatingCard({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation('records');
  return (
    <Card gap="sm">
      <Row justify="space-between">
        <Text variant="overline" tone="secondary">
          {t('selfRating')}
        </Text>
        <RatingValue rating={rating} />
      </Row>
      <ProgressMeter accessibilityLabel={t('selfRating')} value={rating} max={5} />
    </Card>
  );
}
