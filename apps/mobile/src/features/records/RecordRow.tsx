import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RatingValue } from '../../components/RatingValue';
import { Thumbnail } from '../../components/Thumbnail';
import { joinCaption } from '../../lib/text';
import { findLastText, type LocalRecord } from '../../state/records/localRecord';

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
  const { t } = useTranslation(['records', 'common']);
  const { syncState, selfRating } = record;
  const excerpt =
    findLastText(record, 'after') ??
    findLastText(record, 'before') ??
    findLastText(record, 'attempt');
  return (
    <ListRow
      title={skill?.name ?? t('record')}
      subtitle={joinCaption(dayLabel ?? t(`common:taskType.${record.taskType}`), excerpt)}
      leading={<Thumbnail source={skill?.clip.thumbnailUrl} />}
      badge={
        syncState !== 'synced' && (
          <Badge
            tone={syncState === 'failed' ? 'error' : 'info'}
            label={t(`syncState.${syncState}`)}
          />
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
