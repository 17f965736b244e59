import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useRecords } from '../../storage/recordHooks.js';
import { findWaypoint } from '../../storage/recordQueries.js';
import Button from '../../ui/Button.js';
import ModalScreen from '../../ui/ModalScreen.js';
import Notice from '../../ui/Notice.js';
import { useEditActions } from '../hooks/useEditActions.js';
import { useWaypointForm } from '../hooks/useWaypointForm.js';
import FormFooter from './FormFooter.js';
import FormHelpLink from './FormHelpLink.js';
import FormScrollView from './FormScrollView.js';
import GeocacheCard from './GeocacheCard.js';
import WaypointActionRows from './WaypointActionRows.js';
import WaypointFields from './WaypointFields.js';

/** Waypoint Edit for one set of route `params`. */
export default function WaypointEditor({ params }) {
  const { waypointId } = params;
  const waypoints = useRecords((state) => state.waypoints);
  const storedWaypoint = useMemo(
    () => findWaypoint({ waypoints }, waypointId),
    [waypoints, waypointId],
  );
  const [openedWaypoint] = useState(storedWaypoint);
  const form = useWaypointForm(openedWaypoint, params);
  const { onSave, onNavigate, onDelete, closeUnsaved, ...rowHandlers } = useEditActions(
    form,
    openedWaypoint,
  );

  const isDeleted = Boolean(waypointId) && !storedWaypoint;
  const shouldClose = useIsFocused() && isDeleted && !form.hasChanges;
  const closeEditor = useEffectEvent(closeUnsaved);
  useEffect(() => {
    if (shouldClose) closeEditor();
  }, [shouldClose]);

  return (
    <ModalScreen
      title={waypointId ? 'Edit waypoint' : 'New waypoint'}
      actions={<Button variant="link" isCompact label="Save" onPress={onSave} />}
      footer={<FormFooter onNavigate={onNavigate} onDelete={openedWaypoint && onDelete} />}
    >
      <FormScrollView findFocusedInput={form.findFocusedInput}>
        {isDeleted && form.hasChanges && (
          <Notice title="This waypoint was deleted" message="Save to add it again." />
        )}
        <WaypointFields form={form} isNew={!waypointId} />
        {openedWaypoint && (
          <>
            <GeocacheCard waypoint={storedWaypoint ?? openedWaypoint} />
            <WaypointActionRows {...rowHandlers} />
          </>
        )}
        <FormHelpLink page="waypoints" />
      </FormScrollView>
    </ModalScreen>
  );
}
