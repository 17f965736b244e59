import { joinFileUri } from '../../drivers/joinFileUri.js';
import { concatenateBytes } from '../../formats/concatenateBytes.js';
import { requireFreeSpace } from './requireFreeSpace.js';

function getChildPrefix(directoryUri) {
  return directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
}

/**
 * Both tables are keyed by URI. A directory exists only while it contains a file.
 * @returns {import('../../drivers/driverTypes.js').FileStore}
 */
export function createFakeFileStore({ deviceState, rootUri, infoTable, contentTable }) {
  async function loadContent(uri) {
    const bytes = await contentTable.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}.`);
    return bytes;
  }

  async function storeContent(uri, bytes) {
    await Promise.all([
      contentTable.put(uri, bytes),
      infoTable.put(uri, { size: bytes.length, modifiedAtMs: Date.now() }),
    ]);
  }

  async function writeFile(uri, content) {
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
    requireFreeSpace(deviceState, bytes.length);
    await storeContent(uri, bytes);
  }

  async function remove(uri) {
    const uris = [uri, ...(await infoTable.listKeys(getChildPrefix(uri)))];
    await Promise.all([infoTable.remove(uris), contentTable.remove(uris)]);
  }

  async function listDirectory(uri) {
    const prefix = getChildPrefix(uri);
    const fileUris = await infoTable.listKeys(prefix);
    const segments = new Set(fileUris.map((key) => key.slice(prefix.length).split('/')[0]));
    return Promise.all(
      [...segments].map(async (segment) => {
        const info = await infoTable.get(prefix + segment);
        const name = decodeURIComponent(segment);
        return { name, isDirectory: !info, size: 0, modifiedAtMs: 0, ...info };
      }),
    );
  }

  async function openReader(uri) {
    let bytes = await loadContent(uri);
    return {
      size: bytes.length,
      async read(offset, length) {
        if (!bytes) throw new Error(`The reader of ${uri} is closed.`);
        return bytes.slice(offset, offset + length);
      },
      async close() {
        bytes = null;
      },
    };
  }

  async function openWriter(uri) {
    const chunks = [];
    let byteCount = 0;
    await storeContent(uri, new Uint8Array());
    return {
      async write(bytes) {
        byteCount += bytes.length;
        requireFreeSpace(deviceState, byteCount);
        chunks.push(new Uint8Array(bytes));
      },
      close: () => storeContent(uri, concatenateBytes(chunks)),
    };
  }

  return {
    getDocumentUri: (relativePath) => joinFileUri(`${rootUri}/documents`, relativePath),
    getCacheUri: (relativePath) => joinFileUri(`${rootUri}/cache`, relativePath),
    getFileInfo: async (uri) => (await infoTable.get(uri)) ?? null,
    listDirectory,
    readBytes: async (uri) => (await loadContent(uri)).slice(),
    readText: async (uri) => new TextDecoder().decode(await loadContent(uri)),
    writeFile,
    openReader,
    openWriter,
    async moveFile(sourceUri, destinationUri) {
      await storeContent(destinationUri, await loadContent(sourceUri));
      await remove(sourceUri);
    },
    remove,
    getFreeByteCount: async () => deviceState.getState().freeByteCount,
  };
}
