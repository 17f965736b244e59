import { createTileIndex } from './tileIndex.js';

const DIRECTORY_PATH = 'tiles';
const INDEX_FILE_NAME = 'index.json';
const INDEX_SAVE_DELAY_MS = 10_000;

/**
 * The cached tile files, limited to `maxByteCount` by deleting the least recently used.
 *
 * Listing thousands of files is slow on a phone, so sizes, expiry times and the order of use are
 * kept in an index file. A marker file exists while the directory is ahead of the saved index;
 * after a crash it causes one listing, which finds the files that the index lacks.
 */
export function createTileDirectory({ fileStore, maxByteCount }) {
  const getUri = (name) => fileStore.getDocumentUri(`${DIRECTORY_PATH}/${name}`);
  const directoryUri = fileStore.getDocumentUri(DIRECTORY_PATH);
  const indexUri = getUri(INDEX_FILE_NAME);
  const markerUri = getUri('unsaved.marker');

  const index = createTileIndex();
  let hasMarker = false;
  let saveTimeoutId = null;
  let loadPromise = null;
  let lastMutation = Promise.resolve();

  async function readIndex() {
    if (!(await fileStore.getFileInfo(indexUri))) return false;
    try {
      index.loadEntries(await fileStore.readText(indexUri));
      return true;
    } catch (error) {
      console.warn(`Rebuilding the unreadable tile index: ${error.message}`);
      return false;
    }
  }

  async function loadEntries() {
    hasMarker = Boolean(await fileStore.getFileInfo(markerUri));
    if ((await readIndex()) && !hasMarker) return;
    const files = await fileStore.listDirectory(directoryUri);
    index.reconcileEntries(files.filter((file) => file.name.endsWith('.tile')));
    if (files.length > 0) scheduleSave();
  }

  function waitForEntries() {
    loadPromise ??= loadEntries().catch((error) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  function enqueueMutation(mutate) {
    const mutation = lastMutation.then(waitForEntries).then(mutate);
    lastMutation = Promise.allSettled([mutation]).then(() => undefined);
    return mutation;
  }

  function scheduleSave() {
    saveTimeoutId ??= setTimeout(saveIndex, INDEX_SAVE_DELAY_MS);
  }

  async function saveIndex() {
    if (saveTimeoutId === null) return;
    clearTimeout(saveTimeoutId);
    saveTimeoutId = null;
    await enqueueMutation(async () => {
      await fileStore.writeFile(indexUri, index.serializeEntries());
      await fileStore.remove(markerUri);
      hasMarker = false;
    }).catch((error) => console.warn(`Could not save the tile index: ${error.message}`));
  }

  async function markUnsaved() {
    if (!hasMarker) await fileStore.writeFile(markerUri, '');
    hasMarker = true;
    scheduleSave();
  }

  async function deleteFile(name) {
    index.deleteEntry(name);
    await fileStore.remove(getUri(name));
  }

  return {
    saveIndex,

    /** Returns the tile, or null, and marks it as the most recently used. */
    async findTile(name) {
      await waitForEntries();
      const entry = index.getEntry(name);
      if (!entry) return null;
      index.appendEntry(name, entry);
      scheduleSave();
      return { uri: getUri(name), expiresAtMs: entry.expiresAtMs };
    },

    writeTile: (name, bytes, expiresAtMs) =>
      enqueueMutation(async () => {
        await markUnsaved();
        await fileStore.writeFile(getUri(name), bytes);
        index.appendEntry(name, { size: bytes.length, expiresAtMs });
        while (index.getByteCount() > maxByteCount) await deleteFile(index.getOldestName());
        return getUri(name);
      }),

    removeTile: (name) =>
      enqueueMutation(async () => {
        await deleteFile(name);
        scheduleSave();
      }),

    getByteCount: () => enqueueMutation(index.getByteCount),

    clear: () =>
      enqueueMutation(async () => {
        index.clearEntries();
        hasMarker = false;
        await fileStore.remove(directoryUri);
      }),
  };
}
