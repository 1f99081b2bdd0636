import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardLearner } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountHeadline } from '../../components/CountHeadline';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

interface BacklogCardProps {
  learners: DashboardLearner[];
  onStartReview: () => void;
}

export function BacklogCard({ learners, onStartReview }: BacklogCardProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'groups']);
  const counts = learners.map((learner) => learner.unevaluatedRecordCount).filter(Boolean);
  const recordCount = counts.reduce((sum, count) => sum + count, 0);

  if (learners.length === 0) return null;
  if (recordCount === 0) {
    return <Notice tone="success" icon="checkmark-circle" message={t('noBacklog')} />;
  }
  return (
    <Card variant="primary" gap="sm">
      <Stack gap="none">
        <Text variant="overline">{t('awaitingEvaluation')}</Text>
        <CountHeadline
          count={recordCount}
          label={t('backlog', {
            count: recordCount,
            learners: t('groups:learnerCount', { count: counts.length }),
          })}
        />
      </Stack>
      <Button variant="dark" label={t('startReview')} onPress={onStartReview} />
    </Card>
  );
}
