import fc from 'fast-check';

import { createByteSource } from '../../../formats/byteSource.js';
import { concatenateBytes } from '../../../formats/concatenateBytes.js';
import { createControlPoints } from '../../../formats/georeference.js';
import { readKmz } from '../../../formats/kml/readKmz.js';
import { writeKmz } from '../../../formats/kml/writeKmz.js';
import { createZipWriter } from '../../../formats/zip/createZipWriter.js';
import { computeDestination, computeDistance } from '../../../geodesy/greatCircle.js';
import { fitTransform, listImageCorners, projectImagePoint } from '../../../geodesy/transform.js';
import { createAlignedOverlay } from '../../support/records.js';

async function exportAndImport(overlay) {
  const chunks = [];
  const imageSource = createByteSource(new Uint8Array([1, 2, 3]));
  await writeKmz(
    createZipWriter((bytes) => chunks.push(bytes)),
    { overlay, imageSource },
  );
  return (await readKmz(createByteSource(concatenateBytes(chunks)))).overlays[0];
}

test('a projective overlay anywhere on Earth re-imports to within 1 m', async () => {
  const arbitraryPlacement = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    radiiM: fc.array(fc.integer({ min: 4000, max: 5000 }), { minLength: 4, maxLength: 4 }),
  });
  const property = fc.asyncProperty(
    arbitraryPlacement,
    async ({ azimuthDeg, radiiM, ...center }) => {
      const points = listImageCorners({ widthPx: 1000, heightPx: 800 }).map((corner, index) => ({
        ...corner,
        ...computeDestination(center, radiiM[index], azimuthDeg + 90 * index),
      }));
      const { overlay } = createAlignedOverlay({}, points);
      const { georeference } = await exportAndImport(overlay);
      const { transform } = fitTransform(createControlPoints(georeference, overlay), overlay);
      const pixel = { imgX: 420, imgY: 310 };
      const errorM = computeDistance(
        projectImagePoint(overlay.transform, pixel),
        projectImagePoint(transform, pixel),
      );
      expect(errorM).toBeLessThan(1);
    },
  );
  await fc.assert(property, {
    seed: 5,
    numRuns: 40,
    examples: [[{ lat: -17, lon: 180, azimuthDeg: 10, radiiM: [4000, 4500, 5000, 4200] }]],
  });
});

test('a name with markup stays text', async () => {
  const name = '<b>Tom & "Jerry"</b> ]]>';
  expect((await exportAndImport(createAlignedOverlay({ name }).overlay)).name).toBe(name);
});

test('the opacity is preserved', async () => {
  const { overlay } = createAlignedOverlay({ opacity: 0.85 });
  expect((await exportAndImport(overlay)).opacity).toBe(0.85);
});

test('the crop is preserved as fractions of the image', async () => {
  const cropPolygon = listImageCorners({ widthPx: 500, heightPx: 200 });
  const imported = await exportAndImport(createAlignedOverlay({ cropPolygon }).overlay);
  expect(imported.cropPolygon[2]).toEqual({ x: 0.5, y: 0.25 });
});
