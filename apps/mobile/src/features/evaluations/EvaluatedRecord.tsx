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
import type { RecordPlaybacks } from './useRecordPlaybacks';

/** Phases with a video come first, so that a phone shows the player without scrolling. */
function listPhases({ entries }: RecordResponse): Phase[] {
  const videoPhases = Object.values(Phase).filter((phase) =>
    entries.some((entry) => entry.phase === phase && entry.kind === 'video'),
  );
  return [...new Set([...videoPhases, ...Object.values(Phase)])];
}

function AudioClip({ entry }: { entry: MediaEntry }): ReactNode {
  return <ClipPlayer {...useClipPlayerProps(entry)} />;
}

interface EvaluatedRecordProps {
  record: RecordResponse;
  playbacks: RecordPlaybacks;
  editor: EvaluationEditor;
  /** The header of the card. */
  children: ReactNode;
}

/** A whole record in one card, which leaves room for the phrases on a phone. */
export function EvaluatedRecord(props: EvaluatedRecordProps): ReactNode {
  const { record, playbacks, editor, children } = props;
  const { t } = useTranslation();

  function renderEntry(entry: LocalEntry): ReactNode {
    if (entry.kind === 'text') return <Text key={entry.id}>{entry.text}</Text>;
    const videoPlayback = playbacks.get(entry.id);
    if (!videoPlayback) return <AudioClip key={entry.id} entry={entry} />;
    return (
      <EvaluatedVideo
        key={entry.id}
        entry={entry}
        playback={videoPlayback}
        editor={editor}
        skillId={record.skillId}
      />
    );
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
      {listPhases(record).map(renderPhase)}
    </Card>
  );
}
