/** The part of a TanStack query result that components need in order to show its state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  /** The request is waiting for a connection. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  nextPageError: Error | null;
  loadNextPage: () => void;
}

/** True if `query` has no data and is not loading any. */
export function isUnavailable({ data, error, isPaused }: QueryState<unknown>): boolean {
  return data === undefined && (isPaused || error !== null);
}

export function replaceQueryData<Data>(
  { error, isPaused, refetch }: QueryState<unknown>,
  data: Data | undefined,
): QueryState<Data> {
  return { data, error, isPaused, refetch };
}
