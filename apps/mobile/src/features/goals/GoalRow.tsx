import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalResponse } from '../../api/generated/endpoints.schemas';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Thumbnail';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useToday } from '../../lib/useToday';
import { isOverdue } from '../../state/goals';
import { useSkillsById } from '../../state/skills';

interface GoalRowProps {
  goal: GoalResponse;
  isTitleExpanded?: boolean;
  onPress: () => void;
}

export function GoalRow({ goal, ...rowProps }: GoalRowProps): ReactNode {
  const { t } = useTranslation('goals');
  const skill = useSkillsById().get(goal.skillId);
  const isGoalOverdue = isOverdue(goal, useToday());
  const dateText = goal.completedAt
    ? t('completionDate', { date: formatShortDate(goal.completedAt) })
    : goal.targetDate && t('targetDate', { date: formatShortDate(goal.targetDate) });
  return (
    <ListRow
      title={goal.text}
      subtitle={joinCaption(skill?.name, dateText)}
      leading={<Thumbnail source={skill?.clip.thumbnailUrl} />}
      badge={isGoalOverdue && <Badge tone="warning" label={t('overdue')} />}
      trailing={!isGoalOverdue && <Icon name="chevron-forward" size={18} />}
      {...rowProps}
    />
  );
}
