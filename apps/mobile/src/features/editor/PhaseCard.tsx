import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MediaKind, Phase } from '../../api/generated/endpoints.schemas';
import { MAX_ENTRY_COUNT, MAX_ENTRY_TEXT_LENGTH } from '../../api/limits';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';

import { AddEntryButtons } from './AddEntryButtons';
import { DraftClip } from './DraftClip';
import { PhasePrompt } from './PhasePrompt';
import { SuggestionChips } from './SuggestionChips';
import { addTextEntry, listFilledEntries, setEntryText } from './draft';
import type { DraftProps } from './useDraftEditor';

interface PhaseCardProps extends DraftProps {
  phase: Phase;
  /** Unmounts the players, because on iOS a player takes the audio input from a recorder. */
  isRecorderOpen: boolean;
  onRecord: (kind: MediaKind) => void;
}

export function PhaseCard(props: PhaseCardProps): ReactNode {
  const { draft, updateDraft, phase, isRecorderOpen, onRecord } = props;
  const { t } = useTranslation(['editor', 'common']);
  const [hasAddedField, setHasAddedField] = useState(false);
  const phaseName = t(`common:phase.${phase}`);
  const entries = draft.entries.filter((entry) => entry.phase === phase);
  const textEntries = entries.filter((entry) => entry.kind === 'text');
  const mediaEntries = entries.filter((entry) => entry.kind !== 'text');
  const isRecordFull = listFilledEntries(draft).length >= MAX_ENTRY_COUNT;

  function addTextField(): void {
    setHasAddedField(true);
    updateDraft(addTextEntry(draft, phase));
  }

  return (
    <Card
      gap="sm"
      overline={t('phaseHeading', {
        number: Object.values(Phase).indexOf(phase) + 1,
        phase: phaseName,
      })}
    >
      <PhasePrompt phase={phase} skillId={draft.skillId} />
      {textEntries.map((entry) => (
        <TextField
          key={entry.id}
          multiline
          isLabelHidden
          autoFocus={hasAddedField}
          label={t('textLabel', { phase: phaseName })}
          placeholder={t('textPlaceholder')}
          maxLength={MAX_ENTRY_TEXT_LENGTH}
          value={entry.text}
          onChangeText={(text) => updateDraft(setEntryText(draft, entry.id, text))}
        />
      ))}
      <SuggestionChips draft={draft} updateDraft={updateDraft} phase={phase} />
      {!isRecorderOpen &&
        mediaEntries.map((entry) => (
          <DraftClip key={entry.id} draft={draft} updateDraft={updateDraft} entry={entry} />
        ))}
      {isRecordFull ? (
        <Text variant="label" tone="secondary">
          {t('entryLimitReached', { maxCount: MAX_ENTRY_COUNT })}
        </Text>
      ) : (
        <AddEntryButtons
          phase={phase}
          entries={entries}
          onAdd={(kind) => (kind === 'text' ? addTextField() : onRecord(kind))}
        />
      )}
    </Card>
  );
}
