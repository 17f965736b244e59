import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';

import { createByteSource } from '../../formats/byteSource.js';
import { readGeoPdfPage } from '../../formats/geopdf/readGeoPdf.js';
import { readKmz } from '../../formats/kml/readKmz.js';
import { RefusalError } from '../../formats/RefusalError.js';
import { createPdf, createPdfString, createViewport } from '../support/geoPdfFixtures.js';
import { createKmz, formatBoxOverlay } from '../support/kmzFixtures.js';
import { getMutationOptions } from '../support/mutationOptions.js';

const RUN_OPTIONS = getMutationOptions(150);
const INSERTIONS = ['', '0', '-', '9e99', '.', ' ', '<', '>', '/', '[', ']', '(', '&', '\0'];

const edits = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    removedCount: fc.nat(6),
    insertion: fc.constantFrom(...INSERTIONS),
  }),
  { minLength: 1, maxLength: 3 },
);

function applyEdits(text, editList) {
  return editList.reduce((result, { position, removedCount, insertion }) => {
    const index = position % result.length;
    return result.slice(0, index) + insertion + result.slice(index + removedCount);
  }, text);
}

async function expectCornersOrRefusal(readGeoreferences) {
  const outcome = await readGeoreferences().catch((error) => error);
  if (outcome instanceof Error) {
    expect(outcome).toBeInstanceOf(RefusalError);
    return;
  }
  const corners = outcome.filter(Boolean).flatMap((georeference) => georeference.corners);
  expect(corners.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)).toBe(true);
}

afterEach(() => jest.restoreAllMocks());

test('a mutated KML gives valid corners or a named refusal', async () => {
  const content = `${formatBoxOverlay({ rotation: 5 })}<Folder>${formatBoxOverlay({ west: 10.02, east: 10.04 })}
    <GroundOverlay><Icon><href>map.png</href></Icon><gx:LatLonQuad>
    <coordinates>11,47 11.02,47 11.02,47.01 11,47.01</coordinates></gx:LatLonQuad></GroundOverlay></Folder>`;
  const property = fc.asyncProperty(edits, (editList) =>
    expectCornersOrRefusal(async () => {
      const { overlays } = await readKmz(
        createByteSource(createKmz(applyEdits(content, editList))),
      );
      return overlays.map(({ georeference }) => georeference);
    }),
  );
  await fc.assert(property, RUN_OPTIONS);
});

test('a mutated GeoPDF gives valid corners or a named refusal', async () => {
  // pdf-lib warns about each invalid object that it skips.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const LGIDict = {
    CTM: [10, 0, 0, 10, 550000, 5276000],
    Projection: { ProjectionType: createPdfString('UT'), Zone: 10, Datum: createPdfString('NAS') },
  };
  const text = strFromU8(await createPdf([{ VP: [createViewport()], LGIDict }]), true);
  const property = fc.asyncProperty(edits, (editList) =>
    expectCornersOrRefusal(async () => [
      await readGeoPdfPage(strToU8(applyEdits(text, editList), true), 1),
    ]),
  );
  await fc.assert(property, RUN_OPTIONS);
});
