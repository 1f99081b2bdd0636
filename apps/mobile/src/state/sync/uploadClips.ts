import { MissingClipError } from '../../api/errors';
import { createMedia } from '../../api/generated/endpoints';
import type { ApiClient } from '../../api/sendRequest';
import { resumeUpload } from '../../api/tusUpload';
import { sumSizes } from '../../lib/mediaFormat';
import { findClipFile } from '../media/clipFiles';
import type { FileDirectory } from '../media/fileDirectory';
import type { LocalClip } from '../records/localEntry';

/** Receives the fraction of an item's bytes that the server has. Throwing cancels the item. */
export type ReportProgress = (fraction: number) => Promise<void>;

export interface UploadContext {
  api: ApiClient;
  clipFiles: FileDirectory;
  reportProgress: ReportProgress;
}

/** Uploads `clips` one at a time. The server holds all upload state, so this can be repeated. */
export async function uploadClips(clips: LocalClip[], context: UploadContext): Promise<void> {
  const { api, clipFiles, reportProgress } = context;
  const totalBytes = sumSizes(clips.map((clip) => clip.localFile));
  let completedBytes = 0;

  for (const { mediaId, kind, durationSec, localFile } of clips) {
    const { sizeBytes } = localFile;
    const { uploadUrl } = await createMedia({ id: mediaId, kind, sizeBytes, durationSec }, api);
    await resumeUpload(
      {
        url: uploadUrl,
        sizeBytes,
        readChunk(offset, length) {
          const file = findClipFile(clipFiles.getState().filesByName, mediaId);
          if (!file) throw new MissingClipError(`Media ${mediaId} has no local file`);
          return clipFiles.getState().readChunk(file.name, offset, length);
        },
        onProgress: (offset) => reportProgress((completedBytes + offset) / totalBytes),
      },
      api,
    );
    completedBytes += sizeBytes;
  }
}
