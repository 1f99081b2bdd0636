import { createStore, type StoreApi } from 'zustand';

import type { FileStore, StoredFile } from '../../device/FileStore';
import { omitKey } from '../../lib/collections';
import { StorageWriteError } from '../../lib/jsonStorage';

interface FileDirectoryState {
  filesByName: Record<string, StoredFile>;
  importFile: (name: string, sourceUri: string) => Promise<StoredFile>;
  writeFile: (name: string, content: ArrayBuffer) => Promise<StoredFile>;
  readChunk: (name: string, offset: number, length: number) => Promise<ArrayBuffer>;
  deleteFiles: (shouldDelete: (name: string) => boolean) => Promise<void>;
}

/** One directory with an observable index, so that a render can look a file up without I/O. */
export type FileDirectory = StoreApi<FileDirectoryState>;

export async function loadFileDirectory(files: FileStore, path: string): Promise<FileDirectory> {
  const storedFiles = await files.listFiles(path);

  return createStore<FileDirectoryState>((set, get) => {
    async function addFile(write: Promise<StoredFile>): Promise<StoredFile> {
      const file = await write.catch((cause: unknown) => {
        throw new StorageWriteError(`Cannot write a file in ${path}`, { cause });
      });
      set({ filesByName: { ...get().filesByName, [file.name]: file } });
      return file;
    }

    async function deleteFile(name: string): Promise<void> {
      set({ filesByName: omitKey(get().filesByName, name) });
      await files.deleteFile(`${path}/${name}`);
    }

    return {
      filesByName: Object.fromEntries(storedFiles.map((file) => [file.name, file])),
      importFile: (name, sourceUri) => addFile(files.importFile(sourceUri, `${path}/${name}`)),
      writeFile: (name, content) => addFile(files.writeFile(`${path}/${name}`, content)),
      readChunk: (name, offset, length) => files.readChunk(`${path}/${name}`, offset, length),
      async deleteFiles(shouldDelete) {
        await Promise.all(Object.keys(get().filesByName).filter(shouldDelete).map(deleteFile));
      },
    };
  });
}
