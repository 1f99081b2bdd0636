/** Pure functions over an `EvaluationDraft`. */
import { randomUUID } from 'expo-crypto';

import type { EvaluationResponse } from '../../api/generated/endpoints.schemas';
import { MAX_ADVICE_LENGTH } from '../../api/limits';
import { countCharacters } from '../../lib/text';

export interface VideoMoment {
  mediaId: string;
  videoTimeSec: number;
}

export interface EvaluationDraft {
  /** Constant across attempts to save, so that a resent request creates no duplicate. */
  id: string;
  rating: number | null;
  advice: string;
  moment: VideoMoment | undefined;
  shouldMarkAchieved: boolean;
}

export type EvaluationValidationError = 'ratingMissing' | 'adviceMissing' | 'adviceTooLong';

function getVideoMoment(evaluation: EvaluationResponse): VideoMoment | undefined {
  const { mediaId, videoTimeSec } = evaluation;
  return mediaId === null || videoTimeSec === null ? undefined : { mediaId, videoTimeSec };
}

/** A blank draft, or one that corrects `evaluation`. */
export function createEvaluationDraft(evaluation?: EvaluationResponse): EvaluationDraft {
  return {
    id: evaluation?.id ?? randomUUID(),
    rating: evaluation?.rating ?? null,
    advice: evaluation?.advice ?? '',
    moment: evaluation && getVideoMoment(evaluation),
    shouldMarkAchieved: false,
  };
}

/** Appends `phrase` to `advice`, or removes it if it is there. */
export function togglePhrase(advice: string, phrase: string): string {
  const parts = advice.includes(phrase) ? advice.split(phrase) : [advice, phrase];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

export function validateEvaluation(draft: EvaluationDraft): EvaluationValidationError | undefined {
  const length = countCharacters(draft.advice);
  if (draft.rating === null) return 'ratingMissing';
  if (length === 0) return 'adviceMissing';
  return length > MAX_ADVICE_LENGTH ? 'adviceTooLong' : undefined;
}
