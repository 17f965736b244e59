import { useCallback, useMemo } from 'react';

import { useRecords } from '../storage/recordHooks.js';
import TabScreen from '../ui/TabScreen.js';
import ListControls from './components/ListControls.js';
import ListHeaderActions from './components/ListHeaderActions.js';
import LocationStatusBar from './components/LocationStatusBar.js';
import NoWaypoints from './components/NoWaypoints.js';
import SelectionBar from './components/SelectionBar.js';
import SelectionHeaderActions from './components/SelectionHeaderActions.js';
import WaypointListArea from './components/WaypointListArea.js';
import { useAddWaypoint } from './hooks/useAddWaypoint.js';
import { useListView } from './hooks/useListView.js';
import { useSelection } from './hooks/useSelection.js';
import { useSelectionActions } from './hooks/useSelectionActions.js';
import { useWaypointImport } from './hooks/useWaypointImport.js';
import { useWaypointRows } from './hooks/useWaypointRows.js';

export default function WaypointsTab({ navigation }) {
  const waypoints = useRecords((state) => state.waypoints);
  const selection = useSelection();
  const { selectedIds, toggleSelected } = selection;
  const isSelecting = selectedIds !== null;
  const isEmpty = waypoints.length === 0;
  const view = useListView(waypoints, { isOrderFrozen: isSelecting });
  const { rows, touchHandlers } = useWaypointRows(waypoints, view);
  const pickImportFile = useWaypointImport(view.clearFilters);
  const { markPosition, chooseSource } = useAddWaypoint({ group: view.group, pickImportFile });
  const selectionHandlers = useSelectionActions(selection);

  const openWaypoint = useCallback(
    (waypointId) => navigation.navigate('WaypointEdit', { waypointId }),
    [navigation],
  );
  const isAllSelected = useMemo(
    () => selectedIds?.size > 0 && rows?.every(({ id }) => selectedIds.has(id)),
    [rows, selectedIds],
  );

  const actions = isSelecting ? (
    <SelectionHeaderActions
      isAllSelected={isAllSelected}
      onSelectAll={() => selection.addToSelection(rows ?? [])}
      onClear={selection.startSelection}
      onDone={selection.endSelection}
    />
  ) : (
    <ListHeaderActions
      isEmpty={isEmpty}
      onImport={pickImportFile}
      onSelect={selection.startSelection}
      onAdd={chooseSource}
    />
  );

  if (isEmpty) {
    return (
      <TabScreen title="Waypoints" actions={actions}>
        <NoWaypoints onMarkPosition={markPosition} onImport={pickImportFile} />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={isSelecting ? `${selectedIds.size.toLocaleString('en')} selected` : 'Waypoints'}
      actions={actions}
    >
      <ListControls view={view} waypointCount={waypoints.length} />
      <WaypointListArea
        viewKey={JSON.stringify([view.sortMode, view.group, view.query])}
        rows={rows}
        isFiltered={view.isFiltered}
        selectedIds={selectedIds}
        touchHandlers={touchHandlers}
        onClearFilters={view.clearFilters}
        onPress={isSelecting ? toggleSelected : openWaypoint}
        onLongPress={toggleSelected}
      />
      {isSelecting ? (
        <SelectionBar isDisabled={selectedIds.size === 0} {...selectionHandlers} />
      ) : (
        <LocationStatusBar />
      )}
    </TabScreen>
  );
}
