import fc from 'fast-check';

import { createByteSource } from '../../formats/byteSource.js';
import { createRendererConnection } from '../../overlays/pdf/rendererConnection.js';
import { createThumbnailLoader } from '../../overlays/pdf/thumbnailLoader.js';

/** Connects to a page that replies with `createResponse(method, params)`, or not at all without one. */
function connectPage(createResponse) {
  const connection = createRendererConnection();
  const { ref, onMessage } = connection.webViewProps;
  const requests = [];
  ref({
    postMessage(text) {
      const { id, method, params } = JSON.parse(text);
      requests.push({ method, params });
      if (createResponse) onMessage(JSON.stringify({ id, ...createResponse(method, params) }));
    },
  });
  return { connection, requests, reportReady: () => onMessage('{"isReady":true}') };
}

function connectReadyPage(createResponse) {
  const page = connectPage(createResponse);
  page.reportReady();
  return page;
}

test('a request waits until the page is ready', async () => {
  const { connection, requests, reportReady } = connectPage(() => ({ result: 3 }));
  const result = connection.callMethod('openDocument');
  expect(requests).toEqual([]);
  reportReady();
  expect(await result).toBe(3);
});

test('input of any size arrives unchanged', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(1_000_000), async (byteCount) => {
      const bytes = Buffer.alloc(byteCount, 'pattern of 23 ASCII + é');
      const { connection, requests } = connectReadyPage(() => ({}));
      await connection.sendInput(createByteSource(new Uint8Array(bytes)));
      const chunks = requests.map(({ params }) => Buffer.from(params.base64, 'base64'));
      expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
    }),
    { seed: 1, numRuns: 8, examples: [[0], [384 * 1024], [384 * 1024 + 1]] },
  ));

test('a terminated page rejects the pending request', async () => {
  const { connection } = connectReadyPage();
  const result = connection.callMethod('renderPage');
  connection.webViewProps.onTerminate();
  await expect(result).rejects.toMatchObject({ code: 'rendererStopped' });
});

test('a failed allocation in the page is reported as a lack of memory', async () => {
  const { connection } = connectReadyPage(() => ({ error: { name: 'RangeError', message: '' } }));
  await expect(connection.callMethod('renderPage')).rejects.toMatchObject({
    detail: expect.stringContaining('memory'),
  });
});

describe('the thumbnail loader', () => {
  const { signal } = new AbortController();
  const listPageNumbers = (requests) => requests.map(({ params }) => params.pageNumber);

  test('skips a page whose signal aborts while it is queued', async () => {
    const { connection, requests } = connectReadyPage(() => ({ result: 'data:' }));
    const loadThumbnail = createThumbnailLoader(connection);
    const controller = new AbortController();
    const results = [signal, controller.signal, signal].map((pageSignal, index) =>
      loadThumbnail(index + 1, pageSignal),
    );
    controller.abort();
    await Promise.all(results);
    expect(listPageNumbers(requests)).toEqual([1, 3]);
  });

  test('renders a page once', async () => {
    const { connection, requests } = connectReadyPage(() => ({ result: 'data:' }));
    const loadThumbnail = createThumbnailLoader(connection);
    await loadThumbnail(5, signal);
    await loadThumbnail(5, signal);
    expect(listPageNumbers(requests)).toEqual([5]);
  });
});
