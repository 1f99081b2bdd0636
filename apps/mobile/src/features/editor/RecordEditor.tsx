import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Phase } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldError } from '../../components/FieldError';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/ToastProvider';
import { useIsOnline } from '../../lib/useIsOnline';
import type { RecordDraft } from '../../state/drafts';

import { DiscardDraftButton } from './DiscardDraftButton';
import { LastReflectionCard } from './LastReflectionCard';
import { PhaseCard } from './PhaseCard';
import { RecordOptions } from './RecordOptions';
import { SkillSelector } from './SkillSelector';
import { useDraftEditor } from './useDraftEditor';

interface RecordEditorProps {
  title: string;
  createInitialDraft: () => RecordDraft;
  onSaved: () => void;
  onDiscarded: () => void;
}

export function RecordEditor({
  title,
  createInitialDraft,
  onSaved,
  onDiscarded,
}: RecordEditorProps): ReactNode {
  const { t } = useTranslation('editor');
  const showToast = useToast();
  const isOnline = useIsOnline();
  const editor = useDraftEditor(createInitialDraft, () => {
    showToast(t(isOnline ? 'saved' : 'savedOffline'));
    onSaved();
  });
  const { draft, updateDraft, validationError } = editor;
  const draftProps = { draft, updateDraft };

  return (
    <ScrollScreen
      footer={
        <>
          <FieldError message={validationError && t(`validation.${validationError}`)} />
          <ErrorNotice error={editor.storageError} />
          <Button label={t('save')} isLoading={editor.isSaving} onPress={editor.saveRecord} />
        </>
      }
    >
      <StackHeader isEditor title={title} />
      <Columns
        startRatio={1.3}
        start={
          <>
            <SkillSelector {...draftProps} />
            {draft.original === null && draft.skillId !== null && (
              <LastReflectionCard {...draftProps} skillId={draft.skillId} />
            )}
            {Object.values(Phase).map((phase) => (
              <PhaseCard key={phase} {...draftProps} phase={phase} />
            ))}
          </>
        }
        end={
          <>
            <RecordOptions {...draftProps} />
            <DiscardDraftButton recordId={draft.recordId} onDiscarded={onDiscarded} />
          </>
        }
      />
    </ScrollScreen>
  );
}
