import { Platform } from 'react-native';

import { DOCUMENT_PATH, mockPhone, putMockFile } from './mockPhone.js';

export function getLinkingURL() {
  return mockPhone.linkingUrl;
}

export function clearInitialURL() {
  mockPhone.linkingUrl = null;
}

export function addEventListener(_eventName, listener) {
  mockPhone.urlListeners.add(listener);
  return { remove: () => mockPhone.urlListeners.delete(listener) };
}

/** Not part of the library: the system opens `url` with the app. */
export function deliverUrl(url) {
  mockPhone.linkingUrl = url;
  mockPhone.urlListeners.forEach((listener) => listener({ url }));
}

/** Not part of the library: another app opens a file with this one. */
export function deliverFile({ name, bytes }) {
  if (Platform.OS === 'ios') {
    deliverUrl(putMockFile(`${DOCUMENT_PATH}/Inbox/${name}`, bytes));
    return;
  }
  const url = `content://media/external/downloads/${mockPhone.providedContent.size}`;
  mockPhone.providedContent.set(url, bytes);
  // As plugins/withIncomingFiles.cjs makes the main activity do.
  deliverUrl(`${url}#displayName=${encodeURIComponent(name)}`);
}
