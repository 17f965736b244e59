const STORAGE_KEY = 'groundsheet-preview-device';
const PERSISTED_FIELDS = [
  'position',
  'heading',
  'locationAccess',
  'cameraAccess',
  'isConnected',
  'regionCode',
  'tileBehavior',
  'tileSource',
];

/** Restores the simulated phone's settings from localStorage and saves each later change. */
export function persistDeviceState(deviceState) {
  deviceState.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  deviceState.subscribe((state) => {
    const entries = PERSISTED_FIELDS.map((name) => [name, state[name]]);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
  });
}
