const COLLECTION_LABELS = {
  overlays: 'overlays',
  controlPoints: 'alignment points',
  waypoints: 'waypoints',
};

/** Returns `{ title, message }` for a store whose status is not 'ready'. */
export function describeDamage({ status, damagedCollections }) {
  if (status === 'readOnly') {
    return {
      title: 'Your data is damaged',
      message:
        'Groundsheet shows the overlays and waypoints that it could still find. ' +
        'You can use them, but you cannot make changes until you repair the data.',
    };
  }
  const labels = damagedCollections.map((name) => COLLECTION_LABELS[name]).join(' and ');
  return {
    title: 'Some data could not be loaded',
    message: `Some of your ${labels} are unreadable. Everything else works, and nothing has been deleted.`,
  };
}
