import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getFailureCode } from '../../api/errors';
import { buildSaveOperation } from '../../features/editor/saveOperation';
import { buildClipName } from '../../state/media/clipFiles';
import { createSessionStore } from '../../state/session';
import { createFakeDevice } from '../fakeDevice';

/** Calls the app's stores as its screens do, on one device that several learners share. */
export function createAppDriver({ apiUrl, clubCode, password, videoPath }, network) {
  const device = createFakeDevice();
  const video = Uint8Array.from(readFileSync(videoPath)).buffer;
  let store = createSessionStore(apiUrl, device);

  const getAccount = () => store.getState().session.account;
  const getQueue = () => getAccount().syncQueue.getState();

  async function deliverAllRequests() {
    while (await network.deliverRequest());
  }

  async function signIn(loginId) {
    try {
      await network.deliverUntilSettled(store.getState().signIn({ clubCode, loginId, password }));
    } catch (error) {
      if (getFailureCode(error) !== 'network_error') throw error;
      await signIn(loginId);
    }
  }

  return {
    deliverAllRequests,
    getQueue,
    listFilePaths: () => [...device.files.contentsByPath.keys()],
    callApi: (sendRequest) => network.deliverUntilSettled(sendRequest(getAccount().api)),

    async switchAccount(loginId) {
      await store.getState().signOut();
      await deliverAllRequests();
      await signIn(loginId);
    },

    async restartApp() {
      store.getState().closeAccount();
      await deliverAllRequests();
      store = createSessionStore(apiUrl, device);
      await store.getState().restoreSession();
    },

    async recordVideo() {
      const mediaId = randomUUID();
      const { writeFile } = getAccount().mediaFiles.clips.getState();
      const { sizeBytes } = await writeFile(buildClipName(mediaId, videoPath), video);
      return { kind: 'video', mediaId, durationSec: 2, localFile: { sizeBytes } };
    },

    saveDraft(draft) {
      const { queryClient, clock } = getAccount();
      const profile = queryClient.getQueryData(['profile']);
      const operation = buildSaveOperation(draft, profile, clock.getCurrentTime());
      return getQueue().enqueueOperation(draft.recordId, operation);
    },

    deleteRecord: (id) => getQueue().enqueueOperation(id, { type: 'deleteRecord' }),
  };
}
