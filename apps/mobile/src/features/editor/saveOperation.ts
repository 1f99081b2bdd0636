import type { GroupSummary, Profile } from '../../api/generated/endpoints.schemas';
import { formatLocalDate, getTimeZone } from '../../lib/dates';
import type { RecordDraft } from '../../state/drafts';
import type { SaveRecordOperation } from '../../state/sync/syncItem';

import { listFilledEntries } from './draft';

/** The groups that see the record if it is shared. Editing a shared record adds no group. */
export function listShareGroups(draft: RecordDraft, profile: Profile): GroupSummary[] {
  const sharedGroupIds = draft.original?.sharedGroupIds;
  return profile.groups.filter((group) => !sharedGroupIds || sharedGroupIds.includes(group.id));
}

/** `draft` must have passed `validateDraft`. `saveTime` becomes a new record's `practicedAt`. */
export function buildSaveOperation(
  draft: RecordDraft,
  profile: Profile,
  saveTime: Date,
): SaveRecordOperation {
  const { recordId, skillId, taskType, selfRating, visibility, original } = draft;
  if (skillId === null) throw new Error(`Draft ${recordId} has no skillId`);

  const entries = listFilledEntries(draft);
  const entryIds = entries.map((entry) => entry.id);
  const groups = visibility === 'group' ? listShareGroups(draft, profile) : [];
  return {
    type: 'saveRecord',
    timeZone: getTimeZone(),
    removedEntryIds: original?.entryIds.filter((id) => !entryIds.includes(id)) ?? [],
    record: {
      id: recordId,
      userId: profile.id,
      skillId,
      taskType,
      selfRating,
      visibility,
      entries,
      groupIds: groups.map((group) => group.id),
      practicedAt: original?.practicedAt ?? saveTime.toISOString(),
      localDate: original?.localDate ?? formatLocalDate(saveTime),
    },
  };
}
