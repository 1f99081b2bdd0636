/** A clip's file name is its media id and the recorder's extension, which iOS needs to play it. */
import type { StoredFile } from '../../device/FileStore';
import type { DraftStore } from '../drafts';
import { listLocalClips } from '../records/localEntry';
import { listOperationClips } from '../sync/syncItem';
import type { SyncQueue } from '../sync/syncQueue';

import type { FileDirectory } from './fileDirectory';

export function buildClipName(mediaId: string, recordingUri: string): string {
  return mediaId + recordingUri.slice(recordingUri.lastIndexOf('.'));
}

function getMediaId(clipName: string): string {
  return clipName.slice(0, clipName.lastIndexOf('.'));
}

export function findClipFile(
  filesByName: Record<string, StoredFile>,
  mediaId: string | undefined,
): StoredFile | undefined {
  return Object.values(filesByName).find((file) => getMediaId(file.name) === mediaId);
}

/** Deletes each clip once no draft or unsent record uses it. Returns a function that stops. */
export function startClipCleanup(
  clips: FileDirectory,
  drafts: DraftStore,
  syncQueue: SyncQueue,
): () => void {
  const { deleteFiles } = clips.getState();

  function getUsedMediaIds(): Set<string> {
    const entries = [
      ...Object.values(drafts.getState().draftsByRecordId).flatMap(listLocalClips),
      ...Object.values(syncQueue.getState().itemsById).flatMap(listOperationClips),
    ];
    return new Set(entries.map((entry) => entry.mediaId));
  }

  let usedIds = getUsedMediaIds();
  void deleteFiles((name) => !usedIds.has(getMediaId(name)));

  function deleteReleasedClips(): void {
    // A clip that was never used is kept: it is a new recording about to enter its draft.
    const previousIds = usedIds;
    usedIds = getUsedMediaIds();
    void deleteFiles((name) => previousIds.has(getMediaId(name)) && !usedIds.has(getMediaId(name)));
  }

  const unsubscribeFunctions = [drafts, syncQueue].map((store) =>
    store.subscribe(deleteReleasedClips),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
