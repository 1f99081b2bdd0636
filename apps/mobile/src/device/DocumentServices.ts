export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Loads the whole file into memory, so check `sizeBytes` first. */
  readBase64(): Promise<string>;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** Exchanges documents with other apps through the system's dialogs. Cancelling is not an error. */
export interface DocumentServices {
  /** Resolves to undefined if the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Streams the response to disk, then opens the share sheet. */
  shareDownload(request: DownloadRequest): Promise<void>;
  printHtml(html: string): Promise<void>;
  /** Deletes the copies that `pickFile` and `shareDownload` leave on the device. */
  deleteCachedFiles(): Promise<void>;
}
