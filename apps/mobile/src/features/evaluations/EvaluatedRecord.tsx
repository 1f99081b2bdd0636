import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Phase, type RecordResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ClipPlayer } from '../../components/media/ClipPlayer';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import {
  convertServerEntry,
  type LocalEntry,
  type MediaEntry,
} from '../../state/records/localEntry';

import { EvaluatedVideo } from './EvaluatedVideo';
import type { EvaluationEditor } from './useEvaluationEditor';

function AudioClip({ entry }: { entry: MediaEntry }): ReactNode {
  return <ClipPlayer {...useClipPlayerProps(entry)} />;
}

interface EvaluatedRecordProps {
  record: RecordResponse;
  editor: EvaluationEditor;
  /** The header of the card. */
  children: ReactNode;
}

/** A whole record in one card, which leaves room for the phrases on a phone. */
export function EvaluatedRecord({ record, editor, children }: EvaluatedRecordProps): ReactNode {
  const { t } = useTranslation();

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
          {t(`phase.${phase}`)}
        </Text>
        {entries.map(convertServerEntry).map(renderEntry)}
      </Stack>
    );
  }

  return (
    <Card>
      {children}
      {Object.values(Phase).map(renderPhase)}
    </Card>
  );
}
