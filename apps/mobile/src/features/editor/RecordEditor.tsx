import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Phase } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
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
import { RecorderModal } from './recorder/RecorderModal';
import type { RecorderTarget } from './recorder/RecorderPage';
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
    // The confirmation does not wait for the next screen to render.
    requestAnimationFrame(() => onSaved());
  });
  const { draft, updateDraft, validationError } = editor;
  const draftProps = { draft, updateDraft };
  const [recorderTarget, setRecorderTarget] = useState<RecorderTarget>();

  function openRecorder(target: RecorderTarget): void {
    Keyboard.dismiss();
    setRecorderTarget(target);
  }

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
      {editor.isResumed && <Notice tone="warning" icon="create-outline" message={t('resumed')} />}
      <Columns
        start={
          <>
            <SkillSelector {...draftProps} />
            {draft.original === null && draft.skillId !== null && (
              <LastReflectionCard {...draftProps} skillId={draft.skillId} />
            )}
            {Object.values(Phase).map((phase) => (
              <PhaseCard
                key={phase}
                {...draftProps}
                phase={phase}
                isRecorderOpen={recorderTarget !== undefined}
                onRecord={(kind) => openRecorder({ kind, phase })}
              />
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
      {recorderTarget && (
        <RecorderModal
          {...draftProps}
          {...recorderTarget}
          onClose={() => setRecorderTarget(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
