import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { downloadBytes } from '../../api/downloadBytes';
import { useAccount } from '../account';
import type { MediaEntry } from '../records/localEntry';

import { useLocalClipUri } from './useMediaUri';

/** The poster answers 404 until the server's worker has extracted it. */
const RETRY_COUNT = 4;

/** The URI of a synced video's poster, which is downloaded once and then readable offline. */
export function usePosterUri(
  entry: Pick<MediaEntry, 'kind' | 'mediaId'> | undefined,
): string | undefined {
  const { api, mediaFiles } = useAccount();
  const mediaId = entry?.kind === 'video' ? entry.mediaId : undefined;
  const name = `${mediaId}.jpg`;
  const storedUri = useStore(mediaFiles.posters, (state) => state.filesByName[name]?.uri);
  const isSynced = useLocalClipUri(mediaId) === undefined;

  useQuery({
    queryKey: ['media', mediaId, 'poster'],
    async queryFn() {
      const content = await downloadBytes(`/media/${mediaId}/poster`, 'image/jpeg', api);
      return mediaFiles.posters.getState().writeFile(name, content);
    },
    enabled: mediaId !== undefined && isSynced && storedUri === undefined,
    retry: RETRY_COUNT,
  });
  return storedUri;
}
