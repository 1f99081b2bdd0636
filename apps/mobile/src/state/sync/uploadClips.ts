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

/** Names the clip whose upload failed with `cause`. */
export class ClipUploadError extends Error {
  readonly mediaId: string;

  constructor(mediaId: string, cause: unknown) {
    super(`The upload of media ${mediaId} failed`, { cause });
    this.mediaId = mediaId;
  }
}

async function uploadClip(
  { mediaId, kind, durationSec, localFile: { sizeBytes } }: LocalClip,
  { api, clipFiles }: UploadContext,
  onProgress: (offset: number) => Promise<void>,
): Promise<void> {
  function readChunk(offset: number, length: number): Promise<ArrayBuffer> {
    const file = findClipFile(clipFiles.getState().filesByName, mediaId);
    if (!file) throw new MissingClipError(`Media ${mediaId} has no local file`);
    return clipFiles.getState().readChunk(file.name, offset, length);
  }

  const { uploadUrl } = await createMedia({ id: mediaId, kind, sizeBytes, durationSec }, api);
  await resumeUpload({ url: uploadUrl, sizeBytes, readChunk, onProgress }, api);
}

/** Uploads `clips` one at a time. The server holds all upload state, so this can be repeated. */
export async function uploadClips(clips: LocalClip[], context: UploadContext): Promise<void> {
  const totalBytes = sumSizes(clips.map((clip) => clip.localFile));
  let completedBytes = 0;
  for (const clip of clips) {
    try {
      await uploadClip(clip, context, (offset) =>
        context.reportProgress((completedBytes + offset) / totalBytes),
      );
    } catch (cause) {
      throw new ClipUploadError(clip.mediaId, cause);
    }
    completedBytes += clip.localFile.sizeBytes;
  }
}
