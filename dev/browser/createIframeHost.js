import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { subscribeToField } from '../fakes/createDeviceState.js';

const IFRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** Creates the preview's WebViewHost. See WebViewHostProps in drivers/driverTypes.js. */
export function createIframeHost({ deviceState }) {
  return function IframeHost({ ref, uri, onMessage, onTerminate, accessibilityLabel, style }) {
    const iframeRef = useRef(null);
    const handleMessage = useEffectEvent((text) => onMessage(text));
    const handleTerminate = useEffectEvent(() => onTerminate());

    useImperativeHandle(
      ref,
      () => ({ postMessage: (text) => iframeRef.current?.contentWindow?.postMessage(text) }),
      [],
    );

    useLayoutEffect(() => {
      const iframe = iframeRef.current;
      // The iframe's initial window object is kept when it first navigates to a same-origin URL,
      // so the bridge exists before the page's scripts run, as it does in a WebView.
      iframe.contentWindow.ReactNativeWebView = {
        postMessage: (text) => queueMicrotask(() => handleMessage(text)),
      };
      return subscribeToField(deviceState, 'webViewTerminationCount', () => {
        iframe.contentWindow.location.replace('about:blank');
        handleTerminate();
      });
    }, [uri]);

    return (
      <View style={[{ flex: 1 }, style]}>
        <iframe
          key={uri}
          ref={iframeRef}
          src={uri}
          title={accessibilityLabel}
          style={IFRAME_STYLE}
        />
      </View>
    );
  };
}
