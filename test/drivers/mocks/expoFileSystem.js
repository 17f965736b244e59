// Where the Kotlin and Swift sources of expo-file-system differ, this follows the stricter one.

import { requireFreeSpace } from '../../../dev/fakes/requireFreeSpace.js';
import {
  CACHE_PATH,
  convertUriToPath,
  createMockDirectory,
  DOCUMENT_PATH,
  getParentPath,
  getPhoneState,
  mockPhone,
  putMockFile,
} from './mockPhone.js';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

function getFile(path) {
  if (!mockPhone.files.has(path)) throw new Error(`ENOENT: ${path}`);
  return mockPhone.files.get(path);
}

function putFileInExistingDirectory(path, bytes) {
  if (!mockPhone.directoryPaths.has(getParentPath(path))) {
    throw new Error(`The parent directory of ${path} does not exist.`);
  }
  putMockFile(path, bytes);
}

function createHandle(path, mode) {
  const file = getFile(path);
  let isOpen = true;
  function requireMode(expectedMode) {
    if (!isOpen) throw new Error(`The handle of ${path} is closed.`);
    if (mode !== expectedMode) throw new Error(`The handle has mode ${mode}, not ${expectedMode}.`);
  }
  return {
    offset: 0,
    size: file.bytes.length,
    readBytes(length) {
      requireMode(FileMode.ReadOnly);
      const bytes = file.bytes.slice(this.offset, this.offset + length);
      this.offset += bytes.length;
      return bytes;
    },
    // Opening for writing does not truncate.
    writeBytes(bytes) {
      requireMode(FileMode.WriteOnly);
      requireFreeSpace(mockPhone.deviceState, bytes.length);
      const content = new Uint8Array(Math.max(file.bytes.length, this.offset + bytes.length));
      content.set(file.bytes);
      content.set(bytes, this.offset);
      file.bytes = content;
      this.offset += bytes.length;
    },
    close() {
      isOpen = false;
    },
  };
}

export class Directory {
  constructor(uri) {
    this.path = convertUriToPath(uri);
    this.uri = `${uri.replace(/\/$/, '')}/`;
  }

  get exists() {
    return mockPhone.directoryPaths.has(this.path);
  }

  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists.`);
    if (!intermediates && !mockPhone.directoryPaths.has(getParentPath(this.path))) {
      throw new Error(`${this.path} could not be created.`);
    }
    createMockDirectory(this.path);
  }
}

export class File {
  constructor(uri) {
    this.path = convertUriToPath(uri);
    this.parentDirectory = new Directory(getParentPath(uri));
  }

  get exists() {
    return mockPhone.files.has(this.path);
  }

  info() {
    const { bytes, modifiedAtMs } = getFile(this.path);
    return { exists: true, size: bytes.length, modificationTime: modifiedAtMs };
  }

  create({ overwrite }) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists.`);
    putFileInExistingDirectory(this.path, new Uint8Array());
  }

  open(mode) {
    return createHandle(this.path, mode);
  }

  async bytes() {
    return getFile(this.path).bytes.slice();
  }

  async text() {
    return new TextDecoder().decode(getFile(this.path).bytes);
  }

  async move(destination, { overwrite }) {
    if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists.`);
    mockPhone.files.delete(destination.path);
    putFileInExistingDirectory(destination.path, getFile(this.path).bytes);
    mockPhone.files.delete(this.path);
  }
}

export const Paths = {
  document: new Directory(`file://${DOCUMENT_PATH}`),
  cache: new Directory(`file://${CACHE_PATH}`),
  get availableDiskSpace() {
    return getPhoneState().freeByteCount;
  },
};

function listAllPaths() {
  return [...mockPhone.directoryPaths, ...mockPhone.files.keys()];
}

/** The exports of expo-file-system/legacy. */
export const legacyModule = {
  async readDirectoryAsync(uri) {
    const { exists, path } = new Directory(uri);
    if (!exists) throw new Error(`Directory ${uri} could not be read.`);
    return listAllPaths()
      .filter((entryPath) => getParentPath(entryPath) === path)
      .map((entryPath) => entryPath.slice(path.length + 1));
  },
  async deleteAsync(uri, { idempotent }) {
    const prefix = `${convertUriToPath(uri)}/`;
    const paths = listAllPaths().filter((path) => `${path}/`.startsWith(prefix));
    if (paths.length === 0 && !idempotent) throw new Error(`ENOENT: ${uri}`);
    for (const path of paths) {
      mockPhone.files.delete(path);
      mockPhone.directoryPaths.delete(path);
    }
  },
  async copyAsync({ from, to }) {
    const bytes = mockPhone.providedContent.get(from) ?? getFile(convertUriToPath(from)).bytes;
    putFileInExistingDirectory(convertUriToPath(to), bytes);
  },
};
