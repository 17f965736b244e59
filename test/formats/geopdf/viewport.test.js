import { strFromU8, strToU8 } from 'fflate';

import { readGeoPdfPage, readGeoPdfPages } from '../../../formats/geopdf/readGeoPdf.js';
import { measureCornerErrorM } from '../../support/cornerErrors.js';
import { createPdf, createPdfString, createViewport } from '../../support/geoPdfFixtures.js';

const [NORTH_WEST, NORTH_EAST, SOUTH_EAST, SOUTH_WEST] = [
  [47.01, 10],
  [47.01, 10.03],
  [47, 10.03],
  [47, 10],
];
const PAGE_CORNERS = [NORTH_WEST, NORTH_EAST, SOUTH_EAST, SOUTH_WEST];

async function readPage(page, options) {
  return readGeoPdfPage(await createPdf([page], options), 1);
}

async function expectCorners(page, expectedCorners, toleranceM = 0.01) {
  const { corners } = await readPage(page);
  expect(measureCornerErrorM(corners, expectedCorners)).toBeLessThan(toleranceM);
}

test('a viewport gives the corners of the page', async () => {
  await expectCorners({ VP: [createViewport()] }, PAGE_CORNERS);
});

test('a viewport inside an object stream is found', async () => {
  const { corners } = await readPage({ VP: [createViewport()] }, { useObjectStreams: true });
  expect(measureCornerErrorM(corners, PAGE_CORNERS)).toBeLessThan(0.01);
});

test('the margins around a viewport are extrapolated', async () => {
  const viewport = createViewport({
    box: [50, 25, 150, 75],
    groundPoints: [47.0025, 10.0075, 47.0075, 10.0075, 47.0075, 10.0225, 47.0025, 10.0225],
  });
  await expectCorners({ VP: [viewport] }, PAGE_CORNERS);
});

test('the largest viewport is used, not an inset', async () => {
  const inset = createViewport({ box: [0, 0, 20, 10], groundPoints: [0, 0, 1, 0, 1, 1, 0, 1] });
  await expectCorners({ VP: [inset, createViewport(), inset] }, PAGE_CORNERS);
});

test.each([
  ['reverses the unit square', [0, 1, 0, 0, 1, 0, 1, 1]],
  ['leaves the unit square upright', [0, 0, 0, 1, 1, 1, 1, 0]],
])('a reversed BBox that %s gives an unmirrored map', async (_, unitPoints) => {
  await expectCorners(
    { VP: [createViewport({ box: [0, 100, 200, 0], unitPoints })] },
    PAGE_CORNERS,
  );
});

test.each([
  [90, [SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_EAST]],
  [180, [SOUTH_EAST, SOUTH_WEST, NORTH_WEST, NORTH_EAST]],
  [-90, [NORTH_EAST, SOUTH_EAST, SOUTH_WEST, NORTH_WEST]],
])('a page rotation of %i° rotates the corners with the image', async (rotationDeg, corners) => {
  await expectCorners({ rotationDeg, VP: [createViewport()] }, corners);
});

test('the crop box bounds the image', async () => {
  await expectCorners({ CropBox: [100, 50, 250, 100], VP: [createViewport()] }, [
    [47.01, 10.015],
    NORTH_EAST,
    [47.005, 10.03],
    [47.005, 10.015],
  ]);
});

test('a map can cross the antimeridian', async () => {
  const groundPoints = [-17, 179.99, -16.99, 179.99, -16.99, -179.99, -17, -179.99];
  await expectCorners({ VP: [createViewport({ groundPoints })] }, [
    [-16.99, 179.99],
    [-16.99, -179.99],
    [-17, -179.99],
    [-17, 179.99],
  ]);
});

describe('a PDF whose second page is georeferenced', () => {
  const groundPoints = [-23, -45, -22.99, -45, -22.99, -44.98, -23, -44.98];
  const readBothPages = async () =>
    readGeoPdfPages(await createPdf([{}, { VP: [createViewport({ groundPoints })] }]));

  test('has no georeference for the first page', async () => {
    expect((await readBothPages())[0]).toBeNull();
  });

  test('has the corners of the second page', async () => {
    const { corners } = (await readBothPages())[1];
    expect(measureCornerErrorM(corners, [[-22.99, -45]])).toBeLessThan(0.01);
  });
});

test('the drawing scale of a CAD plan is not georeferencing', async () => {
  const viewport = { BBox: [0, 0, 200, 100], Measure: { Subtype: 'RL' } };
  expect(await readPage({ VP: [viewport] })).toBeNull();
});

const UNKNOWN_DATUM_WKT =
  'GEOGCS["Island",DATUM["Island_1901",SPHEROID["Bessel 1841",6377397.155,299.1528128]],' +
  'PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]]';

test.each([
  ['an unknown datum', 'unknownDatum', { system: { WKT: createPdfString(UNKNOWN_DATUM_WKT) } }],
  ['an unknown EPSG code', 'unknownProjection', { system: { EPSG: 99999 } }],
  ['a mirrored map', 'invalidGeoreference', { unitPoints: [0, 1, 0, 0, 1, 0, 1, 1] }],
  ['a missing ground point', 'invalidGeoreference', { groundPoints: [47, 10, 47.01, 10] }],
  [
    'contradictory points',
    'invalidGeoreference',
    { groundPoints: [47, 10, 47.01, 10, 47.02, 10.03, 47, 10.03] },
  ],
  ['a continent in degrees', 'areaTooLarge', { groundPoints: [35, -10, 70, -10, 70, 40, 35, 40] }],
])('%s is refused as %s', async (_, code, viewportFields) => {
  await expect(readPage({ VP: [createViewport(viewportFields)] })).rejects.toMatchObject({ code });
});

test('an unreadable page does not hide the other pages', async () => {
  const bytes = await createPdf([
    { VP: [createViewport({ system: { EPSG: 99999 } })] },
    { VP: [createViewport()] },
  ]);
  expect((await readGeoPdfPages(bytes)).map(Boolean)).toEqual([false, true]);
});

// Expected value: EPSG transformation 15929, by cs2cs of PROJ 9.1.
test('the corners are shifted from the datum of the viewport to WGS 84', async () => {
  const wkt =
    'GEOGCS["BD72",DATUM["D_Belge_1972",SPHEROID["International_1924",6378388,297]],' +
    'PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]]';
  const groundPoints = [50.5, 4, 50.51, 4, 50.51, 4.03, 50.5, 4.03];
  const viewport = createViewport({ groundPoints, system: { WKT: createPdfString(wkt) } });
  await expectCorners({ VP: [viewport] }, [[50.5094478, 4.0012505]], 0.1);
});

describe('grid coordinates as ground points', () => {
  const EASTINGS_FIRST = [550000, 5276000, 550000, 5277000, 552000, 5277000, 552000, 5276000];
  const NORTHINGS_FIRST = [5276000, 550000, 5277000, 550000, 5277000, 552000, 5276000, 552000];
  const createGridPage = (fields) => ({
    VP: [createViewport({ system: { EPSG: 26910 }, ...fields })],
  });

  // Expected values: cs2cs EPSG:26910 EPSG:4269, PROJ 9.1.
  test.each([
    ['eastings', EASTINGS_FIRST],
    ['northings', NORTHINGS_FIRST],
  ])('are read with the %s first', async (_, groundPoints) => {
    const expectedCorners = [
      [47.64446612, -122.33427809],
      [47.64430852, -122.30765118],
      [47.63531143, -122.30777004],
      [47.63546898, -122.33439238],
    ];
    await expectCorners(createGridPage({ groundPoints }), expectedCorners, 0.1);
  });

  test('are refused in a reversed box, where their order is ambiguous', async () => {
    await expect(
      readPage(createGridPage({ groundPoints: EASTINGS_FIRST, box: [0, 100, 200, 0] })),
    ).rejects.toMatchObject({ code: 'invalidGeoreference' });
  });
});

test('a projection that encryption has garbled is refused as encrypted', async () => {
  const bytes = await createPdf([
    { VP: [createViewport({ system: { WKT: createPdfString('q#7') } })] },
  ]);
  const text = strFromU8(bytes, true).replace('/Root', '/Encrypt << /V 1 >> /Root');
  await expect(readGeoPdfPage(strToU8(text, true), 1)).rejects.toMatchObject({
    code: 'encryptedPdf',
  });
});
