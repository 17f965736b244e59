import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDrivers } from '../drivers/DriversContext.js';
import { colors, mapColors } from '../ui/theme.js';
import MapFailure from './components/MapFailure.js';
import { useMapPage } from './hooks/useMapPage.js';
import { useTileSources } from './hooks/useTileSources.js';
import { createMapBridge } from './services/mapBridge.js';
import { selectPageProps } from './services/pageProps.js';

/** @param {import('./mapViewTypes.js').MapViewProps} props */
export default function MapView({ ref, accessibilityLabel, style, baseView = 'road', ...props }) {
  const { WebViewHost, tileCache, system } = useDrivers();
  const [{ setHost, ...bridge }] = useState(() => createMapBridge({ tileCache, system }));
  const { uri, failure, handleTerminate, reloadPage } = useMapPage();
  const tileSources = useTileSources(baseView);
  const pageProps = selectPageProps({ ...props, tileSources });
  const { disconnect } = bridge;

  useEffect(() => bridge.update(pageProps, props));
  useEffect(() => disconnect, [disconnect, uri]);
  useEffect(() => {
    if (failure) bridge.rejectCameraQueries(failure);
  });
  useImperativeHandle(ref, () => ({
    getCamera: () => (failure ? Promise.reject(failure) : bridge.getCamera()),
  }));

  return (
    <View style={[styles.view, styles[pageProps.mode], style]}>
      {failure && (
        <MapFailure failure={failure} padding={pageProps.padding} onReload={reloadPage} />
      )}
      {uri && (
        <WebViewHost
          ref={setHost}
          uri={uri}
          accessibilityLabel={accessibilityLabel}
          style={[styles.view, styles[pageProps.mode]]}
          onMessage={bridge.handleMessage}
          onTerminate={handleTerminate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  map: { backgroundColor: mapColors.background },
  image: { backgroundColor: colors.card },
});
