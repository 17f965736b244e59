import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { createMockedDeviceDrivers } from '../driverImplementations.js';

function renderHost() {
  const { WebViewHost, fileStore } = createMockedDeviceDrivers().drivers;
  const props = { ref: createRef(), onMessage: jest.fn(), onTerminate: jest.fn() };
  const nativeView = { postMessage: jest.fn() };
  render(
    <WebViewHost
      uri={fileStore.getDocumentUri('pages/map.html')}
      accessibilityLabel="Map"
      {...props}
    />,
    {
      createNodeMock: () => nativeView,
    },
  );
  return { ...props, nativeView, webView: screen.getByLabelText('Map') };
}

test('the page loads from a file and can read the documents directory on both systems', () => {
  expect(renderHost().webView.props).toMatchObject({
    source: { uri: 'file:///app/documents/pages/map.html' },
    originWhitelist: ['file://*'],
    allowFileAccess: true,
    allowingReadAccessToURL: 'file:///app/documents/',
  });
});

test('a message from the page arrives as text', () => {
  const { webView, onMessage } = renderHost();
  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });
  expect(onMessage.mock.calls).toEqual([['{"type":"ready"}']]);
});

test('a message to the page reaches the WebView', () => {
  const { ref, nativeView } = renderHost();
  ref.current.postMessage('{"type":"update"}');
  expect(nativeView.postMessage.mock.calls).toEqual([['{"type":"update"}']]);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate', 'error'])(
  'the %s event reports a termination',
  (eventName) => {
    const { webView, onTerminate } = renderHost();
    fireEvent(webView, eventName, { nativeEvent: {}, preventDefault: jest.fn() });
    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);
