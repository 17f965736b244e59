import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocationTracking } from '../location/locationHooks.js';
import { useRecords } from '../storage/recordHooks.js';
import { getActiveOverlay } from '../storage/recordQueries.js';
import { mapColors } from '../ui/theme.js';
import StatusBarScrim from './components/StatusBarScrim.js';
import LiveMapView from './containers/LiveMapView.js';
import MapControls from './containers/MapControls.js';
import MapPanel from './containers/MapPanel.js';
import MapSearch from './containers/MapSearch.js';
import { useFirstLocationRequest } from './hooks/useFirstLocationRequest.js';
import { useMapCamera } from './hooks/useMapCamera.js';
import { useMapFocus } from './hooks/useMapFocus.js';
import { useMapInteraction } from './hooks/useMapInteraction.js';
import { useMapLayout } from './hooks/useMapLayout.js';
import { useOpacityPreview } from './hooks/useOpacityPreview.js';

export default function MapTab() {
  useLocationTracking({ hasHeading: true });
  useFirstLocationRequest();
  const { camera, handleCameraChange } = useMapCamera();
  const interaction = useMapInteraction(camera);
  const opacityPreview = useOpacityPreview();
  const activeOverlay = useRecords(getActiveOverlay);
  const layout = useMapLayout({
    hasSheet: interaction.hasSheet,
    hasOpacityCard: activeOverlay !== null,
  });
  const [isSearching, setIsSearching] = useState(false);
  const closeSearch = () => setIsSearching(false);
  const showSearchResult = useMapFocus({
    camera,
    selection: interaction.selection,
    onFocus: closeSearch,
  });

  useEffect(() => camera.repeatRequest(), [camera, layout.padding]);

  function handleSearchSelect(result) {
    closeSearch();
    showSearchResult(result);
  }

  return (
    <View style={styles.tab}>
      <View collapsable={false} aria-hidden={isSearching} style={styles.tab}>
        <LiveMapView
          camera={camera}
          interaction={interaction}
          overlays={opacityPreview.overlays}
          padding={layout.padding}
          onCameraChange={handleCameraChange}
        />
        {!isSearching && <StatusBarScrim />}
        <MapControls
          camera={camera}
          interaction={interaction}
          layout={layout}
          isSearching={isSearching}
          onSearchPress={() => setIsSearching(true)}
        />
        <MapPanel
          camera={camera}
          interaction={interaction}
          activeOverlay={activeOverlay}
          opacityPreview={opacityPreview}
          layout={layout}
        />
      </View>
      {isSearching && (
        <MapSearch camera={camera} onSelect={handleSearchSelect} onClose={closeSearch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.background },
});
