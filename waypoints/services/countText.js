export function formatCount(count) {
  return count.toLocaleString('en-US');
}

export function formatWaypointCount(count) {
  return `${formatCount(count)} ${count === 1 ? 'waypoint' : 'waypoints'}`;
}
