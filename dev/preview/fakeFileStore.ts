/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
import type { FileStore, StoredFile } from '@kotsu/mobile/src/device/FileStore';

const openCache = (): Promise<Cache> => caches.open('kotsu-files');

function describeFile(path: string, blob: Blob): StoredFile {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${path}`);
  if (!response) throw new Error(`File ${path} does not exist`);
  return response.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<StoredFile> {
  await (await openCache()).put(`/${path}`, new Response(blob));
  return describeFile(path, blob);
}

export const fakeFileStore: FileStore = {
  async listFiles(directoryPath) {
    const paths = (await (await openCache()).keys())
      .map((request) => new URL(request.url).pathname.slice(1))
      .filter((path) => path.startsWith(`${directoryPath}/`));
    return Promise.all(paths.map(async (path) => describeFile(path, await readBlob(path))));
  },
  importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  writeFile: (path, content) => writeBlob(path, new Blob([content])),
  readChunk: async (path, offset, length) =>
    (await readBlob(path)).slice(offset, offset + length).arrayBuffer(),
  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
