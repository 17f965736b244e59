import { readGeoPdfPage } from '../../../formats/geopdf/readGeoPdf.js';
import { measureCornerErrorM } from '../../support/cornerErrors.js';
import { createPdf, createPdfString, createViewport } from '../../support/geoPdfFixtures.js';

// Expected values are the top left corner, from cs2cs of PROJ 9.1.

function convertToPdfStrings(entries) {
  return Object.fromEntries(
    Object.entries(entries).map(([key, value]) => [key, createPdfString(value)]),
  );
}

const UTM_10N = { ProjectionType: 'UT', Zone: 10, Hemisphere: 'N', Datum: 'NAR-C' };

function createFrame(projection, [originX, originY] = [550000, 5276000]) {
  return {
    CTM: [10, 0, 0, 10, originX, originY].map(createPdfString),
    Neatline: [0, 0, 0, 100, 200, 100, 200, 0].map(createPdfString),
    Projection: convertToPdfStrings(projection),
  };
}

async function measureTopLeftErrorM(page, expectedCorner) {
  const { corners } = await readGeoPdfPage(await createPdf([page]), 1);
  return measureCornerErrorM(corners, [expectedCorner]);
}

const UTM_10N_CORNER = [47.64446612, -122.33427809];

test('numbers can be strings', async () => {
  const page = { LGIDict: createFrame(UTM_10N) };
  expect(await measureTopLeftErrorM(page, UTM_10N_CORNER)).toBeLessThan(0.1);
});

test('registration points replace a missing CTM', async () => {
  const Registration = [
    [0, 0, 550000, 5276000],
    [200, 0, 552000, 5276000],
    [0, 50, 550000, 5276500],
  ];
  const page = { LGIDict: { Registration, Projection: convertToPdfStrings(UTM_10N) } };
  expect(await measureTopLeftErrorM(page, UTM_10N_CORNER)).toBeLessThan(0.1);
});

test('the frame with the largest neatline is used', async () => {
  const inset = { ...createFrame(UTM_10N, [400000, 0]), Neatline: [0, 0, 0, 9, 9, 9, 9, 0] };
  const page = { LGIDict: [inset, createFrame(UTM_10N)] };
  expect(await measureTopLeftErrorM(page, UTM_10N_CORNER)).toBeLessThan(0.1);
});

test('an LGIDict is used when the page’s viewport is unreadable', async () => {
  const page = { VP: [createViewport({ system: {} })], LGIDict: createFrame(UTM_10N) };
  expect(await measureTopLeftErrorM(page, UTM_10N_CORNER)).toBeLessThan(0.1);
});

test('a southern UTM zone has its false northing', async () => {
  const projection = { ProjectionType: 'UT', Zone: 56, Hemisphere: 'S', Datum: 'WGE' };
  const page = { LGIDict: createFrame(projection, [330000, 6246000]) };
  expect(await measureTopLeftErrorM(page, [-33.9036969, 151.16132648])).toBeLessThan(0.1);
});

test.each([
  ['Arizona', 12, [400000, 3980000], [35.97011389, -112.10982103]],
  ['Alaska', 6, [400000, 6800000], [61.33149671, -148.87075922]],
])('NAD27 gets the datum shift of %s whatever its label', async (_, Zone, origin, corner) => {
  const page = { LGIDict: createFrame({ ProjectionType: 'UT', Zone, Datum: 'NAS-E' }, origin) };
  expect(await measureTopLeftErrorM(page, corner)).toBeLessThan(0.1);
});

test.each([
  ['projection type', { ...UTM_10N, ProjectionType: 'VA' }],
  ['datum code', { ...UTM_10N, Datum: 'XYZ' }],
  ['zone', { ProjectionType: 'UT', Datum: 'WGE' }],
])('an unknown %s is refused', async (_, projection) => {
  const bytes = await createPdf([{ LGIDict: createFrame(projection) }]);
  await expect(readGeoPdfPage(bytes, 1)).rejects.toMatchObject({ code: 'unknownProjection' });
});
