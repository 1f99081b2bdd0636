import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalState, LearnerOverview } from '../../api/generated/endpoints.schemas';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Thumbnail';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useSkillsById } from '../../state/skills';
import type { StatusTone } from '../../theme/tokens';

import { EmptySection } from './EmptySection';

const TONE_BY_STATE: Record<GoalState, StatusTone> = {
  open: 'info',
  done: 'success',
  dropped: 'neutral',
};

export function GoalSection({ overview }: { overview: LearnerOverview }): ReactNode {
  const { t } = useTranslation('goals');
  const skillsById = useSkillsById();
  if (overview.goals.length === 0) return <EmptySection section="goals" />;
  return overview.goals.map(({ id, skillId, text, targetDate, state }) => (
    <ListRow
      key={id}
      title={text}
      subtitle={joinCaption(
        skillsById.get(skillId)?.name,
        targetDate && t('targetDate', { date: formatShortDate(targetDate) }),
      )}
      leading={<Thumbnail source={skillsById.get(skillId)?.clip.thumbnailUrl} />}
      badge={<Badge tone={TONE_BY_STATE[state]} label={t(`state.${state}`)} />}
    />
  ));
}
