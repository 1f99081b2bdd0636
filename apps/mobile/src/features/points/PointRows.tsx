import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  PointEventResponse,
  PointReason,
  PointRule,
} from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useLayout } from '../../lib/useLayout';
import { useDayFormatter } from '../../lib/useToday';
import { useSkillsById } from '../../state/skills';
import { statusColors } from '../../theme/tokens';

const ICON_BY_REASON: Record<PointReason, IconName> = {
  record: 'document-text-outline',
  reflectionBonus: 'bulb-outline',
  dailyStreak: 'flame-outline',
  quiz: 'help-circle-outline',
  comment: 'chatbubble-outline',
  goalDone: 'flag-outline',
};

function PointAmount({ amount }: { amount: number }): ReactNode {
  const { foreground } = statusColors[amount > 0 ? 'success' : 'neutral'];
  return (
    <Text variant="number" color={foreground} style={styles.amount}>
      {`${amount > 0 ? '+' : '−'}${Math.abs(amount)}`}
    </Text>
  );
}

export function PointEventRow({ event }: { event: PointEventResponse }): ReactNode {
  const { reason, amount, skillId, localDate } = event;
  const { t } = useTranslation('points');
  const skillsById = useSkillsById();
  const formatDay = useDayFormatter(formatShortDate);
  const skill = skillId === null ? undefined : skillsById.get(skillId);
  return (
    <ListRow
      title={t(amount > 0 ? `award.${reason}` : `reversal.${reason}`)}
      subtitle={joinCaption(formatDay(localDate), skill?.name)}
      leading={<Thumbnail icon={ICON_BY_REASON[reason]} source={skill?.clip.thumbnailUrl} />}
      trailing={<PointAmount amount={amount} />}
    />
  );
}

export function PointRuleList({ rules }: { rules: PointRule[] }): ReactNode {
  const { t } = useTranslation('points');
  const { isLargeText } = useLayout();
  return (
    <>
      <Card gap="xl">
        {rules.map(({ reason, amount, dailyCap }) => (
          <Row key={reason} align="flex-start">
            {!isLargeText && <Thumbnail icon={ICON_BY_REASON[reason]} />}
            <Stack grow gap="none">
              <Row>
                <Text grow variant="bodyStrong">
                  {t(`award.${reason}`)}
                </Text>
                <PointAmount amount={amount} />
              </Row>
              <Text tone="secondary">
                {t(`rule.${reason}`)} {dailyCap !== null && t('dailyCap', { count: dailyCap })}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
      <Notice tone="neutral" icon="information-circle-outline" message={t('reversalRule')} />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
