import { createDeviceState } from '../../../dev/fakes/createDeviceState.js';

export const DOCUMENT_PATH = '/app/documents';
export const CACHE_PATH = '/app/cache';

/** The state under the mocks of the native libraries. */
export const mockPhone = {};

export function resetMockPhone() {
  Object.assign(mockPhone, {
    deviceState: createDeviceState(),
    storedValues: new Map(),
    directoryPaths: new Set(['/app', DOCUMENT_PATH, CACHE_PATH]),
    /** Path to `{ bytes, modifiedAtMs }`. */
    files: new Map(),
    /** Content URI to bytes. */
    providedContent: new Map(),
    linkingUrl: null,
    urlListeners: new Set(),
    resizeSteps: [],
    /** Fields that replace those of the next native event, to give a system's edge values. */
    nativeOverrides: {},
  });
}

export function getPhoneState() {
  return mockPhone.deviceState.getState();
}

export function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createMockDirectory(path) {
  if (mockPhone.directoryPaths.has(path)) return;
  createMockDirectory(getParentPath(path));
  mockPhone.directoryPaths.add(path);
}

/** Writes a file as native code does, and returns its URI. */
export function putMockFile(path, bytes) {
  createMockDirectory(getParentPath(path));
  mockPhone.files.set(path, { bytes, modifiedAtMs: Date.now() });
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Android passes each URI to java.net.URI.create(), which rejects these characters. */
export function convertUriToPath(uri) {
  if (/[ [\]|^{}]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));
}
