import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from './FileStore';

function describeFile(file: File): StoredFile {
  return { name: file.name, uri: file.uri, sizeBytes: file.size };
}

async function moveToDocuments(source: File, path: string): Promise<StoredFile> {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
  return describeFile(destination);
}

export const expoFileStore: FileStore = {
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map(describeFile);
  },

  importFile: async (sourceUri, path) => moveToDocuments(new File(sourceUri), path),

  async writeFile(path, content) {
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.create();
    temporaryFile.write(new Uint8Array(content));
    return moveToDocuments(temporaryFile, path);
  },

  async readChunk(path, offset, length) {
    // `File.slice` would read the whole file into memory.
    const handle = new File(Paths.document, path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      // The copy guarantees that the buffer holds these bytes and no others.
      return handle.readBytes(length).slice().buffer;
    } finally {
      handle.close();
    }
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
