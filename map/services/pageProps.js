const DEFAULT_PAGE_PROPS = {
  mode: 'map',
  image: null,
  tileSources: [],
  units: 'metric',
  azimuthDeg: 0,
  isRotationEnabled: false,
  padding: {},
  cameraRequest: null,
  overlays: [],
  position: null,
  headingDeg: null,
  waypoints: [],
  hiddenGroups: [],
  selectedWaypointId: null,
  markers: [],
  lines: [],
};

/** Returns the props of MapView that the page draws from, each with its default. */
export function selectPageProps(props) {
  return {
    ...Object.fromEntries(
      Object.entries(DEFAULT_PAGE_PROPS).map(([name, defaultValue]) => [
        name,
        props[name] ?? defaultValue,
      ]),
    ),
    // Without a handler, a pin or marker lets taps through to the map.
    isWaypointPressEnabled: Boolean(props.onWaypointPress),
    isMarkerPressEnabled: Boolean(props.onMarkerPress),
  };
}
