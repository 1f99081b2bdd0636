/** A client of the tus 1.0 core protocol over `ApiClient`, which refreshes the access token. */
import type { AxiosResponse } from 'axios';

import { addHeaders, type ApiClient } from './sendRequest';

const CHUNK_SIZE_BYTES = 256 * 1024;

interface TusUpload {
  url: string;
  sizeBytes: number;
  readChunk: (offset: number, length: number) => Promise<ArrayBuffer>;
  /** Receives each offset that the server confirms. Throwing cancels the upload. */
  onProgress: (offset: number) => Promise<void>;
}

function parseOffset(response: AxiosResponse, minOffset: number): number {
  const offset = Number(response.headers['upload-offset']);
  if (!Number.isInteger(offset) || offset < minOffset) {
    throw new Error(`Upload-Offset is ${offset}, expected at least ${minOffset}`);
  }
  return offset;
}

/** Sends the bytes that the server does not have yet. */
export async function resumeUpload(upload: TusUpload, api: ApiClient): Promise<void> {
  const { url, sizeBytes, readChunk, onProgress } = upload;
  const tusApi = addHeaders(api, { 'Tus-Resumable': '1.0.0' });
  let offset = parseOffset(await tusApi({ url, method: 'HEAD' }), 0);
  await onProgress(offset);
  while (offset < sizeBytes) {
    const response = await tusApi({
      url,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': offset },
      data: await readChunk(offset, Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset)),
    });
    offset = parseOffset(response, offset + 1);
    await onProgress(offset);
  }
}
