import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoDocumentServices } from './expoDocumentServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'http://localhost/report',
  headers: { Authorization: 'Bearer access-1' },
  fileName: 'report.csv',
  mimeType: 'text/csv',
};

it('reads a picked file under its original name', async () => {
  const cachedCopy = new File(Paths.cache, 'random-name');
  cachedCopy.create();
  cachedCopy.write('ID,Name');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'roster.csv', uri: cachedCopy.uri }] });

  const file = await expoDocumentServices.pickFile();

  expect(file).toMatchObject({ name: 'roster.csv', sizeBytes: 7 });
  expect(atob(await file.readBase64())).toBe('ID,Name');
});

it('returns no file when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentServices.pickFile()).toBeUndefined();
});

it('downloads with the given headers and shares the file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await expoDocumentServices.shareDownload(DOWNLOAD);

  expect(download.mock.calls[0][2]).toEqual({ headers: DOWNLOAD.headers });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/shared\/report\.csv$/), {
    mimeType: 'text/csv',
  });
});

it('deletes the previously shared file', async () => {
  await expoDocumentServices.shareDownload(DOWNLOAD);

  await expoDocumentServices.shareDownload({ ...DOWNLOAD, fileName: 'other.csv' });

  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(false);
});

it('deletes a shared file with the cached files', async () => {
  await expoDocumentServices.shareDownload(DOWNLOAD);

  await expoDocumentServices.deleteCachedFiles();

  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(false);
});

it("deletes the picker's copy with the cached files", async () => {
  const cachedCopy = new File(Paths.cache, 'DocumentPicker', 'roster.csv');
  cachedCopy.create({ intermediates: true });

  await expoDocumentServices.deleteCachedFiles();

  expect(cachedCopy.exists).toBe(false);
});

it('treats a closed print dialog as no error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(expoDocumentServices.printHtml('<p>Card</p>')).resolves.toBeUndefined();
});

it('reports a failed print job', async () => {
  printAsync.mockRejectedValue(new Error('Printing failed'));

  await expect(expoDocumentServices.printHtml('<p>Card</p>')).rejects.toThrow('Printing failed');
});
