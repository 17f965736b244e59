import { createArchiveBytes } from '../../support/archiveBytes.js';
import { createLandmarkWaypoint, createParkOverlay, createParkRecords } from './parkRecords.js';

/** Two aligned overlays and five waypoints in the sample park. */
export function createBackupRecords() {
  const records = createParkRecords();
  const { overlay, controlPoints } = createParkOverlay({
    name: 'Winter trails',
    sortOrder: 1,
    visible: false,
  });
  records.overlays.push(overlay);
  records.controlPoints.push(...controlPoints);
  records.waypoints.push(
    createLandmarkWaypoint('picnicMeadow'),
    createLandmarkWaypoint('oldOak', { name: 'Oak cache', symbol: 'cache' }),
  );
  return records;
}

/** A backup file, written on another phone, that holds only `waypoints`. */
export async function createWaypointBackupFile(waypoints) {
  return { name: 'backup.zip', bytes: await createArchiveBytes({ waypoints }) };
}

export async function openBackupModal(app) {
  await app.pressButton('Settings');
  await app.pressButton('Backup and restore');
}

export async function pickBackupFile(app, file) {
  await app.queueFile(file);
  await app.pressButton('Restore');
}

/** Returns a `setUp` that overwrites each stored value whose key contains `keyPart`; null erases it. */
export function corruptStoredValues(keyPart, value = '[{"id":') {
  return ({ page }) =>
    page.evaluate(
      async ([part, corruptValue]) => {
        const { listKeys, setItem, removeItems } = window.previewDrivers.keyValueStore;
        for (const key of (await listKeys()).filter((storedKey) => storedKey.includes(part))) {
          await (corruptValue === null ? removeItems([key]) : setItem(key, corruptValue));
        }
      },
      [keyPart, value],
    );
}
