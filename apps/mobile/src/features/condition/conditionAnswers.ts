import { MAX_CONDITION_NOTE_LENGTH } from '../../api/limits';
import { countCharacters } from '../../lib/text';
import type { ConditionLog } from '../../state/conditions/conditionLog';

export const SCALE_NAMES = ['fatigue', 'pain', 'motivation'] as const;

export type ScaleName = (typeof SCALE_NAMES)[number];

export interface ScaleAnswer {
  rating: number | null;
  /** Null while the note field is closed. */
  note: string | null;
}

export type ConditionAnswers = Record<ScaleName, ScaleAnswer>;

export function createAnswers(log: ConditionLog | undefined): ConditionAnswers {
  const createAnswer = (name: ScaleName): ScaleAnswer => ({
    rating: log?.[name] ?? null,
    note: log?.[`${name}Note`] ?? null,
  });
  return {
    fatigue: createAnswer('fatigue'),
    pain: createAnswer('pain'),
    motivation: createAnswer('motivation'),
  };
}

export function hasOverlongNote(answers: ConditionAnswers): boolean {
  return Object.values(answers).some(
    ({ note }) => countCharacters(note ?? '') > MAX_CONDITION_NOTE_LENGTH,
  );
}

/** Undefined while a rating is missing. */
export function buildLog(answers: ConditionAnswers): ConditionLog | undefined {
  const { fatigue, pain, motivation } = answers;
  if (!fatigue.rating || !pain.rating || !motivation.rating) return undefined;
  return {
    fatigue: fatigue.rating,
    fatigueNote: fatigue.note?.trim() || null,
    pain: pain.rating,
    painNote: pain.note?.trim() || null,
    motivation: motivation.rating,
    motivationNote: motivation.note?.trim() || null,
  };
}
