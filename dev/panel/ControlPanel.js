import { useSyncExternalStore } from 'react';

import CompassSection from './CompassSection.js';
import FileSection from './FileSection.js';
import NetworkSection from './NetworkSection.js';
import PermissionSection from './PermissionSection.js';
import PositionSection from './PositionSection.js';
import SystemSection from './SystemSection.js';

export default function ControlPanel({ controls, deviceState }) {
  const state = useSyncExternalStore(deviceState.subscribe, deviceState.getState);
  return (
    <div className="panel-sections">
      <PositionSection controls={controls} state={state} />
      <CompassSection controls={controls} state={state} />
      <FileSection controls={controls} state={state} />
      <PermissionSection controls={controls} state={state} />
      <NetworkSection controls={controls} state={state} />
      <SystemSection controls={controls} state={state} />
    </div>
  );
}
