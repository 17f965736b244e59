import { COORDINATE_FORMATS, formatCoordinates } from '../../geodesy/coordinateText.js';
import { computeDeclination } from '../../geodesy/declination.js';
import { formatDeclination } from '../../geodesy/units.js';
import { useLocationTracking, usePosition } from '../../location/locationHooks.js';
import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import ListRow from '../../ui/ListRow.js';
import { useDialogs } from '../../ui/useDialogs.js';
import SettingChoice from '../components/SettingChoice.js';
import SettingsSection from '../components/SettingsSection.js';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const NORTH_OPTIONS = [
  { value: 'true', label: 'True' },
  { value: 'magnetic', label: 'Magnetic' },
];
const FORMAT_LABELS = {
  decimal: 'Decimal degrees',
  degreesMinutes: 'Degrees and minutes',
  degreesMinutesSeconds: 'Degrees, minutes, seconds',
  utm: 'UTM',
  mgrs: 'MGRS',
};
const EXAMPLE_COORDINATE = { lat: 47.6205, lon: -122.3493 };

function describeDeclination(position) {
  if (!position) return 'The local declination shows here once your position is known.';
  return `Declination here: ${formatDeclination(computeDeclination(position, new Date()))}`;
}

export default function MeasurementSettings() {
  const { updateSettings } = useRecordStore();
  const { chooseOption } = useDialogs();
  const units = useSetting('units');
  const northReference = useSetting('northReference');
  const coordinateFormat = useSetting('coordinateFormat');
  const position = usePosition();
  useLocationTracking();

  async function handleChooseFormat() {
    const format = await chooseOption({
      title: 'Coordinate format',
      message: 'You can type or paste any of them, whichever you choose.',
      options: COORDINATE_FORMATS.map((value) => ({
        value,
        label: FORMAT_LABELS[value],
        subtitle: formatCoordinates(position ?? EXAMPLE_COORDINATE, value),
        isSelected: value === coordinateFormat,
      })),
    });
    if (format) await updateSettings({ coordinateFormat: format });
  }

  return (
    <SettingsSection title="Measuring">
      <SettingChoice
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => updateSettings({ units: value })}
      />
      <SettingChoice
        label="North"
        hint={describeDeclination(position)}
        options={NORTH_OPTIONS}
        value={northReference}
        onChange={(value) => updateSettings({ northReference: value })}
      />
      <ListRow
        icon="grid-outline"
        title="Coordinate format"
        subtitle={FORMAT_LABELS[coordinateFormat]}
        onPress={handleChooseFormat}
      />
    </SettingsSection>
  );
}
