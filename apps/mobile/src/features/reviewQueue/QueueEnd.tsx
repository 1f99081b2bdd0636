import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryBoundary';
import { ScrollPane } from '../../components/ScrollScreen';
import { StatusMessage } from '../../components/StatusMessage';

import type { ReviewQueue } from './useReviewQueue';

/** What the queue shows while no record is open. */
export function QueueEnd({ queue }: { queue: ReviewQueue }): ReactNode {
  const { query, savedCount, skippedIds, restoreSkipped } = queue;
  const { t } = useTranslation('reviewQueue');
  const navigation = useNavigation();

  if (!query.data || query.hasNextPage) {
    return (
      <ScrollPane>
        <QueryFallback query={query} skeleton={['largeCard', 'heading', 'row', 'row']} />
      </ScrollPane>
    );
  }
  const hasSkipped = skippedIds.length > 0;
  const finishedTitle = t(savedCount > 0 ? 'doneTitle' : 'emptyTitle');
  const skippedLabel = t('reviewSkipped', { count: skippedIds.length });
  return (
    <ScrollPane
      refetch={query.refetch}
      footer={<Button label={t('close')} onPress={navigation.goBack} />}
    >
      <StatusMessage
        illustration="handspring"
        title={hasSkipped ? t('endTitle') : finishedTitle}
        message={t('savedCount', { count: savedCount })}
        action={hasSkipped ? { label: skippedLabel, onPress: restoreSkipped } : undefined}
      />
    </ScrollPane>
  );
}
