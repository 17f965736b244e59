import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useDrivers } from '../drivers/DriversContext.js';
import { useLocationTracking } from '../location/locationHooks.js';
import { useRecords } from '../storage/recordHooks.js';
import { sortOverlays } from '../storage/recordQueries.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import HelpButton from '../ui/HelpButton.js';
import { useRouteParam } from '../ui/navigation.js';
import TabScreen from '../ui/TabScreen.js';
import { colors } from '../ui/theme.js';
import OverlayIllustration from './components/OverlayIllustration.js';
import OverlayRow from './components/OverlayRow.js';
import { useAddOverlay } from './hooks/useAddOverlay.js';
import { useOverlayActions } from './hooks/useOverlayActions.js';
import { useOverlayImport } from './hooks/useOverlayImport.js';

function OverlayList({ overlays }) {
  const actions = useOverlayActions();
  const sortedOverlays = useMemo(() => sortOverlays(overlays), [overlays]);
  useLocationTracking();
  return (
    <FlatList
      role="list"
      aria-label="Overlays, top layer first"
      data={sortedOverlays}
      renderItem={({ item }) => <OverlayRow overlay={item} actions={actions} />}
      initialNumToRender={8}
      // A row with its slider is expensive to mount, and a larger batch exceeds one frame.
      maxToRenderPerBatch={2}
      windowSize={5}
      style={styles.list}
    />
  );
}

export default function OverlaysTab() {
  const { pdfRenderer } = useDrivers();
  const overlays = useRecords((state) => state.overlays);
  const importFile = useOverlayImport();
  const addOverlay = useAddOverlay(importFile);
  useRouteParam('incomingFile', importFile);

  return (
    <TabScreen
      title="Overlays"
      actions={
        <>
          <HelpButton page="import" color={colors.textMuted} />
          <Button variant="outline" isCompact icon="add" label="Add" onPress={addOverlay} />
        </>
      }
    >
      {overlays.length > 0 ? (
        <OverlayList overlays={overlays} />
      ) : (
        <EmptyState
          illustration={<OverlayIllustration />}
          title="Add your first overlay"
          message="Turn a trail map, survey or site plan into a map that shows where you are."
        >
          <Button icon="add" label="Add overlay" onPress={addOverlay} />
        </EmptyState>
      )}
      <pdfRenderer.Host />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: 1, borderColor: colors.border },
});
