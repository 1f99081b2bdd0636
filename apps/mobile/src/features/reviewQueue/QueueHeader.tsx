import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactHeader } from '../../components/CompactHeader';
import { ProgressMeter } from '../../components/ProgressMeter';
import { joinCaption } from '../../lib/text';
import { spacing } from '../../theme/tokens';

import { QueueFilterButton } from './QueueFilterButton';
import type { ReviewQueue } from './useReviewQueue';

/** The learner of the open record, the active filters and the progress through the queue. */
export function QueueHeader(props: { queue: ReviewQueue; isEmbedded: boolean }): ReactNode {
  const { queue, isEmbedded } = props;
  const { query, filters, currentItem, savedCount, remainingCount } = queue;
  const { t } = useTranslation('reviewQueue');
  const reviewedCount = savedCount + queue.skippedIds.length;
  return (
    <>
      <CompactHeader
        isEmbedded={isEmbedded}
        title={currentItem?.record.ownerName ?? t('title')}
        overline={joinCaption(
          query.data && t('remainingCount', { count: remainingCount }),
          t(`period.${filters.period}`),
          filters.isLatestOnly && t('latestOnlySummary'),
        )}
        actions={<QueueFilterButton queue={queue} />}
      />
      <View style={styles.meter}>
        <ProgressMeter
          accessibilityLabel={t('progress')}
          value={reviewedCount}
          max={reviewedCount + remainingCount}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: spacing.xl },
});
