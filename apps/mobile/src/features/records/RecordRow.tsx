import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaKind, type SkillResponse } from '../../api/generated/endpoints.schemas';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RatingValue } from '../../components/RatingValue';
import { Thumbnail } from '../../components/Thumbnail';
import { joinCaption } from '../../lib/text';
import { usePosterUri } from '../../state/media/usePosterUri';
import { useProfile } from '../../state/profile';
import { findLastText, findVideoEntry, type LocalRecord } from '../../state/records/localRecord';

import { SyncBadge } from './SyncBadge';

interface RecordRowProps {
  record: LocalRecord;
  skill: SkillResponse | undefined;
  /** Replaces the task type at the start of the subtitle, in a list without day headings. */
  dayLabel?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function RecordRow({
  record,
  skill,
  dayLabel,
  isSelected,
  onPress,
}: RecordRowProps): ReactNode {
  const { t } = useTranslation(['records', 'common', 'media']);
  const posterUri = usePosterUri(findVideoEntry(record));
  const kindLabels = Object.values(MediaKind)
    .filter((kind) => record.entries.some((entry) => entry.kind === kind))
    .map((kind) => t(`media:kind.${kind}`));
  const { syncState, selfRating } = record;
  const isAwaitingEvaluation = useProfile().role !== 'learner' && !record.serverCopy?.isEvaluated;
  const excerpt =
    findLastText(record, 'after') ??
    findLastText(record, 'before') ??
    findLastText(record, 'attempt');
  return (
    <ListRow
      title={skill?.name ?? t('record')}
      subtitle={joinCaption(
        dayLabel ?? t(`common:taskType.${record.taskType}`),
        ...kindLabels,
        excerpt,
      )}
      leading={<Thumbnail source={posterUri ?? skill?.clip.thumbnailUrl} />}
      badge={
        isAwaitingEvaluation ? (
          <Badge tone="info" label={t('awaitingEvaluation')} />
        ) : (
          <SyncBadge record={record} />
        )
      }
      trailing={
        syncState === 'synced' && selfRating !== null && <RatingValue rating={selfRating} />
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
