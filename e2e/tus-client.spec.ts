import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Upload, type UploadOptions } from 'tus-js-client';

import { createApiClient, getCredentials } from './support/club';
import { API_URL, ROOT_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';

const VIDEO = readFileSync(path.join(ROOT_DIRECTORY, 'dev/preview/public/samples/attempt.mp4'));

/** Resolves to the offsets that the server confirmed. Aborts after `maxChunkCount` chunks. */
function sendChunks(options: UploadOptions, maxChunkCount = Infinity): Promise<number[]> {
  const offsets: number[] = [];
  return new Promise((resolve, reject) => {
    const upload = new Upload(VIDEO, {
      ...options,
      chunkSize: 100_000,
      retryDelays: null,
      onChunkComplete(_chunkSize, offset) {
        offsets.push(offset);
        if (offsets.length === maxChunkCount) void upload.abort().then(() => resolve(offsets));
      },
      onSuccess: () => resolve(offsets),
      onError: reject,
    });
    upload.start();
  });
}

test('tus-js-client resumes an interrupted upload', async ({ club }) => {
  const api = await createApiClient(club, 'learner');
  const login = await api.post('/auth/login', { data: getCredentials(club, 'learner') });
  const id = randomUUID();
  const target = await api.post('/media', {
    data: { id, kind: 'video', sizeBytes: VIDEO.length, durationSec: 3 },
  });
  const options = {
    uploadUrl: API_URL + (await target.json()).uploadUrl,
    headers: { Authorization: `Bearer ${(await login.json()).accessToken}` },
  };
  expect(await sendChunks(options, 1)).toEqual([100_000]);

  const resumedOffsets = await sendChunks(options);

  expect(resumedOffsets).toEqual([200_000, VIDEO.length]);
  expect((await api.get(`/media/${id}`)).headers()['content-type']).toBe('video/mp4');
});
