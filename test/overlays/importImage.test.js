import { crc32 } from 'node:zlib';

import { createFakeImageBytes } from '../../dev/fakes/createFakeDrivers.js';
import { CancellationError } from '../../formats/taskControl.js';
import { importImage } from '../../overlays/services/importImage.js';
import { createImportContext } from './importContext.js';

const SIZE = { widthPx: 1200, heightPx: 900 };

let context;
beforeEach(async () => {
  context = await createImportContext();
});

async function expectRollback() {
  expect(context.recordStore.getState().overlays).toEqual([]);
  expect(await context.listWrittenFiles()).toEqual([]);
  expect(context.controls.getCallLog().unreleasedImages).toEqual([]);
}

test('an image becomes a visible unaligned overlay at 70% opacity', async () => {
  await context.addImage(SIZE);
  expect(context.recordStore.getState().overlays).toMatchObject([
    { ...SIZE, name: 'Park map', state: 'unaligned', visible: true, opacity: 0.7 },
  ]);
});

test('an image over 8,000 px is downscaled', async () => {
  const overlay = await context.addImage({ widthPx: 5000, heightPx: 10_000 });
  expect(overlay).toMatchObject({ widthPx: 4000, heightPx: 8000 });
});

test.each([
  ['png', /\.png$/],
  ['jpeg', /\.jpg$/],
])('a %s source is stored in the same format', async (format, expectedPath) => {
  expect((await context.addImage({ ...SIZE, format })).filePath).toMatch(expectedPath);
});

test('imageCrc32 is the checksum of the stored file', async () => {
  const { filePath, imageCrc32 } = await context.addImage(SIZE);
  const { fileStore } = context.drivers;
  expect(imageCrc32).toBe(crc32(await fileStore.readBytes(fileStore.getDocumentUri(filePath))));
});

test('a new overlay gets the highest sortOrder', async () => {
  const firstOverlay = await context.addImage(SIZE);
  expect((await context.addImage(SIZE)).sortOrder).toBeGreaterThan(firstOverlay.sortOrder);
});

test('an undecodable image is an unsupported file and is rolled back', async () => {
  const source = await context.writeSource(createFakeImageBytes(SIZE).subarray(0, 12));
  await expect(importImage(context, source)).rejects.toThrow('Unsupported file');
  await expectRollback();
});

test('an image type that the system cannot decode is named', async () => {
  const source = await context.writeSource(Uint8Array.from([0x49, 0x49, 0x2a, 0, 8, 0, 0, 0]));
  await expect(importImage(context, source)).rejects.toMatchObject({
    detail: expect.stringContaining('TIFF'),
  });
});

test('an image too small to hold two control points is refused', async () => {
  await expect(context.addImage({ widthPx: 16, heightPx: 16 })).rejects.toThrow('too small');
  await expectRollback();
});

test('a file over 200 MB is refused without being read', async () => {
  const read = jest.fn();
  context.drivers.fileStore.openReader = async () => ({ size: 200_000_001, read, close() {} });
  await expect(context.addImage(SIZE)).rejects.toThrow('too large');
  expect(read).not.toHaveBeenCalled();
});

test('an image whose pyramid would not fit on the disk is refused', async () => {
  context.controls.setFreeByteCount(20_000_000);
  await expect(context.addImage({ widthPx: 8000, heightPx: 6000 })).rejects.toThrow(
    'Not enough storage space',
  );
  await expectRollback();
});

test.each([0, 0.4, 0.99])('cancelling past progress %d rolls back', async (fraction) => {
  const controller = new AbortController();
  const onProgress = (progress) => progress > fraction && controller.abort();
  await expect(context.addImage(SIZE, { signal: controller.signal, onProgress })).rejects.toThrow(
    CancellationError,
  );
  await expectRollback();
});
