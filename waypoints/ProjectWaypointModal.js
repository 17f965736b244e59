import { useDrivers } from '../drivers/DriversContext.js';
import { DEFAULT_GROUP } from '../formats/records.js';
import { useLocationTracking } from '../location/locationHooks.js';
import { useRecordStore, useSetting } from '../storage/recordHooks.js';
import { useFormatters } from '../storage/useFormatters.js';
import Button from '../ui/Button.js';
import ModalScreen from '../ui/ModalScreen.js';
import TextField from '../ui/TextField.js';
import { useDialogs } from '../ui/useDialogs.js';
import { useDiscardGuard } from '../ui/useDiscardGuard.js';
import FormFooter from './components/FormFooter.js';
import FormHelpLink from './components/FormHelpLink.js';
import FormScrollView from './components/FormScrollView.js';
import NotationField from './components/NotationField.js';
import OriginField from './components/OriginField.js';
import ProjectionPreview from './components/ProjectionPreview.js';
import { useProjectionForm } from './hooks/useProjectionForm.js';
import { useWaypointActions } from './hooks/useWaypointActions.js';
import { addWaypoint } from './services/waypointChanges.js';

const DISTANCE_HINTS = {
  metric: 'In metres, or with a unit: 1.5 km, 400 ft, 3 ch',
  imperial: 'In feet, or with a unit: 0.5 mi, 120 m, 3 ch',
};
// No-break spaces keep the example on one line.
const BEARING_HINT = "In degrees, or as surveyed: N\u00a045°30'\u00a0E";

/** Route parameters, both optional: `{ originWaypointId, group }`. */
export default function ProjectWaypointModal({ navigation, route: { params = {} } }) {
  useLocationTracking();
  const { system } = useDrivers();
  const recordStore = useRecordStore();
  const { showToast } = useDialogs();
  const { northLabel } = useFormatters();
  const units = useSetting('units');
  const { showOnMap } = useWaypointActions();
  const form = useProjectionForm(params.originWaypointId);
  const finishWith = useDiscardGuard(form.hasChanges);

  const saveAndLeave = (leaveScreen) => async () => {
    const fields = form.submitForm();
    if (!fields) return;
    const group = params.group ?? form.originWaypoint?.group ?? DEFAULT_GROUP;
    const record = { ...fields, group, note: '', symbol: 'pin' };
    await finishWith(async () => leaveScreen(await addWaypoint({ recordStore, system }, record)));
  };

  const handleSave = saveAndLeave((waypoint) => {
    navigation.goBack();
    showToast({
      message: `Added “${waypoint.name}”`,
      actionLabel: 'Show',
      onAction: () => showOnMap([waypoint]),
    });
  });
  const handleNavigate = saveAndLeave(({ id }) => navigation.popTo('Compass', { waypointId: id }));

  return (
    <ModalScreen
      title="Project waypoint"
      actions={<Button variant="link" isCompact label="Save" onPress={handleSave} />}
      footer={<FormFooter onNavigate={handleNavigate} />}
    >
      <FormScrollView findFocusedInput={form.findFocusedInput}>
        <OriginField
          waypoint={form.originWaypoint}
          error={form.originError}
          onChange={form.setOriginWaypoint}
        />
        <NotationField
          label="Distance"
          hint={DISTANCE_HINTS[units]}
          {...form.bindField('distanceText')}
        />
        <NotationField
          label={`Bearing, ${northLabel}`}
          hint={BEARING_HINT}
          {...form.bindField('bearingText')}
        />
        <ProjectionPreview origin={form.origin} projection={form.projection} />
        <TextField label="Name" selectTextOnFocus enterKeyHint="done" {...form.bindField('name')} />
        <FormHelpLink page="tools" />
      </FormScrollView>
    </ModalScreen>
  );
}
