import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  GoalResponse,
  GoalState,
  LearnerOverview,
} from '../../api/generated/endpoints.schemas';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useToday } from '../../lib/useToday';
import { isOverdue } from '../../state/goals';
import { useSkillsById } from '../../state/skills';
import type { StatusTone } from '../../theme/tokens';

import { EmptySection } from './EmptySection';

const TONE_BY_STATE: Record<GoalState, StatusTone> = {
  open: 'info',
  done: 'success',
  dropped: 'neutral',
};

function GoalBadge({ goal }: { goal: GoalResponse }): ReactNode {
  const { t } = useTranslation('goals');
  const today = useToday();
  if (isOverdue(goal, today)) return <Badge tone="warning" label={t('overdue')} />;
  return <Badge tone={TONE_BY_STATE[goal.state]} label={t(`state.${goal.state}`)} />;
}

/** A goal has no detail screen, so its text is not truncated. */
export function GoalSection({ overview }: { overview: LearnerOverview }): ReactNode {
  const { t } = useTranslation('goals');
  const skillsById = useSkillsById();
  if (overview.goals.length === 0) return <EmptySection section="goals" />;
  return overview.goals.map((goal) => (
    <Card key={goal.id} gap="sm">
      <Row>
        <Thumbnail source={skillsById.get(goal.skillId)?.clip.thumbnailUrl} />
        <Stack grow gap="xs" align="flex-start">
          <Text variant="caption" tone="secondary">
            {joinCaption(
              skillsById.get(goal.skillId)?.name,
              goal.targetDate && t('targetDate', { date: formatShortDate(goal.targetDate) }),
            )}
          </Text>
          <GoalBadge goal={goal} />
        </Stack>
      </Row>
      <Text variant="bodyStrong">{goal.text}</Text>
    </Card>
  ));
}
