import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardLearner } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

interface BacklogCardProps {
  learners: DashboardLearner[];
  onStartReview: () => void;
}

export function BacklogCard({ learners, onStartReview }: BacklogCardProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const counts = learners.map((learner) => learner.unevaluatedRecordCount).filter(Boolean);
  const recordCount = counts.reduce((sum, count) => sum + count, 0);

  if (learners.length === 0) return null;
  if (recordCount === 0) {
    return <Notice tone="success" icon="checkmark-circle" message={t('noBacklog')} />;
  }
  return (
    <Card variant="primary" gap="sm">
      <Stack accessible gap="none">
        <Text variant="overline">{t('awaitingEvaluation')}</Text>
        <Row gap="sm" align="baseline">
          <Text variant="largeNumber">{recordCount}</Text>
          <Text grow variant="bodyStrong">
            {t('backlog', {
              count: recordCount,
              learners: t('learnerCount', { count: counts.length }),
            })}
          </Text>
        </Row>
      </Stack>
      <Button variant="dark" label={t('startReview')} onPress={onStartReview} />
    </Card>
  );
}
