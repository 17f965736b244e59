import { createFakeImageBytes } from '../../dev/fakes/fakeImageFormat.js';
import { DRIVER_IMPLEMENTATIONS } from './driverImplementations.js';

const MAX_SIDE_PX = 8000;

describe.each(DRIVER_IMPLEMENTATIONS)('%s imageProcessor', (_name, createDrivers) => {
  let drivers;
  let controls;

  beforeEach(() => {
    ({ drivers, controls } = createDrivers());
  });

  async function decodeBytes(bytes) {
    const uri = drivers.fileStore.getCacheUri('input');
    await drivers.fileStore.writeFile(uri, bytes);
    return drivers.imageProcessor.decodeImage(uri, { maxSidePx: MAX_SIDE_PX });
  }

  const decodeImageOfSize = (widthPx, heightPx) =>
    decodeBytes(createFakeImageBytes({ widthPx, heightPx }));

  test('a small image keeps its size', async () => {
    expect(await decodeImageOfSize(640, 480)).toMatchObject({ widthPx: 640, heightPx: 480 });
  });

  test('a large image is scaled to the limit on its long side', async () => {
    expect(await decodeImageOfSize(12_000, 16_000)).toMatchObject({
      widthPx: 6000,
      heightPx: 8000,
    });
  });

  test('bytes that are not an image reject', async () => {
    await expect(decodeBytes('not an image at all')).rejects.toThrow();
  });

  test('a resized image has exactly the requested size', async () => {
    const size = { widthPx: 126, heightPx: 94 };
    expect(await (await decodeImageOfSize(1001, 751)).resize(size)).toMatchObject(size);
  });

  test('a saved crop decodes to the size of its region', async () => {
    const image = await decodeImageOfSize(640, 480);
    const tile = await image.crop({ x: 512, y: 0, widthPx: 128, heightPx: 480 });
    const uri = drivers.fileStore.getDocumentUri('pyramids/one/0.jpg');
    await tile.save(uri, { format: 'jpeg', quality: 0.8 });
    const savedTile = await drivers.imageProcessor.decodeImage(uri, { maxSidePx: MAX_SIDE_PX });
    expect(savedTile).toMatchObject({ widthPx: 128, heightPx: 480 });
  });

  test('a crop that ends outside the image rejects', async () => {
    const image = await decodeImageOfSize(640, 480);
    const region = { x: 512, y: 0, widthPx: 512, heightPx: 480 };
    await expect(image.crop(region)).rejects.toThrow('exceeds the 640x480 image');
  });

  test('a released image rejects a resize', async () => {
    const image = await decodeImageOfSize(640, 480);
    image.release();
    await expect(image.resize({ widthPx: 64, heightPx: 48 })).rejects.toThrow();
  });

  test('releasing each returned image frees all native memory', async () => {
    const image = await decodeImageOfSize(9000, 6000);
    const level = await image.resize({ widthPx: 1000, heightPx: 667 });
    const tile = await level.crop({ x: 0, y: 0, widthPx: 512, heightPx: 512 });
    [image, level, tile].forEach((item) => item.release());
    expect(controls.getCallLog().unreleasedImages).toEqual([]);
  });
});
