import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Phase, type RecordResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { ProgressBadge } from '../../components/ProgressBadge';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { ClipPlayer } from '../../components/media/ClipPlayer';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useDayFormatter } from '../../lib/useToday';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import {
  convertServerEntry,
  type LocalEntry,
  type MediaEntry,
} from '../../state/records/localEntry';
import { useSkillsById } from '../../state/skills';

import { EvaluatedVideo } from './EvaluatedVideo';
import type { EvaluationEditor } from './useEvaluationEditor';

function AudioClip({ entry }: { entry: MediaEntry }): ReactNode {
  return <ClipPlayer {...useClipPlayerProps(entry)} />;
}

interface EvaluatedRecordProps {
  record: RecordResponse;
  editor: EvaluationEditor;
  isSkillAchieved: boolean;
  onOpenSkill: () => void;
}

/** A whole record in one card, which leaves room for the phrases on a phone. */
export function EvaluatedRecord(props: EvaluatedRecordProps): ReactNode {
  const { record, editor, isSkillAchieved, onOpenSkill } = props;
  const { t } = useTranslation(['evaluations', 'common', 'records']);
  const skill = useSkillsById().get(record.skillId);
  const formatDay = useDayFormatter(formatShortDate);

  function renderEntry(entry: LocalEntry): ReactNode {
    if (entry.kind === 'text') return <Text key={entry.id}>{entry.text}</Text>;
    if (entry.kind === 'audio') return <AudioClip key={entry.id} entry={entry} />;
    return <EvaluatedVideo key={entry.id} entry={entry} editor={editor} skillId={record.skillId} />;
  }

  function renderPhase(phase: Phase): ReactNode {
    const entries = record.entries.filter((entry) => entry.phase === phase);
    if (entries.length === 0) return null;
    return (
      <Stack key={phase} gap="xs">
        <Text variant="overline" tone="secondary">
          {t(`common:phase.${phase}`)}
        </Text>
        {entries.map(convertServerEntry).map(renderEntry)}
      </Stack>
    );
  }

  return (
    <Card>
      <Touchable accessibilityHint={t('records:openSkill')} onPress={onOpenSkill}>
        <Row>
          <Thumbnail source={skill?.clip.thumbnailUrl} />
          <Stack grow gap="none">
            <Row wrap gap="sm">
              <Text variant="bodyStrong">{skill?.name}</Text>
              {isSkillAchieved && <ProgressBadge state="achieved" />}
            </Row>
            <Text variant="caption" tone="secondary">
              {joinCaption(
                formatDay(record.localDate),
                record.taskType !== 'mainSkill' && t(`common:taskType.${record.taskType}`),
                record.selfRating !== null && t('selfRating', { rating: record.selfRating }),
              )}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      {Object.values(Phase).map(renderPhase)}
    </Card>
  );
}
