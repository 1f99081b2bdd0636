import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { saveEvaluation } from '../../api/generated/endpoints';
import type {
  EvaluationResponse,
  SaveEvaluationRequest,
} from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';
import { RECORD_DETAIL_KEY } from '../../state/records/recordCache';

import {
  createEvaluationDraft,
  type EvaluationDraft,
  type EvaluationValidationError,
  validateEvaluation,
} from './evaluationDraft';

export interface EvaluationEditor {
  draft: EvaluationDraft;
  isCorrection: boolean;
  updateDraft: (changes: Partial<EvaluationDraft>) => void;
  /** Set once the instructor has tried to save an invalid draft. */
  validationError: EvaluationValidationError | undefined;
  saveError: Error | null;
  isSaving: boolean;
  saveDraft: () => void;
}

/** The draft is also kept in the account's query cache, so leaving or skipping does not lose it. */
export function useEvaluationEditor(
  recordId: string,
  evaluation: EvaluationResponse | undefined,
  onSaved: () => void,
): EvaluationEditor {
  const { api, queryClient } = useAccount();
  const draftKey = ['evaluations', 'draft', evaluation?.id ?? recordId] as const;
  const [draft, setDraft] = useState<EvaluationDraft>(
    () => queryClient.getQueryData(draftKey) ?? createEvaluationDraft(evaluation),
  );
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const mutation = useMutation({
    mutationFn: (request: SaveEvaluationRequest) => saveEvaluation(draft.id, request, api),
    onSuccess() {
      queryClient.removeQueries({ queryKey: draftKey });
      void queryClient.invalidateQueries({ queryKey: [...RECORD_DETAIL_KEY, recordId] });
      onSaved();
    },
    meta: { invalidates: ['evaluations', 'dashboard'] },
  });

  const validationError = validateEvaluation(draft);
  const isSaving = mutation.isPending || mutation.isSuccess;
  return {
    draft,
    isCorrection: evaluation !== undefined,
    validationError: hasTriedToSave ? validationError : undefined,
    saveError: mutation.error,
    isSaving,
    updateDraft(changes) {
      if (isSaving) return;
      setDraft({ ...draft, ...changes });
      queryClient.setQueryData(draftKey, { ...draft, ...changes });
    },
    saveDraft() {
      const { rating, advice, moment, shouldMarkAchieved } = draft;
      setHasTriedToSave(true);
      if (validationError || rating === null) return;
      mutation.mutate({ recordId, rating, advice, shouldMarkAchieved, ...moment });
    },
  };
}
