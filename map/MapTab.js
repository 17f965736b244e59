import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocationTracking } from '../location/locationHooks.js';
import { useRecords } from '../storage/recordHooks.js';
import { getActiveOverlay } from '../storage/recordQueries.js';
import { mapColors, sizes, spacing } from '../ui/theme.js';
import StatusBarScrim from './components/StatusBarScrim.js';
import LiveMapView from './containers/LiveMapView.js';
import MapControls from './containers/MapControls.js';
import MapPanel from './containers/MapPanel.js';
import MapSearch from './containers/MapSearch.js';
import { useFirstLocationRequest } from './hooks/useFirstLocationRequest.js';
import { useMapCamera } from './hooks/useMapCamera.js';
import { useMapFocus } from './hooks/useMapFocus.js';
import { useMapInteraction } from './hooks/useMapInteraction.js';
import { useOpacityPreview } from './hooks/useOpacityPreview.js';

function useMapLayout(hasPanel) {
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height - sizes.tabBar - insets.bottom;
  const [measuredPanelHeight, setMeasuredPanelHeight] = useState(0);
  const panelHeight = hasPanel ? measuredPanelHeight : 0;
  const controlsTop = insets.top + spacing.small;
  const padding = useMemo(
    () => ({ top: controlsTop + sizes.button, bottom: panelHeight }),
    [controlsTop, panelHeight],
  );
  return {
    mapHeight,
    panelHeight,
    controlsTop,
    padding,
    onPanelHeightChange: setMeasuredPanelHeight,
  };
}

export default function MapTab() {
  useLocationTracking({ hasHeading: true });
  useFirstLocationRequest();
  const { camera, handleCameraChange } = useMapCamera();
  const interaction = useMapInteraction(camera);
  const opacityPreview = useOpacityPreview();
  const activeOverlay = useRecords(getActiveOverlay);
  const layout = useMapLayout(interaction.hasSheet || activeOverlay !== null);
  const [isSearching, setIsSearching] = useState(false);
  const closeSearch = () => setIsSearching(false);
  const showSearchResult = useMapFocus({
    camera,
    selection: interaction.selection,
    onFocus: closeSearch,
  });

  useEffect(() => camera.repeatRequest(), [camera, layout.panelHeight]);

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
