import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '../components/ScreenFrame';
import { SecondaryAction } from '../components/SecondaryAction';
import { Row, Stack } from '../components/Stack';
import { ClipPreloader } from '../features/reviewQueue/ClipPreloader';
import { QueueEnd } from '../features/reviewQueue/QueueEnd';
import { QueueHeader } from '../features/reviewQueue/QueueHeader';
import { QueueList } from '../features/reviewQueue/QueueList';
import { useQueueLearners } from '../features/reviewQueue/useQueueLearners';
import { useReviewQueue } from '../features/reviewQueue/useReviewQueue';
import { isUnavailable } from '../lib/queryState';
import { useLayout } from '../lib/useLayout';
import { sizes } from '../theme/tokens';

import { EvaluationPane } from './EvaluationPane';

export function ReviewQueueScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation('reviewQueue');
  const { isWide, isExtraWide } = useLayout();
  const { data: learners } = useQueueLearners(groupId);
  const queue = useReviewQueue(groupId);
  const { currentItem, nextItem } = queue;
  const isLoading = !queue.query.data && !isUnavailable(queue.query);
  const hasList = isWide && (isLoading || queue.items.length > 0);

  return (
    <ScreenFrame maxWidth={hasList || currentItem ? undefined : sizes.readingWidth}>
      <Row grow gap="none" align="stretch">
        {hasList && (
          <View style={styles.list}>
            <QueueList queue={queue} />
          </View>
        )}
        <Stack grow gap="none">
          <QueueHeader queue={queue} isEmbedded={hasList} />
          {currentItem ? (
            <EvaluationPane
              key={currentItem.record.id}
              {...currentItem}
              learner={learners?.find(({ id }) => id === currentItem.record.userId)}
              isSideBySide={isExtraWide}
              saveLabel={t('saveAndNext')}
              onSaved={() => queue.markSaved(currentItem.record.id)}
              secondaryAction={
                <SecondaryAction
                  icon="arrow-redo-outline"
                  label={t('skip')}
                  onPress={() => queue.markSkipped(currentItem.record.id)}
                />
              }
            />
          ) : (
            <QueueEnd queue={queue} />
          )}
        </Stack>
      </Row>
      {nextItem && <ClipPreloader record={nextItem.record} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { width: 300 },
});
