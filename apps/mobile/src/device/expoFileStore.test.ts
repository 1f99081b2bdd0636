import { File, Paths } from 'expo-file-system';

import { expoFileStore } from './expoFileStore';

const CONTENT = Uint8Array.of(1, 2, 3, 4, 5);

it('moves a recording from the cache to the document directory', async () => {
  new File(Paths.cache, 'recording.mov').write(CONTENT);

  await expoFileStore.importFile(`${Paths.cache.uri}recording.mov`, 'hana/clips/a.mov');

  expect(new File(Paths.cache, 'recording.mov').exists).toBe(false);
  expect(await expoFileStore.listFiles('hana/clips')).toEqual([
    { name: 'a.mov', uri: `${Paths.document.uri}hana/clips/a.mov`, sizeBytes: 5 },
  ]);
});

it('reads a chunk into a buffer of exactly its length', async () => {
  await expoFileStore.writeFile('chunks/a.mov', CONTENT.buffer);

  const chunk = await expoFileStore.readChunk('chunks/a.mov', 1, 3);

  expect([...new Uint8Array(chunk)]).toEqual([2, 3, 4]);
});

it('lists no files for a missing directory', async () => {
  expect(await expoFileStore.listFiles('missing')).toEqual([]);
});

it('deletes a file idempotently', async () => {
  await expoFileStore.writeFile('posters/a.jpg', CONTENT.buffer);

  await expoFileStore.deleteFile('posters/a.jpg');
  await expoFileStore.deleteFile('posters/a.jpg');

  expect(await expoFileStore.listFiles('posters')).toEqual([]);
});
