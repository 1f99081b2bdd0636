import type { DocumentServices, PickedFile } from '@kotsu/mobile/src/device/DocumentServices';

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Picks with a file input, shares as a browser download, and opens a printout in a new tab. */
export const fakeDocumentServices: DocumentServices = {
  pickFile: () =>
    new Promise<PickedFile | undefined>((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file && { name: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) },
        );
      };
      input.click();
    }),

  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },

  // A browser keeps no copies.
  deleteCachedFiles: async () => undefined,
};
