import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Phase } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { ClipPlayer } from '../../components/media/ClipPlayer';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import type { MediaEntry } from '../../state/records/localEntry';
import type { LocalRecord } from '../../state/records/localRecord';

function RecordClip({ entry }: { entry: MediaEntry }): ReactNode {
  return <ClipPlayer {...useClipPlayerProps(entry)} />;
}

/** One card for each phase of `record` that has an entry. */
export function RecordPhases({ record }: { record: LocalRecord }): ReactNode {
  const { t } = useTranslation();
  return Object.values(Phase).map((phase) => {
    const entries = record.entries.filter((entry) => entry.phase === phase);
    if (entries.length === 0) return null;
    return (
      <Card key={phase} gap="sm" overline={t(`phase.${phase}`)}>
        {entries.map((entry) =>
          entry.kind === 'text' ? (
            <Text key={entry.id}>{entry.text.trim()}</Text>
          ) : (
            <RecordClip key={entry.id} entry={entry} />
          ),
        )}
      </Card>
    );
  });
}
