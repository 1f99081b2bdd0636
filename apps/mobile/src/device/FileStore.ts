export interface StoredFile {
  name: string;
  /** Valid until the app restarts, because iOS can move the document directory. */
  uri: string;
  sizeBytes: number;
}

/** Files that survive a restart. Every path is relative to the document directory. */
export interface FileStore {
  /** Returns no files for a directory that does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  /** Moves a recording out of the cache, which the system may clear at any time. */
  importFile(sourceUri: string, path: string): Promise<StoredFile>;
  /** The file appears at `path` only once it is complete. */
  writeFile(path: string, content: ArrayBuffer): Promise<StoredFile>;
  readChunk(path: string, offset: number, length: number): Promise<ArrayBuffer>;
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
