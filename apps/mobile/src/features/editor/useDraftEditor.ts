import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '../../state/account';
import type { RecordDraft } from '../../state/drafts';
import { useProfile } from '../../state/profile';

import { type DraftValidationError, listFilledEntries, validateDraft } from './draft';
import { buildSaveOperation } from './saveOperation';

export interface DraftProps {
  draft: RecordDraft;
  updateDraft: (draft: RecordDraft) => void;
}

interface DraftEditor extends DraftProps {
  /** Set once the learner has tried to save an invalid draft. */
  validationError: DraftValidationError | undefined;
  /** The draft was stored before the editor opened. */
  isResumed: boolean;
  storageError: unknown;
  isSaving: boolean;
  saveRecord: () => void;
}

/** Holds a draft and stores every change, because the device is put down between the phases. */
export function useDraftEditor(
  createInitialDraft: () => RecordDraft,
  onSaved: () => void,
): DraftEditor {
  const { drafts, syncQueue, clock } = useAccount();
  const profile = useProfile();
  const [draft, setDraft] = useState(createInitialDraft);
  const [isResumed] = useState(() => draft.recordId in drafts.getState().draftsByRecordId);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [draftError, setDraftError] = useState<unknown>(null);
  const { saveDraft, removeDraft } = drafts.getState();

  const enqueueSave = useMutation({
    async mutationFn() {
      const operation = buildSaveOperation(draft, profile, clock.getCurrentTime());
      await syncQueue.getState().enqueueOperation(draft.recordId, operation);
      await removeDraft(draft.recordId);
    },
    onSuccess: onSaved,
  });
  const isSaving = enqueueSave.isPending || enqueueSave.isSuccess;

  function updateDraft(changedDraft: RecordDraft): void {
    // A keyboard can commit an autocorrection after Save, which would store the draft again.
    if (isSaving) return;
    setDraft(changedDraft);
    const hasContent = changedDraft.original !== null || listFilledEntries(changedDraft).length > 0;
    const write = hasContent
      ? saveDraft({ ...changedDraft, updatedAt: Date.now() })
      : removeDraft(changedDraft.recordId);
    write.then(() => setDraftError(null), setDraftError);
  }

  const validationError = validateDraft(draft);
  return {
    draft,
    updateDraft,
    validationError: hasTriedToSave ? validationError : undefined,
    isResumed,
    storageError: enqueueSave.error ?? draftError,
    isSaving,
    saveRecord() {
      setHasTriedToSave(true);
      if (!validationError) enqueueSave.mutate();
    },
  };
}
