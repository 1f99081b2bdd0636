/** The state that the server must reach for one learner, computed without the code under test. */
const DAY_MS = 86_400_000;
const STREAK_DAY_COUNT = 7;
const DAILY_AWARD_CAP = 3;

const compareIds = (first, second) => first.id.localeCompare(second.id);

/** Reduces expected records and the server's records to the same shape and order. */
export function normalizeRecords(records) {
  return records
    .map(({ id, localDate, visibility, selfRating, entries }) => ({
      id,
      localDate,
      visibility,
      selfRating,
      entries: entries
        .map(({ id, phase, text, mediaId }) => ({ id, phase, content: text ?? mediaId }))
        .filter(({ content }) => content !== '')
        .sort(compareIds),
    }))
    .sort(compareIds);
}

/** Valid while no run has 14 dates and no date loses its last record. */
function countStreaks(records) {
  const days = new Set(records.map(({ localDate }) => Date.parse(localDate) / DAY_MS));
  const offsets = [...Array(STREAK_DAY_COUNT).keys()];
  return [...days].filter(
    (day) => !days.has(day - 1) && offsets.every((offset) => days.has(day + offset)),
  ).length;
}

function hasBothParts({ entries }) {
  return ['before', 'after'].every((phase) => entries.some((entry) => entry.phase === phase));
}

export function createLearnerModel(loginId) {
  const recordsById = new Map();
  const deletedIds = new Set();
  const awardedIds = new Set();

  const listRecords = () => [...recordsById.values()].filter(({ id }) => !deletedIds.has(id));

  return {
    loginId,
    listRecords,
    ownsRecord: (id) => recordsById.has(id),
    saveRecord: (record) => recordsById.set(record.id, record),
    deleteRecord: (id) => deletedIds.add(id),

    /** Which records get the capped award depends on the order in which they reach the server. */
    observeCreation(id) {
      const { localDate } = recordsById.get(id);
      const sameDateIds = [...awardedIds].filter(
        (awardedId) => recordsById.get(awardedId).localDate === localDate,
      );
      if (sameDateIds.length < DAILY_AWARD_CAP) awardedIds.add(id);
    },
    observeDeletion: (id) => awardedIds.delete(id),

    countStreaks: () => countStreaks(listRecords()),
    calculatePoints() {
      const records = normalizeRecords(listRecords());
      const bonusCount = records.filter(hasBothParts).length;
      return 10 * awardedIds.size + 5 * bonusCount + 30 * countStreaks(records);
    },
  };
}
