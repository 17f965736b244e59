import { useLocationStatus, usePosition } from '../../location/locationHooks.js';
import { LOCATION_STATUS_TEXT } from '../../location/locationStatusText.js';
import { useLocationProblemResolver } from '../../location/useLocationProblemResolver.js';
import { useWaypointPicker } from '../../location/useWaypointPicker.js';
import { useFormatters } from '../../storage/useFormatters.js';
import Notice from '../../ui/Notice.js';
import { useDialogs } from '../../ui/useDialogs.js';
import ChoiceField from './ChoiceField.js';

/** Where a projection starts: at `waypoint`, or at the live position when that is null. */
export default function OriginField({ waypoint, error, onChange }) {
  const { chooseOption } = useDialogs();
  const { formatAccuracy } = useFormatters();
  const pickWaypoint = useWaypointPicker();
  const resolveLocationProblem = useLocationProblemResolver();
  const accuracyM = usePosition()?.accuracyM;
  const statusText = LOCATION_STATUS_TEXT[useLocationStatus()];
  const positionLabel =
    statusText || !accuracyM ? 'My position' : `My position (${formatAccuracy(accuracyM)})`;

  async function handlePress() {
    const source = await chooseOption({
      title: 'Start from',
      options: [
        { value: 'position', icon: 'locate-outline', label: 'My position', isSelected: !waypoint },
        {
          value: 'waypoint',
          icon: 'location-outline',
          label: 'A waypoint',
          subtitle: waypoint?.name,
          isSelected: Boolean(waypoint),
        },
      ],
    });
    if (source === 'position') onChange(null);
    if (source === 'waypoint') onChange((await pickWaypoint({ title: 'Start from' })) ?? waypoint);
  }

  return (
    <>
      <ChoiceField
        label="Start from"
        value={waypoint?.name ?? positionLabel}
        error={error}
        onPress={handlePress}
      />
      {!waypoint && statusText && (
        <Notice
          icon={statusText.icon}
          title={statusText.title}
          actionLabel={statusText.actionLabel ?? 'Details'}
          onAction={resolveLocationProblem}
        />
      )}
    </>
  );
}
