import type { DashboardLearner } from '../../api/generated/endpoints.schemas';

type Comparator = (first: DashboardLearner, second: DashboardLearner) => number;

const { compare: compareText } = new Intl.Collator(undefined, { numeric: true });

const compareRecordDates: Comparator = (first, second) =>
  compareText(first.latestRecordDate ?? '', second.latestRecordDate ?? '');

const COMPARATORS = {
  name: (first, second) => compareText(first.displayName, second.displayName),
  loginId: (first, second) => compareText(first.loginId, second.loginId),
  unevaluated: (first, second) => second.unevaluatedRecordCount - first.unevaluatedRecordCount,
  newestRecord: (first, second) => compareRecordDates(second, first),
  oldestRecord: compareRecordDates,
  points: (first, second) => second.points - first.points,
} satisfies Record<string, Comparator>;

export type SortOrder = keyof typeof COMPARATORS;

export const SORT_ORDERS = Object.keys(COMPARATORS) as SortOrder[];

export function sortLearners(learners: DashboardLearner[], order: SortOrder): DashboardLearner[] {
  return [...learners].sort(
    (first, second) => COMPARATORS[order](first, second) || COMPARATORS.name(first, second),
  );
}

/** The learners with a pain flag, latest report first. */
export function listFlaggedLearners(learners: DashboardLearner[]): DashboardLearner[] {
  return learners
    .filter(({ pain }) => pain !== null)
    .sort((first, second) => compareText(second.painDate ?? '', first.painDate ?? ''));
}
