import { useIsMutating, useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useStore } from 'zustand';

import type { Apparatus, SkillResponse } from '../../api/generated/endpoints.schemas';
import { sumSizes } from '../../lib/mediaFormat';
import { type Account, useAccount } from '../../state/account';
import { getModelVideoName, storeModelVideo } from '../../state/media/modelVideos';
import { useSkills } from '../../state/skills';

interface ApparatusDownloadState {
  storedCount: number;
  totalCount: number;
  missingBytes: number;
  isDownloading: boolean;
  error: Error | null;
  startDownload: () => void;
}

/** Deletes the stored videos that the curriculum has replaced. */
function deleteOutdatedVideos(account: Account, curriculum: SkillResponse[]): Promise<void> {
  const videos = curriculum.flatMap((skill) => skill.clip.videos);
  const currentNames = new Set(videos.map((video) => getModelVideoName(video.url)));
  return account.mediaFiles.modelVideos.getState().deleteFiles((name) => !currentNames.has(name));
}

async function storeSkillMedia(account: Account, { clip }: SkillResponse): Promise<void> {
  await Promise.all([
    ...clip.videos.map((video) => storeModelVideo(account, video.url)),
    Image.prefetch([clip.posterUrl, clip.sequenceUrl], 'disk'),
  ]);
}

/** The download continues after the screen is left, and a repeat fetches only what is missing. */
export function useApparatusDownload(apparatus: Apparatus): ApparatusDownloadState {
  const account = useAccount();
  const { data: curriculum = [] } = useSkills();
  const { filesByName } = useStore(account.mediaFiles.modelVideos);
  const skills = curriculum.filter((skill) => skill.apparatus === apparatus);
  const videos = skills.flatMap((skill) => skill.clip.videos);
  const missingVideos = videos.filter((video) => !filesByName[getModelVideoName(video.url)]);

  const mutationKey = ['downloadApparatus', apparatus];
  const { mutate, error } = useMutation({
    mutationKey,
    async mutationFn() {
      await deleteOutdatedVideos(account, curriculum);
      for (const skill of skills) await storeSkillMedia(account, skill);
    },
  });

  return {
    storedCount: videos.length - missingVideos.length,
    totalCount: videos.length,
    missingBytes: sumSizes(missingVideos),
    isDownloading: useIsMutating({ mutationKey }) > 0,
    error,
    startDownload: mutate,
  };
}
