import { unzipSync } from 'fflate';

import { LANDMARKS } from '../../dev/sample/samplePark.js';
import { computeDistance } from '../../geodesy/greatCircle.js';
import { computeCorners, projectImagePoint } from '../../geodesy/transform.js';
import { createPdfString, createViewport } from '../support/geoPdfFixtures.js';
import { createKmz, formatBoxOverlay } from '../support/kmzFixtures.js';
import { createColorPdf } from '../support/pdfFixtures.js';
import { findMap } from './support/mapProbe.js';
import { openApp } from './support/openApp.js';
import { addFile, drawImage, readStoredColors, shareOverlay } from './support/overlayFlows.js';
import { createParkRecords } from './support/parkRecords.js';

const PARK_NAME = 'Alder Lake Park';
const CROP_POLYGON = [
  { imgX: 100, imgY: 100 },
  { imgX: 900, imgY: 120 },
  { imgX: 900, imgY: 700 },
  { imgX: 100, imgY: 700 },
];

/** Imports `file`, waits until the map draws it, and returns its record. */
async function importAlignedFile(app, file) {
  await addFile(app, file, 'Import shared overlay');
  await app.page.getByText(/already aligned/).waitFor();
  const overlay = (await app.readRecords()).overlays.at(-1);
  await (await findMap(app.page)).waitForOverlay(overlay.id);
  return overlay;
}

function measureCornerErrorM(overlay, { north, south, east, west }) {
  const [topLeft, , bottomRight] = computeCorners(overlay.transform, overlay);
  return Math.max(
    computeDistance(topLeft, { lat: north, lon: west }),
    computeDistance(bottomRight, { lat: south, lon: east }),
  );
}

describe('an overlay package', () => {
  test('is named after the overlay', async () => {
    const app = await openApp({ records: createParkRecords() });
    const file = await shareOverlay(app, PARK_NAME, 'Groundsheet package');
    expect(file.name).toBe('Alder Lake Park.zip');
  });

  test('is a zip of a manifest and one image', async () => {
    const records = createParkRecords();
    const file = await shareOverlay(await openApp({ records }), PARK_NAME, 'Groundsheet package');
    expect(Object.keys(unzipSync(file.bytes))).toEqual([
      'manifest.json',
      `images/${records.overlays[0].id}.png`,
    ]);
  });

  test('imports beside its original, under a new id and with its alignment and crop', async () => {
    const records = createParkRecords({ cropPolygon: CROP_POLYGON });
    const [original] = records.overlays;
    const app = await openApp({ records });
    await importAlignedFile(app, await shareOverlay(app, PARK_NAME, 'Groundsheet package'));
    const { overlays, controlPoints } = await app.readRecords();
    expect(overlays).toMatchObject([
      original,
      { name: `${PARK_NAME} (2)`, cropPolygon: CROP_POLYGON },
    ]);
    const copiedPoints = records.controlPoints.map((point) => ({
      ...point,
      id: expect.not.stringContaining(point.id),
      overlayId: overlays[1].id,
    }));
    expect(controlPoints).toEqual([...records.controlPoints, ...copiedPoints]);
  });
});

describe('a KMZ', () => {
  test('that the app shared re-imports to within 1 m', async () => {
    const sender = await openApp({ records: createParkRecords() });
    const file = await shareOverlay(sender, PARK_NAME, 'KMZ file');
    const { transform } = await importAlignedFile(await openApp(), file);
    const errorsM = Object.values(LANDMARKS).map((landmark) =>
      computeDistance(landmark, projectImagePoint(transform, landmark)),
    );
    expect(Math.max(...errorsM)).toBeLessThan(1);
  });

  describe('of three tiles in an L shape', () => {
    async function importTiles() {
      const app = await openApp();
      const tileSize = { widthPx: 128, heightPx: 128, type: 'image/jpeg' };
      const tiles = [
        { color: 'red', north: 47.02, south: 47.01, west: 10, east: 10.01 },
        { color: 'lime', north: 47.02, south: 47.01, west: 10.01, east: 10.02 },
        { color: 'blue', north: 47.01, south: 47, west: 10, east: 10.01 },
      ].map((tile) => ({ ...tile, href: `${tile.color}.jpg` }));
      const files = {};
      for (const { href, color } of tiles) {
        files[href] = await drawImage(app, tileSize, [[0, 0, 128, 128, color]]);
      }
      const bytes = createKmz(tiles.map(formatBoxOverlay).join(''), files);
      return { app, overlay: await importAlignedFile(app, { name: 'custom.kmz', bytes }) };
    }

    test('becomes one image at the resolution of its tiles', async () => {
      const { overlay } = await importTiles();
      expect(overlay).toMatchObject({ widthPx: 256, heightPx: 256 });
    });

    test('is transparent where a tile is absent', async () => {
      const { app, overlay } = await importTiles();
      const points = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => [x, y]));
      const colors = await readStoredColors(app, overlay, points);
      expect(colors).toEqual(['red', 'lime', 'blue', 'transparent']);
    });

    test('covers the bounds of its tiles', async () => {
      const { overlay } = await importTiles();
      const bounds = { north: 47.02, south: 47, west: 10, east: 10.02 };
      expect(measureCornerErrorM(overlay, bounds)).toBeLessThan(1);
    });
  });

  test('whose image is a web link is refused with that cause', async () => {
    const app = await openApp();
    const bytes = createKmz(formatBoxOverlay({ href: 'https://maps.invalid/map.png' }), {});
    await addFile(app, { name: 'linked.kmz', bytes });
    await app.waitForText('The map image is a web link');
    expect((await app.readRecords()).overlays).toEqual([]);
  });
});

describe('a GeoPDF', () => {
  test('is imported as an aligned overlay', async () => {
    const bytes = await createColorPdf({ entries: { VP: [createViewport()] } });
    const overlay = await importAlignedFile(await openApp(), { name: 'Quad.pdf', bytes });
    const bounds = { north: 47.01, south: 47, west: 10, east: 10.03 };
    expect(measureCornerErrorM(overlay, bounds)).toBeLessThan(1);
  });

  test('with unreadable georeferencing opens Align with the reason', async () => {
    const viewport = createViewport({ groundPoints: [createPdfString('north'), 10] });
    const app = await openApp();
    const bytes = await createColorPdf({ entries: { VP: [viewport] } });
    await addFile(app, { name: 'Quad.pdf', bytes });
    await app.waitForText('Align this map by hand');
    expect((await app.readRecords()).overlays).toMatchObject([{ state: 'unaligned' }]);
  });
});
