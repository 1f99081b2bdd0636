import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewItem } from '../../api/generated/endpoints.schemas';
import { CompactHeader } from '../../components/CompactHeader';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useLayout } from '../../lib/useLayout';
import { useDayFormatter } from '../../lib/useToday';
import { useSkillsById } from '../../state/skills';

import type { ReviewQueue } from './useReviewQueue';

/** The records of the queue, beside the open one on a tablet. */
export function QueueList({ queue }: { queue: ReviewQueue }): ReactNode {
  const { t } = useTranslation(['reviewQueue', 'dashboard']);
  const { isLargeText } = useLayout();
  const skillsById = useSkillsById();
  const formatDay = useDayFormatter(formatShortDate);

  function renderRow(item: ReviewItem): ReactNode {
    const { id, ownerName, skillId, localDate } = item.record;
    const skill = skillsById.get(skillId);
    const status = queue.skippedIds.includes(id) ? t('skipped') : formatDay(localDate);
    return (
      <ListRow
        title={ownerName}
        subtitle={joinCaption(status, skill?.name)}
        leading={!isLargeText && <Thumbnail source={skill?.clip.thumbnailUrl} />}
        isSelected={id === queue.currentItem?.record.id}
        onPress={() => queue.selectItem(item)}
      />
    );
  }

  return (
    <>
      <CompactHeader overline={t('dashboard:awaitingEvaluation')} title={t('listTitle')} />
      <PagedList
        query={queue.query}
        rows={queue.items}
        renderRow={renderRow}
        keyExtractor={({ record }) => record.id}
        skeleton={['row', 'row', 'row']}
        header={null}
        emptyState={<Text tone="secondary">{t('emptyTitle')}</Text>}
      />
    </>
  );
}
