import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';

/**
 * Caches every skill's thumbnail on disk whenever the curriculum is fetched, so that the library
 * is complete offline. A reconnect fetches those that failed. Returns a function that stops.
 */
export function startThumbnailPrefetch(queryClient: QueryClient): () => void {
  async function prefetchThumbnails(): Promise<void> {
    // One at a time, which leaves the bandwidth to the screen in view.
    for (const skill of queryClient.getQueryData<SkillResponse[]>(['skills']) ?? []) {
      await Image.prefetch(skill.clip.thumbnailUrl, 'disk');
    }
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.queryKey[0] === 'skills') void prefetchThumbnails();
  });
  const unsubscribeFromConnectivity = onlineManager.subscribe((isOnline) => {
    if (isOnline) void prefetchThumbnails();
  });
  return () => {
    unsubscribeFromCache();
    unsubscribeFromConnectivity();
  };
}
