import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getPlaybackUrl } from '../../api/generated/endpoints';
import { type QueryState, replaceQueryData } from '../../lib/queryState';
import { useAccount } from '../account';

import { findClipFile } from './clipFiles';

/** A signed URL is valid for 30 minutes. */
const URL_RENEWAL_INTERVAL_MS = 25 * 60 * 1000;

export function useLocalClipUri(mediaId: string | undefined): string | undefined {
  const { clips } = useAccount().mediaFiles;
  return useStore(clips, (state) => findClipFile(state.filesByName, mediaId)?.uri);
}

/** A playable URI: the local file until the record is synced, then a signed URL. */
export function useMediaUri(mediaId: string): QueryState<string> {
  const { api, apiUrl } = useAccount();
  const localUri = useLocalClipUri(mediaId);
  const query = useQuery({
    queryKey: ['media', mediaId, 'url'],
    queryFn: async () => apiUrl + (await getPlaybackUrl(mediaId, api)).url,
    enabled: localUri === undefined,
    // A new URL restarts the player, so a reconnect or an invalidation must not refetch it.
    staleTime: 'static',
    refetchInterval: URL_RENEWAL_INTERVAL_MS,
    refetchIntervalInBackground: true,
    gcTime: 0,
  });
  return replaceQueryData(query, localUri ?? query.data);
}
