import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressState, SkillResponse } from '../api/generated/endpoints.schemas';

import { ListRow, type ListRowProps } from './ListRow';
import { ProgressBadge } from './ProgressBadge';
import { Thumbnail } from './Thumbnail';

interface SkillRowProps extends Partial<ListRowProps> {
  skill: SkillResponse;
  progressState?: ProgressState;
}

export function SkillRow({ skill, progressState, ...rowProps }: SkillRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={skill.name}
      subtitle={t(`stage.${skill.stage}`)}
      leading={<Thumbnail source={skill.clip.thumbnailUrl} />}
      badge={<ProgressBadge state={progressState} />}
      {...rowProps}
    />
  );
}
