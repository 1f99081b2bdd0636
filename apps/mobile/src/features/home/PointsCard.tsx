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
import { useToday } from '../../lib/useToday';
import { useQueuedRecords } from '../../state/records/useRecords';
import { colors, radii, spacing } from '../../theme/tokens';

import { WeekRow } from './WeekRow';
import { countStreakDays } from './practiceCalendar';

interface PointsCardProps {
  summary: HomeSummary;
  onCreateRecord: () => void;
  onOpenSkills: () => void;
}

export function PointsCard({ summary, onCreateRecord, onOpenSkills }: PointsCardProps): ReactNode {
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
          <CountUpNumber
            value={summary.points}
            accessibilityLabel={t('points', { count: summary.points })}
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
