import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { installWebPage } from '../../drivers/installWebPage.js';
import { CancellationError, throwIfCancelled } from '../../formats/taskControl.js';
import { createRendererConnection } from './rendererConnection.js';

const PAGE_DIRECTORY = 'pdf-page';

/**
 * @typedef {object} PdfRenderer
 * @property {import('react').ComponentType} Host Holds the WebView while a session is open.
 * @property {<T>(task: (session: RendererSession) => Promise<T>) => Promise<T>} withSession
 *
 * @typedef {ReturnType<typeof createRendererConnection> & { cancelOn(signal?: AbortSignal): void }} RendererSession
 *   `cancelOn` ends the session when `signal` aborts, the only way to stop pdf.js in mid-parse.
 */

/** @returns {PdfRenderer} */
export function createPdfRenderer({ fileStore, WebViewHost }) {
  const store = createStore(() => ({ pages: [] }));
  let nextKey = 1;

  async function withSession(task) {
    const webPage = (await import('./generated/pdfPage.json')).default;
    const uri = await installWebPage(fileStore, PAGE_DIRECTORY, webPage);
    const connection = createRendererConnection();
    const page = { key: nextKey++, props: { uri, ...connection.webViewProps } };
    const cancel = () => connection.close(new CancellationError());

    function cancelOn(signal) {
      throwIfCancelled(signal);
      signal?.addEventListener('abort', cancel);
    }

    store.setState(({ pages }) => ({ pages: [...pages, page] }));
    try {
      return await task({ ...connection, cancelOn });
    } finally {
      cancel();
      store.setState(({ pages }) => ({ pages: pages.filter((other) => other !== page) }));
    }
  }

  function Host() {
    return useStore(store).pages.map(({ key, props }) => (
      <View key={key} aria-hidden style={styles.hidden}>
        <WebViewHost accessibilityLabel="PDF renderer" {...props} />
      </View>
    ));
  }

  return { Host, withSession };
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
