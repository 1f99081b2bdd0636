import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  listNotificationPreferences,
  listNotifications,
  markNotificationsRead,
  saveNotificationPreference,
} from '../../api/generated/endpoints';
import type {
  MarkReadRequest,
  NotificationPage,
  NotificationPreference,
  NotificationPreferencePage,
  NotificationResponse,
} from '../../api/generated/endpoints.schemas';
import type { PagedQueryState } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useAccount } from '../../state/account';

const PREFERENCES_KEY = ['notifications', 'preferences'] as const;

/** The unread counts and the newest notification. */
export function useNotificationSummary(): UseQueryResult<NotificationPage> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['notifications', 'summary'],
    queryFn: () => listNotifications({ limit: 1 }, api),
    meta: { persist: 'account' },
  });
}

export function useNotifications(): PagedQueryState<NotificationResponse> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: ['notifications', 'list'],
    queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }, api),
  });
  return usePagedItems(query);
}

export function useMarkRead(): UseMutationResult<void, Error, MarkReadRequest> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (request) => markNotificationsRead(request, api),
    meta: { invalidates: ['notifications'] },
  });
}

/** Marks the notifications of `recordId` as read while it is shown, new arrivals included. */
export function useMarkRecordRead(recordId: string | undefined): void {
  const { mutate: markRead } = useMarkRead();
  const { data: summary } = useNotificationSummary();
  const shouldMark = useIsFocused() && Boolean(summary?.unreadCount);
  const newestId = summary?.items[0]?.id;
  useEffect(() => {
    if (recordId && shouldMark) markRead({ recordId });
  }, [recordId, shouldMark, newestId, markRead]);
}

export function usePreferences(): UseQueryResult<NotificationPreferencePage> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => listNotificationPreferences(api),
    meta: { persist: 'account' },
  });
}

/** Stays pending until the preferences are refetched. */
export function useSavePreference(): UseMutationResult<void, Error, NotificationPreference> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (preference) => saveNotificationPreference(preference, api),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PREFERENCES_KEY }),
  });
}
