import { computeDistance } from '../../../geodesy/greatCircle.js';
import { findMap } from './mapProbe.js';
import { waitUntil } from './waitUntil.js';

/** Resolves to the probe of the Map tab, once it has centred on the position. */
export async function findLocatedMap(app) {
  const map = await findMap(app.page, 'Map view');
  await map.locatePositionDot();
  return map;
}

export function denyLocation(app) {
  return app.control('setLocationAccess', { permission: 'denied', canAskAgain: false });
}

export async function terminateMap(app) {
  await findMap(app.page);
  await app.control('terminateWebViews');
}

export async function openTool(app, name) {
  await app.pressButton('Tools');
  await app.pressButton(name);
  // The backdrop takes touches until the sheet has slid out, when it already has no role.
  await app.page.getByLabel('Close sheet').waitFor({ state: 'detached' });
}

export async function searchFor(app, text) {
  await app.pressButton('Search');
  await app.fillField('Place, waypoint or coordinates', text);
}

/** The text of the open map sheet named `label`, with its lines joined by spaces. */
export async function readSheet(app, label) {
  const text = await app.findByRole('region', label).innerText();
  // Icons are glyphs in the private use area.
  return text.replace(/[\s\ue000-\uf8ff]+/g, ' ').trim();
}

export function waitForCenter(map, expected) {
  return waitUntil(async () =>
    expect(computeDistance((await map.getCamera()).center, expected)).toBeLessThan(3),
  );
}
