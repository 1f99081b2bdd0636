/** Every recording of the fake camera and microphone. It spans three upload chunks. */
export const RECORDING_BYTES = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);

/** Keeps files in `contentsByPath`. A test may change `documentUri` and `freeBytes`. */
export function createFakeFileStore() {
  const contentsByPath = new Map();

  function describeFile(path) {
    const sizeBytes = contentsByPath.get(path).byteLength;
    return { name: path.split('/').pop(), uri: `${store.documentUri}/${path}`, sizeBytes };
  }

  const store = {
    contentsByPath,
    documentUri: 'file:///documents',
    freeBytes: 1e9,
    listFiles: async (directoryPath) =>
      [...contentsByPath.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map(describeFile),
    importFile: (_sourceUri, path) => store.writeFile(path, RECORDING_BYTES.buffer),
    async writeFile(path, content) {
      contentsByPath.set(path, content);
      return describeFile(path);
    },
    readChunk: async (path, offset, length) =>
      contentsByPath.get(path).slice(offset, offset + length),
    deleteFile: async (path) => void contentsByPath.delete(path),
    getFreeBytes: async () => store.freeBytes,
  };
  return store;
}
