import type { ApiClient } from './sendRequest';

/** For small files only: the whole body is held in memory. */
export async function downloadBytes(
  url: string,
  expectedContentType: string,
  api: ApiClient,
): Promise<ArrayBuffer> {
  const { data, headers } = await api<ArrayBuffer>({ url, responseType: 'arraybuffer' });
  // A captive portal answers 200 too, and its page must not be stored.
  if (headers['content-type'] !== expectedContentType) {
    throw new Error(`${url} is ${headers['content-type']}, not ${expectedContentType}`);
  }
  return data;
}
