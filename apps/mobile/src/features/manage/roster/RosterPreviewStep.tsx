import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterPreview, RosterRequest } from '../../../api/generated/endpoints.schemas';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { sizes } from '../../../theme/tokens';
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
  const { t } = useTranslation(['roster', 'common']);
  const [shouldInstructNewGroups, setShouldInstructNewGroups] = useState(true);
  const invalidRows = preview.rows.filter((row) => row.errors.length > 0);
  const isValid = invalidRows.length === 0;
  const newGroupCount = preview.newGroupNames.length;

  const importActions = (
    <>
      <ErrorNotice error={save.error} />
      <Row>
        <Button
          variant="secondary"
          label={t('common:back')}
          disabled={save.isPending}
          onPress={onBack}
        />
        <Button
          grow
          label={t('import', { count: preview.rows.length })}
          isLoading={save.isPending}
          onPress={() => save.mutate({ ...request, shouldInstructNewGroups })}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen
      maxWidth={sizes.readingWidth}
      footer={isValid ? importActions : <Button label={t('changeRoster')} onPress={onBack} />}
    >
      <StackHeader isEditor title={t('check')} overline={t('step', { step: 2 })} />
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
      <IncrementalList
        items={isValid ? preview.rows : invalidRows}
        renderItem={(row) => <RosterRowItem key={`${row.sheetName}/${row.rowNumber}`} row={row} />}
      />
    </ScrollScreen>
  );
}
