// File.copy() transfers as many bytes as a content provider's descriptor reports, which is none
// for a provider that streams through a pipe. copyAsync() reads to the end of the stream.
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

const FILE_URL_PATTERN = /^(content|file):/;
// iOS hands over a copy in a directory of this name, which the app has to delete.
const INBOX_URL_PATTERN = /^file:.*Inbox\/[^/]+$/;
// plugins/withIncomingFiles.cjs appends this and the provider's name for the file to a content URI.
const DISPLAY_NAME_SEPARATOR = '#displayName=';
const DEFAULT_FILE_NAME = 'Imported file';

/** A content URI ends in a path for some providers and in an opaque id for others. */
function readFileName(url) {
  const [path] = url.split(/[?#]/);
  const name = decodeURIComponent(path).split(/[/:]/).pop();
  return /\.\w+$/.test(name) ? name : DEFAULT_FILE_NAME;
}

/** @returns {import('../driverTypes.js').IncomingFiles} */
export function createIncomingFiles({ fileStore, system }) {
  async function storeFile(deliveredUrl) {
    const [url, displayName] = deliveredUrl.split(DISPLAY_NAME_SEPARATOR);
    const name = displayName ? decodeURIComponent(displayName) : readFileName(url);
    const uri = fileStore.getCacheUri(`incoming-${system.createUuid()}`);
    if (INBOX_URL_PATTERN.test(url)) await fileStore.moveFile(url, uri);
    else await copyAsync({ from: url, to: uri });
    return { uri, name };
  }

  return {
    subscribe(onFile, onError) {
      // expo-linking keeps the latest URL until it is cleared, so one that arrives before the
      // subscription is not lost. React Native's getInitialURL() loses it when Android restarts
      // the process, and repeats it on every call.
      function handleUrl({ url }) {
        if (!FILE_URL_PATTERN.test(url ?? '')) return;
        clearInitialURL();
        storeFile(url).then(onFile, onError);
      }
      const subscription = addEventListener('url', handleUrl);
      handleUrl({ url: getLinkingURL() });
      return () => subscription.remove();
    },
  };
}
