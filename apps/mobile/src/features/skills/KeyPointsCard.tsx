import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { NumberMarker } from '../../components/NumberMarker';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export function KeyPointsCard({ keyPoints }: { keyPoints: string[] }): ReactNode {
  const { t } = useTranslation('skills');
  return (
    <Card variant="inverse" overline={t('keyPoints')}>
      {keyPoints.map((keyPoint, index) => (
        <Row key={keyPoint} align="flex-start">
          <NumberMarker variant="dark" value={index + 1} />
          <Text grow>{keyPoint}</Text>
        </Row>
      ))}
    </Card>
  );
}
