import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { getFailureCode } from '../../api/errors';
import { getGroup, getUser, listGroups, listUsers } from '../../api/generated/endpoints';
import type {
  GroupDetail,
  GroupResponse,
  ListUsersParams,
  UserResponse,
} from '../../api/generated/endpoints.schemas';
import type { ApiClient } from '../../api/sendRequest';
import { type PagedQueryState, type QueryState, replaceQueryData } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useAccount } from '../../state/account';

const BATCH_TIMEOUT_MS = 120_000;

/** For requests that hash up to 500 passwords. A timeout would lose their sign-in cards. */
export function extendTimeout(api: ApiClient): ApiClient {
  return (config) => api({ ...config, timeout: BATCH_TIMEOUT_MS });
}

/** A request that changes accounts, groups or memberships. */
export function useManageMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (result) => onSuccess?.(result),
    meta: { invalidates: ['users', 'groups', 'profile', 'dashboard', 'progress', 'feed'] },
  });
}

function dropDataIfNotFound<Data>(query: QueryState<Data>): QueryState<Data> {
  const isNotFound = getFailureCode(query.error) === 'not_found';
  return replaceQueryData(query, isNotFound ? undefined : query.data);
}

export function useUsers(params: ListUsersParams): PagedQueryState<UserResponse> {
  const { api, queryClient } = useAccount();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: ['users', 'list', params],
    async queryFn({ pageParam }) {
      const page = await listUsers({ ...params, cursor: pageParam }, api);
      // A listed account then opens without a request.
      for (const user of page.items) queryClient.setQueryData(['users', 'detail', user.id], user);
      return page;
    },
    placeholderData: keepPreviousData,
  });
  const users = usePagedItems(query);
  // Offline, the previous result must not pass for that of the new filter.
  return query.isPlaceholderData && query.isPaused ? { ...users, data: undefined } : users;
}

export function useUser(userId: string): QueryState<UserResponse> {
  const { api } = useAccount();
  return dropDataIfNotFound(
    useQuery({ queryKey: ['users', 'detail', userId], queryFn: () => getUser(userId, api) }),
  );
}

/** Every group of the organisation, archived ones last. Admins only. */
export function useGroups(): PagedQueryState<GroupResponse> {
  const { api } = useAccount();
  return usePagedItems(
    useInfiniteQuery({
      ...CURSOR_PAGING_OPTIONS,
      queryKey: ['groups', 'list'],
      queryFn: () => listGroups(api),
    }),
  );
}

export function useCurrentGroups(): QueryState<GroupResponse[]> {
  const groups = useGroups();
  const currentGroups = groups.data?.filter((group) => !group.isArchived);
  return replaceQueryData(groups, currentGroups);
}

export function useGroup(groupId: string): QueryState<GroupDetail> {
  const { api } = useAccount();
  return dropDataIfNotFound(
    useQuery({
      queryKey: ['groups', 'detail', groupId],
      queryFn: () => getGroup(groupId, api),
      // Rotation mounts a pane on the covered Manage tab, which would restart a failed query.
      subscribed: useIsFocused(),
    }),
  );
}
