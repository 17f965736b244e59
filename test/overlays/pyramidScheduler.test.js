import { readFakeImageSize } from '../../dev/fakes/fakeImageFormat.js';
import { startPyramidScheduler } from '../../overlays/pyramid/pyramidScheduler.js';
import { deleteOverlay } from '../../overlays/services/overlayChanges.js';
import { createOverlayImageStore } from '../../storage/overlayImageState.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { createImportContext } from './importContext.js';

// Levels: 2101×1030 in 5×3 tiles, 1051×515 in 3×2 tiles, and the overview at 526×258.
const SIZE = { widthPx: 2101, heightPx: 1030 };
const TILE_COUNT = 21;
const TILE_NAME_PATTERN = /\d_\d_\d\.png$/;

let context;
let fileStore;
let stopScheduler;
let writtenNames;
let onWrite;

beforeEach(async () => {
  context = await createImportContext();
  ({ fileStore } = context.drivers);
  writtenNames = [];
  onWrite = null;
  const { writeFile } = fileStore;
  fileStore.writeFile = async (uri, content) => {
    const name = uri.split('/').at(-1);
    await onWrite?.(name);
    writtenNames.push(name);
    await writeFile(uri, content);
  };
});

afterEach(() => stopScheduler());

/** Starts a scheduler with empty runtime state, as a start of the app does. */
function startScheduler() {
  stopScheduler?.();
  const imageStore = createOverlayImageStore();
  stopScheduler = startPyramidScheduler({ ...context, imageStore });
  const waitForStatus = ({ id }, status) =>
    new Promise((resolve) => {
      function resolveOnStatus(images) {
        if (images[id]?.status === status) resolve(images[id]);
      }
      imageStore.subscribe(resolveOnStatus);
      resolveOnStatus(imageStore.getState());
    });
  return { imageStore, waitForStatus };
}

/** Runs `action` just before the file `fileName` is first written; resolves to its result. */
function runBeforeWrite(fileName, action) {
  return new Promise((resolve) => {
    onWrite = async (name) => {
      if (name !== fileName) return;
      onWrite = null;
      resolve(await action());
    };
  });
}

const countTiles = (names) => names.filter((name) => TILE_NAME_PATTERN.test(name)).length;

test('levels become ready from coarse to fine', async () => {
  const overlay = await context.addImage(SIZE);
  const { imageStore, waitForStatus } = startScheduler();
  const levels = [];
  imageStore.subscribe((images) => levels.push(images[overlay.id].finestReadyLevel));
  await waitForStatus(overlay, 'ready');
  expect(levels).toEqual([null, 2, 1, 0]);
});

test.each([
  ['overview.png', { widthPx: 526, heightPx: 258 }],
  ['1_2_1.png', { widthPx: 27, heightPx: 3 }],
  ['0_4_2.png', { widthPx: 53, heightPx: 6 }],
])('%s has the size that the map page expects', async (fileName, expectedSize) => {
  const image = await startScheduler().waitForStatus(await context.addImage(SIZE), 'ready');
  const bytes = await fileStore.readBytes(`${image.directoryUri}/${fileName}`);
  expect(readFakeImageSize(bytes)).toEqual(expectedSize);
});

test('every overview is built before any tile', async () => {
  const overlay = await context.addImage(SIZE);
  await context.addImage(SIZE);
  await startScheduler().waitForStatus(overlay, 'ready');
  const lastOverviewIndex = writtenNames.lastIndexOf('overview.png');
  expect(countTiles(writtenNames.slice(0, lastOverviewIndex))).toBe(0);
});

test('a complete pyramid is not written again after a restart', async () => {
  const overlay = await context.addImage(SIZE);
  await startScheduler().waitForStatus(overlay, 'ready');
  writtenNames = [];
  await startScheduler().waitForStatus(overlay, 'ready');
  expect(writtenNames).toEqual([]);
});

test('an interrupted level resumes at the last tile that was written', async () => {
  const overlay = await context.addImage(SIZE);
  startScheduler();
  await runBeforeWrite('0_3_2.png', () => stopScheduler());
  await new Promise((resolve) => setTimeout(resolve));
  writtenNames = [];
  await startScheduler().waitForStatus(overlay, 'ready');
  expect(writtenNames).toEqual(['0_3_2.png', '0_4_2.png', '0.complete']);
});

test('a deleted pyramid is rebuilt after a restart', async () => {
  const overlay = await context.addImage(SIZE);
  await fileStore.remove((await startScheduler().waitForStatus(overlay, 'ready')).directoryUri);
  await startScheduler().waitForStatus(overlay, 'ready');
  expect(countTiles(await context.listWrittenFiles())).toBe(TILE_COUNT);
});

test('an overlay without its image file has the status "missing"', async () => {
  const overlay = await context.addImage(SIZE);
  await fileStore.remove(fileStore.getDocumentUri(overlay.filePath));
  const image = await startScheduler().waitForStatus(overlay, 'missing');
  expect(image).toMatchObject({ thumbnailUri: null, finestReadyLevel: null });
});

test('an overlay deleted during its build leaves no tile', async () => {
  const otherOverlay = await context.addImage({ widthPx: 1100, heightPx: 40, format: 'jpeg' });
  const overlay = await context.addImage(SIZE);
  const { waitForStatus } = startScheduler();
  await runBeforeWrite('0_1_1.png', () => deleteOverlay(context.recordStore, overlay.id));
  await waitForStatus(otherOverlay, 'ready');
  expect(countTiles(await context.listWrittenFiles())).toBe(0);
});

test('an overlay restored under the same id gets the pyramid of its new file', async () => {
  const overlay = await context.addImage(SIZE);
  const { waitForStatus } = startScheduler();
  await waitForStatus(overlay, 'ready');
  const filePath = 'images/restored.png';
  await fileStore.writeFile(
    fileStore.getDocumentUri(filePath),
    await fileStore.readBytes(fileStore.getDocumentUri(overlay.filePath)),
  );
  await context.recordStore.replaceAllRecords({ overlays: [{ ...overlay, filePath }] });
  expect((await waitForStatus(overlay, 'ready')).directoryUri).toMatch(/pyramids\/restored$/);
});

test('an import interrupts the build, so that two large images are never in memory', async () => {
  const overlay = await context.addImage(SIZE);
  const { imageProcessor } = context.drivers;
  const { decodeImage } = imageProcessor;
  const unreleasedImages = [];
  imageProcessor.decodeImage = (...parameters) => {
    unreleasedImages.push(...context.controls.getCallLog().unreleasedImages);
    return decodeImage(...parameters);
  };
  const { waitForStatus } = startScheduler();
  const { importPromise } = await runBeforeWrite('0_0_0.png', () => ({
    importPromise: context.addImage(SIZE),
  }));
  await waitForStatus(await importPromise, 'ready');
  await waitForStatus(overlay, 'ready');
  expect(unreleasedImages).toEqual([]);
});

describe('when a tile cannot be written', () => {
  let overlay;
  let scheduler;

  silenceWarnings();
  beforeEach(async () => {
    overlay = await context.addImage(SIZE);
    runBeforeWrite('0_1_0.png', () => context.controls.setFreeByteCount(0));
    scheduler = startScheduler();
  });

  test('the coarser levels stay usable', async () => {
    expect((await scheduler.waitForStatus(overlay, 'failed')).finestReadyLevel).toBe(1);
  });

  test('removing the entry retries the build', async () => {
    await scheduler.waitForStatus(overlay, 'failed');
    context.controls.setFreeByteCount(1e9);
    scheduler.imageStore.setOverlayImage(overlay.id, undefined);
    await scheduler.waitForStatus(overlay, 'ready');
    expect(countTiles(await context.listWrittenFiles())).toBe(TILE_COUNT);
  });
});
