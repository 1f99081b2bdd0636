import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { downloadBytes } from '../../api/downloadBytes';
import { useIsOnline } from '../../lib/useIsOnline';
import { type Account, useAccount } from '../account';

/** Includes the skill, the view and the content hash of `url`, and omits the server's address. */
export function getModelVideoName(url: string): string {
  return `${url.split('/').slice(-2).join('-').replace(/\W/g, '-')}.mp4`;
}

/** Has no effect if the video is stored already. */
export async function storeModelVideo({ api, mediaFiles }: Account, url: string): Promise<void> {
  const name = getModelVideoName(url);
  const { filesByName, writeFile } = mediaFiles.modelVideos.getState();
  if (!filesByName[name]) await writeFile(name, await downloadBytes(url, 'video/mp4', api));
}

/** The stored copy of the model video at `url`. Without one, returns `url` and stores a copy. */
export function useModelVideoUri(url: string): string {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { modelVideos } = account.mediaFiles;
  const name = getModelVideoName(url);
  const storedUri = useStore(modelVideos, (state) => state.filesByName[name]?.uri);
  // A change of source restarts the player, so a new copy replaces the stream only offline.
  const [source, setSource] = useState({ url, uri: storedUri ?? url });
  const shouldReplaceStream = !isOnline && storedUri !== undefined && source.uri !== storedUri;
  if (source.url !== url || shouldReplaceStream) setSource({ url, uri: storedUri ?? url });

  useEffect(() => {
    // After a failure the video still streams, and the next viewing tries again.
    if (isOnline) storeModelVideo(account, url).catch(() => undefined);
  }, [account, url, isOnline]);

  return storedUri && source.url === url ? source.uri : url;
}
