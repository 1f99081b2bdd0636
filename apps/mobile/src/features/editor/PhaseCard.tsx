import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Phase } from '../../api/generated/endpoints.schemas';
import { MAX_ENTRY_COUNT, MAX_ENTRY_TEXT_LENGTH } from '../../api/limits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';

import { addTextEntry, isBlankEntry, listFilledEntries, setEntryText } from './draft';
import type { DraftProps } from './useDraftEditor';

export function PhaseCard({ draft, updateDraft, phase }: DraftProps & { phase: Phase }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const [hasAddedField, setHasAddedField] = useState(false);
  const phaseName = t(`common:phase.${phase}`);
  const entries = draft.entries.filter((entry) => entry.phase === phase);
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
      <Text variant="bodyStrong">{t(`prompt.${phase}`)}</Text>
      {entries.map((entry) => (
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
      {isRecordFull && (
        <Text variant="label" tone="secondary">
          {t('entryLimitReached', { maxCount: MAX_ENTRY_COUNT })}
        </Text>
      )}
      {!isRecordFull && !entries.some(isBlankEntry) && (
        <Row gap="sm">
          <Button
            isCompact
            variant="secondary"
            icon="add"
            label={t('text')}
            accessibilityLabel={t('addText', { phase: phaseName })}
            onPress={addTextField}
          />
        </Row>
      )}
    </Card>
  );
}
