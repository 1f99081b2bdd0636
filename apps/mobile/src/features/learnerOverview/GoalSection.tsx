import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalState, LearnerOverview } from '../../api/generated/endpoints.schemas';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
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

/** A goal has no detail screen, so its text is not truncated. */
export function GoalSection({ overview }: { overview: LearnerOverview }): ReactNode {
  const { t } = useTranslation('goals');
  const skillsById = useSkillsById();
  if (overview.goals.length === 0) return <EmptySection section="goals" />;
  return overview.goals.map(({ id, skillId, text, targetDate, state }) => (
    <Card key={id} gap="sm">
      <Row>
        <Thumbnail source={skillsById.get(skillId)?.clip.thumbnailUrl} />
        <Stack grow gap="xs" align="flex-start">
          <Text variant="caption" tone="secondary">
            {joinCaption(
              skillsById.get(skillId)?.name,
              targetDate && t('targetDate', { date: formatShortDate(targetDate) }),
            )}
          </Text>
          <Badge tone={TONE_BY_STATE[state]} label={t(`state.${state}`)} />
        </Stack>
      </Row>
      <Text variant="bodyStrong">{text}</Text>
    </Card>
  ));
}
