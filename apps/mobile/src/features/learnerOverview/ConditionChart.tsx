import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConditionLogResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { spacing, statusColors } from '../../theme/tokens';

export const CONDITION_SCALES = ['pain', 'fatigue', 'motivation'] as const;

const BAR_HEIGHT_PER_POINT = 10;
const COLOR_BY_SCALE = {
  pain: statusColors.warning.foreground,
  fatigue: statusColors.info.foreground,
  motivation: statusColors.success.foreground,
};

interface ConditionChartProps {
  scale: (typeof CONDITION_SCALES)[number];
  /** Oldest first. */
  logs: ConditionLogResponse[];
}

/** One bar per log, with its value above and its day of the month below. */
export function ConditionChart({ scale, logs }: ConditionChartProps): ReactNode {
  const { t } = useTranslation(['learnerOverview', 'condition']);
  const name = t(`condition:${scale}.name`);
  const valueLabels = logs.map((log) =>
    t('chartValue', { date: formatShortDate(log.date), value: log[scale] }),
  );
  return (
    <Card gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" tone="secondary">
          {t('scaleLegend', { min: t(`condition:${scale}.min`), max: t(`condition:${scale}.max`) })}
        </Text>
      </Row>
      <Row
        accessible
        role="img"
        aria-label={joinCaption(name, ...valueLabels)}
        gap="xs"
        align="flex-end"
        style={styles.plot}
      >
        {logs.map((log) => (
          <Stack key={log.id} grow gap="none" style={styles.column}>
            <Text variant="smallNumber" align="center" maxFontSizeMultiplier={1.3}>
              {log[scale]}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: log[scale] * BAR_HEIGHT_PER_POINT,
                  backgroundColor: COLOR_BY_SCALE[scale],
                },
              ]}
            />
            <Text variant="tabLabel" tone="secondary" align="center" maxFontSizeMultiplier={1}>
              {moment(log.date).date()}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The tallest bar with its two labels, so that all three charts have the same axis.
  plot: { minHeight: 92 },
  column: { maxWidth: 64 },
  bar: { marginBottom: spacing.xs, borderRadius: spacing.xs },
});
