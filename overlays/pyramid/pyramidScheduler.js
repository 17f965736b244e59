import { getOverviewLevel } from '../../formats/pyramid.js';
import { CancellationError } from '../../formats/taskControl.js';
import { attemptCleanup } from '../../storage/writeFailure.js';
import { withDecodeLock } from '../services/imageDecoding.js';
import { buildLevel } from './buildLevel.js';
import { createOverlayImage, inspectOverlayImage } from './pyramidFiles.js';

/** Every overview comes before any finer level; within each kind the newest overlay comes first. */
function selectNextOverlay(overlays, images) {
  const pendingOverlays = overlays.filter(({ id }) => images[id]?.status === 'building').reverse();
  return (
    pendingOverlays.find(({ id }) => images[id].finestReadyLevel === null) ?? pendingOverlays[0]
  );
}

/**
 * Keeps an OverlayImage in `imageStore` for every overlay of `recordStore`, and builds the missing
 * pyramid levels one at a time. Removing an overlay's entry makes it read that overlay's files
 * again. Returns the function that stops it.
 */
export function startPyramidScheduler({ drivers, recordStore, imageStore }) {
  const { fileStore, imageProcessor } = drivers;
  // The file that each entry of `imageStore` describes. A restore keeps ids and changes paths.
  const filePathsById = new Map();
  let stepController = null;
  let isStopped = false;

  const getOverlays = () => recordStore.getState().overlays;
  const isCurrent = ({ id, filePath }) => filePathsById.get(id) === filePath;

  function reportFailure(overlay, finestReadyLevel, error) {
    console.warn(`The pyramid of ${overlay.filePath} could not be built.`, error);
    return { ...createOverlayImage(fileStore, overlay, finestReadyLevel), status: 'failed' };
  }

  async function inspectOverlays(overlays) {
    const images = await Promise.all(
      overlays.map((overlay) =>
        inspectOverlayImage(fileStore, overlay).catch((error) =>
          reportFailure(overlay, null, error),
        ),
      ),
    );
    overlays.forEach((overlay, index) => {
      if (isCurrent(overlay)) imageStore.setOverlayImage(overlay.id, images[index]);
    });
  }

  async function buildNextLevel(overlay, controller) {
    let image = imageStore.getState()[overlay.id];
    const { finestReadyLevel } = image;
    const level = finestReadyLevel === null ? getOverviewLevel(overlay) : finestReadyLevel - 1;
    try {
      await withDecodeLock(
        imageProcessor,
        () => buildLevel(drivers, overlay, level, controller.signal),
        () => controller.abort(),
      );
      image = createOverlayImage(fileStore, overlay, level);
    } catch (error) {
      const isInterrupted = error instanceof CancellationError || !isCurrent(overlay);
      if (!isInterrupted) image = reportFailure(overlay, finestReadyLevel, error);
    }
    if (isCurrent(overlay)) {
      imageStore.setOverlayImage(overlay.id, image);
    } else {
      // A tile can have been written after the record store removed the directory.
      await attemptCleanup(() => fileStore.remove(image.directoryUri));
    }
  }

  function selectStep() {
    const images = imageStore.getState();
    const uninspectedOverlays = getOverlays().filter(({ id }) => !images[id]);
    if (uninspectedOverlays.length > 0) return () => inspectOverlays(uninspectedOverlays);
    const overlay = selectNextOverlay(getOverlays(), images);
    return overlay && ((controller) => buildNextLevel(overlay, controller));
  }

  async function runSteps() {
    if (stepController) return;
    for (let step = selectStep(); step && !isStopped; step = selectStep()) {
      stepController = new AbortController();
      await step(stepController);
    }
    stepController = null;
  }

  function synchronizeOverlays() {
    const currentPaths = new Map(getOverlays().map(({ id, filePath }) => [id, filePath]));
    const changedIds = [...new Set([...filePathsById.keys(), ...currentPaths.keys()])].filter(
      (id) => filePathsById.get(id) !== currentPaths.get(id),
    );
    if (changedIds.length === 0) return;
    stepController?.abort();
    filePathsById.clear();
    currentPaths.forEach((filePath, id) => filePathsById.set(id, filePath));
    const images = { ...imageStore.getState() };
    changedIds.forEach((id) => delete images[id]);
    imageStore.setState(images, true);
  }

  const unsubscribeFromImages = imageStore.subscribe(runSteps);
  const unsubscribeFromRecords = recordStore.subscribe((state, previousState) => {
    if (state.overlays !== previousState.overlays) synchronizeOverlays();
  });
  synchronizeOverlays();

  return function stopScheduler() {
    isStopped = true;
    stepController?.abort();
    unsubscribeFromImages();
    unsubscribeFromRecords();
  };
}
