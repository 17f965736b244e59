import CheckboxControl from './CheckboxControl.js';
import SelectControl from './SelectControl.js';

const CAMERA_PERMISSIONS = { granted: 'Granted', denied: 'Denied' };
const LOCATION_PERMISSIONS = { ...CAMERA_PERMISSIONS, undetermined: 'Not asked yet' };

export default function PermissionSection({ controls, state: { locationAccess, cameraAccess } }) {
  return (
    <section>
      <h2>Permissions</h2>
      <SelectControl
        label="Location"
        options={LOCATION_PERMISSIONS}
        value={locationAccess.permission}
        onChange={(permission) =>
          controls.setLocationAccess({ permission, canAskAgain: permission !== 'denied' })
        }
      />
      <CheckboxControl
        label="Precise location"
        isChecked={!locationAccess.isApproximate}
        onChange={(isPrecise) => controls.setLocationAccess({ isApproximate: !isPrecise })}
      />
      <CheckboxControl
        label="Location services"
        isChecked={locationAccess.isServiceEnabled}
        onChange={(isServiceEnabled) => controls.setLocationAccess({ isServiceEnabled })}
      />
      <SelectControl
        label="Camera"
        options={CAMERA_PERMISSIONS}
        value={cameraAccess}
        onChange={controls.setCameraAccess}
      />
    </section>
  );
}
