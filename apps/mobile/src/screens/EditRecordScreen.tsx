import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordEditor } from '../features/editor/RecordEditor';
import { createDraftFromRecord } from '../features/editor/draft';
import { useAccount } from '../state/account';
import { useRecord } from '../state/records/useRecords';

import { StackLoadingScreen } from './StackLoadingScreen';

function SavedRecordEditor({
  recordId,
  onClose,
}: {
  recordId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('editor');
  const query = useRecord(recordId);
  const record = query.data;
  if (!record) return <StackLoadingScreen title={t('editTitle')} query={query} />;
  return (
    <RecordEditor
      title={t('editTitle')}
      createInitialDraft={() => createDraftFromRecord(record)}
      onSaved={onClose}
      onDiscarded={onClose}
    />
  );
}

/** Continues the stored draft of `recordId`, or starts one from the saved record. */
export function EditRecordScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  const { recordId } = route.params;
  const { t } = useTranslation(['editor', 'common']);
  const { goBack } = useNavigation();
  const { drafts } = useAccount();
  const [storedDraft] = useState(() => drafts.getState().draftsByRecordId[recordId]);

  if (!storedDraft) return <SavedRecordEditor recordId={recordId} onClose={goBack} />;
  return (
    <RecordEditor
      title={t(storedDraft.original ? 'editTitle' : 'common:newRecord')}
      createInitialDraft={() => storedDraft}
      onSaved={goBack}
      onDiscarded={goBack}
    />
  );
}
