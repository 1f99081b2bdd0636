import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EvaluationResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { RatingValue } from '../../components/RatingValue';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatLocalDate, formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useDayFormatter } from '../../lib/useToday';
import { useSkillsById } from '../../state/skills';

interface AdviceCardProps {
  evaluation: EvaluationResponse;
  variant?: 'inverse' | 'container';
  maxLineCount?: number;
  /** Actions, shown under the advice. */
  children?: ReactNode;
}

export function AdviceCard(props: AdviceCardProps): ReactNode {
  const { evaluation, variant = 'inverse', maxLineCount, children } = props;
  const { t } = useTranslation('evaluations');
  const skill = useSkillsById().get(evaluation.skillId);
  const formatDay = useDayFormatter(formatShortDate);
  return (
    <Card variant={variant} gap="sm">
      <Row>
        <Stack grow gap="none">
          <Text variant="overline" tone="secondary">
            {t('adviceFrom', { name: evaluation.instructorName ?? t('erasedInstructor') })}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinCaption(skill?.name, formatDay(formatLocalDate(evaluation.createdAt)))}
          </Text>
        </Stack>
        <RatingValue rating={evaluation.rating} />
      </Row>
      <Text variant="bodyStrong" numberOfLines={maxLineCount}>
        {evaluation.advice}
      </Text>
      {children}
    </Card>
  );
}
