import { createFakeImageBytes } from '../../dev/fakes/createFakeDrivers.js';
import { importKmz } from '../../overlays/georeferenced/importKmz.js';
import { exportKmz, exportPackage } from '../../overlays/services/exportOverlay.js';
import { importPackage } from '../../overlays/services/importPackage.js';
import { createKmz, formatBoxOverlay } from '../support/kmzFixtures.js';
import { createImportContext } from './importContext.js';

const SIZE = { widthPx: 800, heightPx: 600 };
const IMAGE_BYTES = createFakeImageBytes(SIZE);
const DISTANT_BOX = { href: 'far.png', north: 48.01, south: 48 };

let context;
beforeEach(async () => {
  context = await createImportContext();
});

async function addKmz(boxes, files = { 'map.png': IMAGE_BYTES }) {
  const bytes = createKmz(boxes.map(formatBoxOverlay).join(''), files);
  return importKmz(context, await context.writeSource(bytes));
}

describe('a package', () => {
  test('keeps an alignment draft', async () => {
    const alignmentDraft = { points: [{ imgX: 5, imgY: 6, lat: 47, lon: 10 }] };
    const file = await exportPackage(context, {
      ...(await context.addImage(SIZE)),
      alignmentDraft,
    });
    const { overlays } = await importPackage(context, file);
    expect(overlays).toMatchObject([{ state: 'unaligned', alignmentDraft }]);
  });

  test('of a hidden overlay is imported as visible', async () => {
    const file = await exportPackage(context, {
      ...(await context.addImage(SIZE)),
      visible: false,
    });
    expect((await importPackage(context, file)).overlays[0].visible).toBe(true);
  });

  test.each([
    [0.35, 0.35],
    [0, 0.7],
  ])('with opacity %d is imported with opacity %d', async (opacity, expectedOpacity) => {
    const file = await exportPackage(context, { ...(await context.addImage(SIZE)), opacity });
    expect((await importPackage(context, file)).overlays[0].opacity).toBe(expectedOpacity);
  });

  test('whose image cannot be decoded is refused and rolled back', async () => {
    const file = await exportPackage(context, await context.addImage(SIZE));
    const filesBefore = await context.listWrittenFiles();
    context.drivers.imageProcessor.decodeImage = () => Promise.reject(new Error('Unknown codec.'));
    await expect(importPackage(context, file)).rejects.toThrow('Unsupported file');
    expect(await context.listWrittenFiles()).toEqual(filesBefore);
  });
});

describe('a KMZ', () => {
  test('with two separate maps adds two aligned overlays', async () => {
    await addKmz([{}, DISTANT_BOX], { 'map.png': IMAGE_BYTES, 'far.png': IMAGE_BYTES });
    const { overlays } = context.recordStore.getState();
    expect(overlays.map(({ state }) => state)).toEqual(['aligned', 'aligned']);
  });

  test('whose second image is damaged is rolled back', async () => {
    const files = { 'map.png': IMAGE_BYTES, 'far.png': 'not an image' };
    await expect(addKmz([{}, DISTANT_BOX], files)).rejects.toThrow('Unsupported file');
    expect(await context.listWrittenFiles()).toEqual([]);
  });

  test('with one linked image adds the other and warns', async () => {
    const result = await addKmz([{}, { ...DISTANT_BOX, href: 'https://maps.invalid/far.png' }]);
    expect(result).toMatchObject({
      overlays: [{ state: 'aligned' }],
      warnings: [expect.stringContaining('web link')],
    });
  });

  test('gives the reason for an unaligned map that is not its last', async () => {
    const tinyImageBytes = createFakeImageBytes({ widthPx: 4, heightPx: 4 });
    const files = { 'map.png': tinyImageBytes, 'far.png': IMAGE_BYTES };
    expect(await addKmz([{}, DISTANT_BOX], files)).toMatchObject({
      overlays: [{ state: 'unaligned' }, { state: 'aligned' }],
      alignmentNotice: expect.stringContaining('does not fit its image'),
    });
  });

  test('that is fully transparent gets the default opacity', async () => {
    const { overlays } = await addKmz([{ markup: '<color>00ffffff</color>' }]);
    expect(overlays[0].opacity).toBe(0.7);
  });

  test('keeps the crop through export and import', async () => {
    const cropPolygon = [
      { imgX: 100, imgY: 75 },
      { imgX: 400, imgY: 75 },
      { imgX: 400, imgY: 300 },
      { imgX: 200, imgY: 450 },
    ];
    const [overlay] = (await addKmz([{}])).overlays;
    const { overlays } = await importKmz(
      context,
      await exportKmz(context, { ...overlay, cropPolygon }),
    );
    expect(overlays[0].cropPolygon).toEqual(cropPolygon);
  });

  test('is not exported to a full disk', async () => {
    const [overlay] = (await addKmz([{}])).overlays;
    context.controls.setFreeByteCount(0);
    await expect(exportKmz(context, overlay)).rejects.toThrow('Not enough storage space');
  });
});
