import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LearnerOverview } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';

import { CONDITION_SCALES, ConditionChart } from './ConditionChart';
import { EmptySection } from './EmptySection';

export function ConditionSection({ overview }: { overview: LearnerOverview }): ReactNode {
  const { conditionLogs: logs } = overview;
  const { t } = useTranslation(['learnerOverview', 'condition']);
  if (logs.length === 0) return <EmptySection section="condition" />;

  const chronologicalLogs = [...logs].reverse();
  const dates = { from: formatShortDate(logs.at(-1)?.date), to: formatShortDate(logs[0]?.date) };
  const notes = logs.flatMap((log) =>
    CONDITION_SCALES.filter((scale) => log[`${scale}Note`]).map((scale) => (
      <Stack key={log.id + scale} gap="none">
        <Text variant="caption" tone="secondary">
          {joinCaption(
            formatShortDate(log.date),
            t('scaleValue', { scale: t(`condition:${scale}.name`), value: log[scale] }),
          )}
        </Text>
        <Text>{log[`${scale}Note`]}</Text>
      </Stack>
    )),
  );
  return (
    <>
      <SectionHeading title={t('trendHeading', { count: logs.length, ...dates })} />
      {CONDITION_SCALES.map((scale) => (
        <ConditionChart key={scale} scale={scale} logs={chronologicalLogs} />
      ))}
      {notes.length > 0 && <Card overline={t('notes')}>{notes}</Card>}
    </>
  );
}
