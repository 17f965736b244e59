import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '../../ui/theme.js';

const FIXED_PROPS = {
  // The library opens any other URL in the system's browser.
  originWhitelist: ['file://*'],
  allowFileAccess: true,
  // The page handles every gesture itself.
  scrollEnabled: false,
  bounces: false,
  overScrollMode: 'never',
  setBuiltInZoomControls: false,
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
  allowsLinkPreview: false,
  textInteractionEnabled: false,
  // By default iOS turns digits, such as a scale or a year, into telephone links.
  dataDetectorTypes: ['none'],
  automaticallyAdjustContentInsets: false,
  // Android would apply the system's font scale to the text inside fixed-size markers.
  textZoom: 100,
};

/** Creates the phone's WebViewHost. See WebViewHostProps in drivers/driverTypes.js. */
export function createWebViewHost({ fileStore }) {
  // The trailing slash makes iOS grant access to the directory's content.
  const readableDirectoryUri = `${fileStore.getDocumentUri('')}/`;

  return function WebViewHost({ ref, uri, onMessage, onTerminate, accessibilityLabel, style }) {
    const webViewRef = useRef(null);
    useImperativeHandle(
      ref,
      () => ({ postMessage: (text) => webViewRef.current?.postMessage(text) }),
      [],
    );

    function handleError(event) {
      // Suppresses the library's own error page.
      event.preventDefault();
      onTerminate();
    }

    return (
      <WebView
        {...FIXED_PROPS}
        ref={webViewRef}
        source={{ uri }}
        allowingReadAccessToURL={readableDirectoryUri}
        accessibilityLabel={accessibilityLabel}
        containerStyle={style}
        style={styles.page}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={handleError}
        onRenderProcessGone={() => onTerminate()}
        onContentProcessDidTerminate={() => onTerminate()}
      />
    );
  };
}

// The default is white, which would flash before the page paints.
const styles = StyleSheet.create({ page: { backgroundColor: colors.transparent } });
