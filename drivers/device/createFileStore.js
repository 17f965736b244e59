import { Directory, File, FileMode, Paths } from 'expo-file-system';
// The current API lists and deletes only synchronously, which would block the JavaScript thread
// for the thousands of files in the tile cache.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { createCheckpoint } from '../../formats/taskControl.js';
import { joinFileUri } from '../joinFileUri.js';

const DIRECTORY_INFO = { isDirectory: true, size: 0, modifiedAtMs: 0 };

function prepareDestination(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function getFileInfo(uri) {
  const file = new File(uri);
  if (!file.exists) return null;
  const { size, modificationTime } = file.info();
  return { size, modifiedAtMs: modificationTime };
}

async function listDirectory(uri) {
  if (!new Directory(uri).exists) return [];
  const awaitCheckpoint = createCheckpoint();
  const entries = [];
  for (const name of await readDirectoryAsync(uri)) {
    await awaitCheckpoint();
    const entryUri = joinFileUri(uri, name);
    const info = await getFileInfo(entryUri);
    // An entry that is neither was deleted during the listing.
    if (info) entries.push({ name, isDirectory: false, ...info });
    else if (new Directory(entryUri).exists) entries.push({ name, ...DIRECTORY_INFO });
  }
  return entries;
}

async function openReader(uri) {
  // The default mode is read-write, which creates a missing file on Android.
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(uri) {
  const file = prepareDestination(uri);
  // iOS opens only an existing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

// Android's File.write() ignores a short write, as on a nearly full disk. A handle does not.
async function writeFile(uri, content) {
  const writer = await openWriter(uri);
  try {
    await writer.write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    await writer.close();
  }
}

async function moveFile(sourceUri, destinationUri) {
  const source = new File(sourceUri);
  // `overwrite` deletes the destination before the source is opened.
  if (!source.exists) throw new Error(`No file exists at ${sourceUri}.`);
  await source.move(prepareDestination(destinationUri), { overwrite: true });
}

/** @returns {import('../driverTypes.js').FileStore} */
export function createFileStore() {
  const documentUri = Paths.document.uri;
  const cacheUri = Paths.cache.uri;
  return {
    getDocumentUri: (relativePath) => joinFileUri(documentUri, relativePath),
    getCacheUri: (relativePath) => joinFileUri(cacheUri, relativePath),
    getFileInfo,
    listDirectory,
    readBytes: async (uri) => new File(uri).bytes(),
    readText: async (uri) => new File(uri).text(),
    writeFile,
    openReader,
    openWriter,
    moveFile,
    remove: (uri) => deleteAsync(uri, { idempotent: true }),
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
