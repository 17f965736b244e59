import WaypointEditor from './components/WaypointEditor.js';

/**
 * Route parameters: `{ waypointId }`, or for a new waypoint any of
 * `{ coordinate, accuracyM, name, group }`.
 */
export default function WaypointEditModal({ route: { params = {} } }) {
  // Navigating to the open route replaces its parameters and keeps it mounted.
  return <WaypointEditor key={JSON.stringify(params)} params={params} />;
}
