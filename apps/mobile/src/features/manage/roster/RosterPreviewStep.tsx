import { usePreventRemove } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterPreview, RosterRequest } from '../../../api/generated/endpoints.schemas';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Columns } from '../../../components/Columns';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { IncrementalList } from '../IncrementalList';

import { RosterRowItem } from './RosterRowItem';
import { RosterSummary } from './RosterSummary';

interface RosterPreviewStepProps {
  request: RosterRequest;
  preview: RosterPreview;
  save: UseMutationResult<unknown, Error, RosterRequest>;
  onBack: () => void;
}

export function RosterPreviewStep(props: RosterPreviewStepProps): ReactNode {
  const { request, preview, save, onBack } = props;
  const { t } = useTranslation('roster');
  const [shouldInstructNewGroups, setShouldInstructNewGroups] = useState(true);
  const invalidRows = preview.rows.filter((row) => row.errors.length > 0);
  const isValid = invalidRows.length === 0;
  const newGroupCount = preview.newGroupNames.length;

  // Back returns to the previous step. Leaving during the import would lose its sign-in cards.
  usePreventRemove(true, () => {
    if (!save.isPending) onBack();
  });

  const importActions = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={t('import', { count: preview.rows.length })}
        isLoading={save.isPending}
        onPress={() => save.mutate({ ...request, shouldInstructNewGroups })}
      />
    </>
  );

  const summary = (
    <>
      {isValid ? (
        <RosterSummary preview={preview} />
      ) : (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('errorCount', { count: invalidRows.length })}
        />
      )}
      {isValid && newGroupCount > 0 && (
        <Checkbox
          label={t('instructNewGroups', { count: newGroupCount })}
          isChecked={shouldInstructNewGroups}
          onChange={setShouldInstructNewGroups}
        />
      )}
      {request.text === undefined && (
        <Text variant="label" tone="secondary">
          {t('encodingHint')}
        </Text>
      )}
    </>
  );

  return (
    <ScrollScreen
      footer={isValid ? importActions : <Button label={t('changeRoster')} onPress={onBack} />}
    >
      <StackHeader title={t('check')} overline={t('step', { step: 2 })} />
      <Columns
        start={summary}
        end={
          <IncrementalList
            items={isValid ? preview.rows : invalidRows}
            renderItem={(row) => (
              <RosterRowItem key={`${row.sheetName}/${row.rowNumber}`} row={row} />
            )}
          />
        }
      />
    </ScrollScreen>
  );
}
