import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Phase } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { ClipPlayer } from '../../components/media/ClipPlayer';
import { CompareButton } from '../../components/media/CompareButton';
import { isUnavailable } from '../../lib/queryState';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import type { LocalEntry, MediaEntry } from '../../state/records/localEntry';
import type { LocalRecord } from '../../state/records/localRecord';

function RecordClip({ entry, skillId }: { entry: MediaEntry; skillId: string }): ReactNode {
  const playerProps = useClipPlayerProps(entry);
  return (
    <>
      <ClipPlayer {...playerProps} />
      {entry.kind === 'video' && !isUnavailable(playerProps.uri) && (
        <CompareButton skillId={skillId} mediaId={entry.mediaId} />
      )}
    </>
  );
}

/** One card for each phase of `record` that has an entry. */
export function RecordPhases({ record }: { record: LocalRecord }): ReactNode {
  const { t } = useTranslation();

  function renderEntry(entry: LocalEntry): ReactNode {
    if (entry.kind === 'text') return <Text>{entry.text.trim()}</Text>;
    return <RecordClip entry={entry} skillId={record.skillId} />;
  }

  return Object.values(Phase).map((phase) => {
    const entries = record.entries.filter((entry) => entry.phase === phase);
    if (entries.length === 0) return null;
    return (
      <Card key={phase} gap="sm" overline={t(`phase.${phase}`)}>
        {entries.map((entry) => (
          <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
        ))}
      </Card>
    );
  });
}
