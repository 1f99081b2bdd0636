/** Pure functions over a `RecordDraft`. */
import { randomUUID } from 'expo-crypto';

import type { Phase, SkillResponse } from '../../api/generated/endpoints.schemas';
import { MAX_ENTRY_COUNT, MAX_ENTRY_TEXT_LENGTH } from '../../api/limits';
import { countCharacters } from '../../lib/text';
import type { RecordDraft } from '../../state/drafts';
import {
  type Clip,
  findLastTextEntry,
  type LocalEntry,
  type MediaEntry,
} from '../../state/records/localEntry';
import type { RecordContent } from '../../state/records/localRecord';

const PHASES_WITH_TEXT_FIELD: Phase[] = ['before', 'after'];

export type DraftValidationError =
  'skillMissing' | 'entryMissing' | 'tooManyEntries' | `textTooLong.${Phase}`;

function createTextEntry(phase: Phase, text = ''): LocalEntry {
  return { id: randomUUID(), phase, kind: 'text', text };
}

export function createMediaEntry(phase: Phase, clip: Clip): MediaEntry {
  return { id: randomUUID(), phase, ...clip };
}

function addMissingTextFields(entries: LocalEntry[]): LocalEntry[] {
  const missingPhases = PHASES_WITH_TEXT_FIELD.filter(
    (phase) => !findLastTextEntry(entries, phase),
  );
  return [...entries, ...missingPhases.map((phase) => createTextEntry(phase))];
}

export function createDraft(skill: SkillResponse | undefined): RecordDraft {
  const draft: RecordDraft = {
    formatVersion: 1,
    recordId: randomUUID(),
    skillId: null,
    taskType: 'mainSkill',
    entries: addMissingTextFields([]),
    selfRating: null,
    visibility: 'private',
    original: null,
    updatedAt: Date.now(),
  };
  return skill ? selectSkill(draft, skill) : draft;
}

export function createDraftFromRecord(record: RecordContent): RecordDraft {
  const { skillId, taskType, selfRating, visibility, practicedAt, localDate } = record;
  return {
    formatVersion: 1,
    recordId: record.id,
    skillId,
    taskType,
    entries: addMissingTextFields(record.entries),
    selfRating,
    visibility,
    original: {
      practicedAt,
      localDate,
      entryIds: record.entries.map((entry) => entry.id),
      sharedGroupIds: visibility === 'group' ? record.groupIds : null,
    },
    updatedAt: Date.now(),
  };
}

/** The latest draft of a new record for `skillId`, or for any skill if `skillId` is undefined. */
export function findResumableDraft(
  drafts: RecordDraft[],
  skillId: string | undefined,
): RecordDraft | undefined {
  return drafts
    .filter((draft) => draft.original === null && (!skillId || draft.skillId === skillId))
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** A change between a skill and a drill also resets the task type. */
export function selectSkill(
  draft: RecordDraft,
  skill: SkillResponse,
  previousSkill?: SkillResponse,
): RecordDraft {
  const defaultTaskType = skill.kind === 'drill' ? 'preparatoryDrill' : 'mainSkill';
  const hasKindChanged = skill.kind !== (previousSkill?.kind ?? 'skill');
  const taskType = hasKindChanged ? defaultTaskType : draft.taskType;
  return { ...draft, skillId: skill.id, taskType };
}

export function addEntry(draft: RecordDraft, entry: LocalEntry): RecordDraft {
  return { ...draft, entries: [...draft.entries, entry] };
}

export function removeEntry(draft: RecordDraft, entryId: string): RecordDraft {
  return { ...draft, entries: draft.entries.filter((entry) => entry.id !== entryId) };
}

export function addTextEntry(draft: RecordDraft, phase: Phase, text = ''): RecordDraft {
  return addEntry(draft, createTextEntry(phase, text));
}

export function setEntryText(draft: RecordDraft, entryId: string, text: string): RecordDraft {
  const entries = draft.entries.map((entry) => (entry.id === entryId ? { ...entry, text } : entry));
  return { ...draft, entries };
}

/** Adds `text` after whatever the learner has typed in `phase`. */
export function appendText(draft: RecordDraft, phase: Phase, text: string): RecordDraft {
  const entry = findLastTextEntry(draft.entries, phase);
  if (!entry) return addTextEntry(draft, phase, text);
  return setEntryText(draft, entry.id, `${entry.text.trim()} ${text}`.trim());
}

export function isBlankEntry(entry: LocalEntry): boolean {
  return entry.kind === 'text' && entry.text.trim() === '';
}

export function listFilledEntries(draft: RecordDraft): LocalEntry[] {
  return draft.entries.filter((entry) => !isBlankEntry(entry));
}

export function validateDraft(draft: RecordDraft): DraftValidationError | undefined {
  const entries = listFilledEntries(draft);
  if (draft.skillId === null) return 'skillMissing';
  if (entries.length === 0) return 'entryMissing';
  if (entries.length > MAX_ENTRY_COUNT) return 'tooManyEntries';
  const overlongEntry = entries.find(
    (entry) => entry.kind === 'text' && countCharacters(entry.text) > MAX_ENTRY_TEXT_LENGTH,
  );
  return overlongEntry && `textTooLong.${overlongEntry.phase}`;
}
