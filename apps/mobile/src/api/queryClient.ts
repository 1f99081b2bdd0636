import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getResponseStatus } from './errors';

/** The first element of every query key, and the unit of invalidation. */
export type Resource =
  | 'comments'
  | 'conditions'
  | 'dashboard'
  | 'evaluations'
  | 'feed'
  | 'goals'
  | 'groups'
  | 'home'
  | 'media'
  | 'notifications'
  | 'points'
  | 'preparatoryChecks'
  | 'profile'
  | 'progress'
  | 'quizzes'
  | 'records'
  | 'skills'
  | 'terms'
  | 'users';

export type PersistenceScope = 'account' | 'device';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
    /** `persist` keeps the query's data readable offline and after a restart. */
    queryMeta: { persist?: PersistenceScope };
    /** `invalidates` lists the resources to refetch after the mutation succeeds. */
    mutationMeta: { invalidates?: Resource[] };
  }
}

const STALE_TIME_MS = 30_000;

export function invalidateResources(queryClient: QueryClient, resources: Resource[]): void {
  for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const status = getResponseStatus(error);
  return failureCount < 1 && (status === undefined || status >= 500);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery },
      // Offline, a mutation fails with a message instead of waiting.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, mutation) =>
        invalidateResources(queryClient, mutation.meta?.invalidates ?? []),
    }),
  });
  return queryClient;
}
