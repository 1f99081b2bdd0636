/** The paths below are a stored format: changing one needs a migration. */
import type { FileStore } from '../../device/FileStore';

import { type FileDirectory, loadFileDirectory } from './fileDirectory';

export interface MediaFiles {
  /** The recordings of the account's drafts and unsent records. */
  clips: FileDirectory;
  /** Cached posters, deleted at sign-out. */
  posters: FileDirectory;
  /** Shared by every account on the device. */
  modelVideos: FileDirectory;
}

export async function loadMediaFiles(files: FileStore, userId: string): Promise<MediaFiles> {
  const [clips, posters, modelVideos] = await Promise.all([
    loadFileDirectory(files, `accounts/${userId}/clips`),
    loadFileDirectory(files, `accounts/${userId}/posters`),
    loadFileDirectory(files, 'model-videos'),
  ]);
  return { clips, posters, modelVideos };
}
