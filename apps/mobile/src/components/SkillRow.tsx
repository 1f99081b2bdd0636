import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressState, SkillResponse } from '../api/generated/endpoints.schemas';
import { joinCaption } from '../lib/text';

import { ListRow, type ListRowProps } from './ListRow';
import { ProgressBadge } from './ProgressBadge';
import { Thumbnail } from './Thumbnail';

interface SkillRowProps extends Partial<ListRowProps> {
  skill: SkillResponse;
  progressState?: ProgressState;
  /** For a list that mixes the apparatus, where names can repeat. */
  isApparatusShown?: boolean;
}

export function formatSkillCaption(
  t: TFunction,
  skill: SkillResponse,
  isApparatusShown = false,
): string {
  return joinCaption(
    isApparatusShown && t(`apparatus.${skill.apparatus}`),
    t(`stage.${skill.stage}`),
  );
}

export function SkillRow(props: SkillRowProps): ReactNode {
  const { skill, progressState, isApparatusShown, ...rowProps } = props;
  const { t } = useTranslation();
  return (
    <ListRow
      title={skill.name}
      subtitle={formatSkillCaption(t, skill, isApparatusShown)}
      leading={<Thumbnail source={skill.clip.thumbnailUrl} />}
      badge={<ProgressBadge state={progressState} />}
      {...rowProps}
    />
  );
}
