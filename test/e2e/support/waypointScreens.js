import { openApp } from './openApp.js';

/** Opens the Waypoints tab with the simulated GPS at `position`. */
export async function openWaypointsTab({ position, setUp, launchApp = openApp, ...options } = {}) {
  const app = await launchApp({
    ...options,
    async setUp(startingApp) {
      if (position) await startingApp.control('setPosition', { accuracyM: 4, ...position });
      await setUp?.(startingApp);
    },
  });
  await app.openTab('Waypoints');
  return app;
}

export function findRows(app) {
  const list = app.page.getByLabel('Waypoint list');
  return list.getByRole('button').or(list.getByRole('checkbox'));
}

export function pressRow(app, name) {
  return findRows(app)
    .filter({ has: app.page.getByText(name, { exact: true }) })
    .click();
}

/** Resolves to the names of the rendered rows, from the top. */
export function readRowNames(app) {
  return findRows(app).evaluateAll((rows) =>
    rows.map((row) => row.innerText.split('\n').find((line) => /[a-z\d]/i.test(line))),
  );
}

export async function importFile(app, file) {
  await app.queueFile(file);
  await app.pressButton('Import file');
}
