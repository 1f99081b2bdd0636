import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HomeSummary } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountUpNumber } from '../../components/CountUpNumber';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../lib/useToday';
import { useQueuedRecords } from '../../state/records/useRecords';
import { colors, radii, spacing } from '../../theme/tokens';

import { WeekRow } from './WeekRow';
import { countStreakDays } from './practiceCalendar';

interface PointsCardProps {
  summary: HomeSummary;
  onCreateRecord: () => void;
  onOpenSkills: () => void;
  onOpenHistory: () => void;
}

export function PointsCard(props: PointsCardProps): ReactNode {
  const { summary, onCreateRecord, onOpenSkills, onOpenHistory } = props;
  const { t } = useTranslation(['home', 'common']);
  const today = useToday();
  const queuedRecords = useQueuedRecords();
  const practiceDates = new Set([
    ...summary.practiceDates,
    ...queuedRecords.map((record) => record.localDate),
  ]);
  const streakDayCount = countStreakDays(practiceDates, today);

  return (
    <Card variant="primary">
      <Row wrap align="flex-start" justify="space-between">
        <Stack gap="none">
          <Text variant="overline">{t('yourPoints')}</Text>
          <Row gap="xs">
            <CountUpNumber
              value={summary.points}
              accessibilityLabel={t('points', { count: summary.points })}
            />
            <Icon name="chevron-forward-circle" size={26} />
          </Row>
          {/* A sibling, because a screen reader does not expose a heading inside a button. */}
          <Touchable
            aria-label={t('pointsHistory')}
            onPress={onOpenHistory}
            style={StyleSheet.absoluteFill}
          />
        </Stack>
        {streakDayCount > 1 && (
          <Row gap="xs" style={styles.streak}>
            <Icon name="flame" size={15} color={colors.textPrimary} />
            <Text variant="overline" color={colors.textPrimary}>
              {t('streak', { count: streakDayCount })}
            </Text>
          </Row>
        )}
      </Row>
      {queuedRecords.length > 0 && (
        <Text variant="label">{t('unsentRecords', { count: queuedRecords.length })}</Text>
      )}
      <WeekRow practiceDates={practiceDates} today={today} />
      <Row wrap gap="sm">
        <Button
          grow
          variant="dark"
          icon="add"
          label={t('common:newRecord')}
          onPress={onCreateRecord}
        />
        <Button grow variant="primaryLight" label={t('skills')} onPress={onOpenSkills} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  streak: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
