/** Each action applies one random change to the app and to the learner's model. */
import {
  addEntry,
  appendText,
  createDraft,
  createDraftFromRecord,
  createMediaEntry,
  removeEntry,
} from '../../features/editor/draft';
import { getToday } from '../../lib/dates';

// Recent records are the most likely to be unsent or in flight.
const RECENT_RECORD_COUNT = 4;
const VIDEO_PROBABILITY = 0.2;

async function saveChangedDraft({ app, model, random, countEvent }, initialDraft) {
  const text = `Note ${random.drawInteger(1000)}.`;
  let draft = {
    ...appendText(initialDraft, random.drawItem(['before', 'after']), text),
    visibility: random.drawItem(['private', 'group']),
    selfRating: random.drawItem([null, 1, 2, 3, 4, 5]),
  };
  if (random.drawBoolean(VIDEO_PROBABILITY)) {
    const phase = random.drawItem(['before', 'attempt', 'after']);
    draft = addEntry(draft, createMediaEntry(phase, await app.recordVideo()));
    countEvent('video');
  }
  await app.saveDraft(draft);
  const { localDate = getToday(), practicedAt = new Date().toISOString() } = draft.original ?? {};
  model.saveRecord({ ...draft, id: draft.recordId, localDate, practicedAt });
}

export async function createRecord(context) {
  const draft = createDraft({ id: 'bar-pullover' });
  await saveChangedDraft(context, appendText(draft, 'before', 'Kick high.'));
  context.countEvent('creation');
}

/** The record as a screen shows it: the queued copy, or else one whose clips are on the server. */
function getDisplayedRecord(app, record) {
  const entries = record.entries.map((entry) => ({ ...entry, localFile: undefined }));
  return app.getQueue().itemsById[record.id]?.operation.record ?? { ...record, entries };
}

export async function editRecord(context) {
  const { app, model, random, countEvent } = context;
  const record = random.drawItem(model.listRecords().slice(-RECENT_RECORD_COUNT));
  if (!record) return createRecord(context);
  let draft = createDraftFromRecord(getDisplayedRecord(app, record));
  if (random.drawBoolean(0.5)) draft = removeEntry(draft, random.drawItem(draft.entries).id);
  await saveChangedDraft(context, draft);
  countEvent('edit');
}

/** Keeps the first record of each date, so that streaks do not depend on the order of arrival. */
export async function deleteRecord({ app, model, random, countEvent }) {
  const candidates = model
    .listRecords()
    .filter(({ localDate }, index, records) => localDate === records[index - 1]?.localDate);
  const record = random.drawItem(candidates.slice(-RECENT_RECORD_COUNT));
  if (!record) return;
  await app.deleteRecord(record.id);
  model.deleteRecord(record.id);
  countEvent('deletion');
}
