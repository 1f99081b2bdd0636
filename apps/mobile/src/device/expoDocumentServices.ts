import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentServices } from './DocumentServices';

const SHARE_DIRECTORY_NAME = 'shared';
/** expo-document-picker copies a picked file into this cache directory on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS takes the page margins from this option, and Android from the document's `@page` rule.
const MARGINS_POINTS = { top: 28, right: 28, bottom: 28, left: 28 };

/** iOS rejects when the print dialog is closed without printing. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const expoDocumentServices: DocumentServices = {
  async pickFile() {
    // No type filter: file providers report a CSV file under many different MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBase64: () => file.base64() };
  },

  async shareDownload({ url, headers, fileName, mimeType }) {
    // On Android the receiving app may read the file after `shareAsync` has resolved, so a
    // file is deleted by the next call instead of its own.
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
    await shareAsync(file.uri, { mimeType });
  },

  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async deleteCachedFiles() {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
