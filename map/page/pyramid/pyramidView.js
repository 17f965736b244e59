import { getOverviewFileName } from '../../../formats/pyramid.js';
import {
  applyHomography,
  computeHomography,
  invertHomography,
} from '../../../geodesy/homography.js';
import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { clipPolygonToFrame } from '../clipping.js';
import { appendElement } from '../dom.js';
import {
  appendCanvas,
  listCanvasCorners,
  releaseCanvas,
  transformCanvas,
} from './canvasElement.js';
import { loadImage } from './imageLoading.js';
import { createRaster } from './raster.js';
import { planRaster } from './rasterPlan.js';

const MAX_PIXEL_RATIO = 2;

/** Draws one image from its pyramid, onto any convex quadrilateral of the screen. */
export function createPyramidView(parent, { requestRender, waitForDrawSlot }) {
  const element = appendElement(parent, 'div', 'overlay');
  let overview = { key: null, image: null };
  let raster = null;
  let cropKey = null;
  let isRasterOutdated = false;

  // The ready level is part of the key because a rebuilt pyramid replaces files that failed to load.
  async function loadOverview({ directoryUri, extension, finestReadyLevel }) {
    const uri = `${directoryUri}/${getOverviewFileName(extension)}`;
    const key = `${uri} ${finestReadyLevel}`;
    if (key === overview.key) return;
    overview = { key, image: overview.image };
    element.ariaBusy = 'true';
    const image = await loadImage(uri);
    if (key !== overview.key) return;
    overview = { key, image };
    if (image) invalidateRaster();
    else releaseRaster();
  }

  function invalidateRaster() {
    isRasterOutdated = true;
    requestRender();
  }

  function releaseRaster() {
    raster?.cancel();
    if (raster) releaseCanvas(raster.canvas);
    raster = null;
    element.ariaBusy = 'false';
  }

  function replaceRaster(source, plan) {
    const previous = raster;
    const canvas = plan.reusesCanvas ? previous.canvas : appendCanvas(element, plan.rectangle);
    // The system can discard a canvas's pixels while the app is in the background.
    canvas.addEventListener('contextrestored', invalidateRaster);
    previous?.cancel();
    raster = createRaster({
      canvas,
      source,
      overview: overview.image,
      plan,
      previous,
      waitForDrawSlot,
    });
    if (previous && !plan.reusesCanvas) releaseCanvas(previous.canvas);
    isRasterOutdated = false;
    canvas.dataset.imageCorners = JSON.stringify(listCanvasCorners(plan));
    element.ariaBusy = 'true';
    raster.completion.finally(() => {
      if (raster?.plan === plan) element.ariaBusy = 'false';
    });
  }

  function drawImage(source, screenCorners, { frame, isMoving, isTurning }) {
    const imageCorners = listRectangleCorners({ width: source.widthPx, height: source.heightPx });
    const imageToScreen = computeHomography(imageCorners, screenCorners);
    const screenToImage = invertHomography(imageToScreen);
    // Corners beyond the latitude limit of the projection can coincide.
    if (!screenToImage.every(Number.isFinite)) return releaseRaster();
    const clipToView = (marginPx) =>
      clipPolygonToFrame(screenCorners, frame, marginPx).map((point) =>
        applyHomography(screenToImage, point),
      );
    const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO) * (source.resolution ?? 1);
    const view = {
      imageToScreen,
      clipToView,
      pixelRatio,
      isMoving,
      isTurning,
      hasHighOverdraw: source.hasHighOverdraw,
    };
    const plan = planRaster(isRasterOutdated ? null : raster?.plan, view);
    if (plan !== raster?.plan) replaceRaster(source, plan);

    transformCanvas(raster.canvas, plan, imageToScreen);
    raster.canvas.style.opacity = source.opacity;
  }

  function dispose() {
    overview = { key: null, image: null };
    releaseRaster();
  }

  return {
    element,
    dispose,

    /** `source` is a MapImage with `opacity`, and optionally `resolution` and `hasHighOverdraw`. */
    render(source, screenCorners, viewport) {
      const isInView = clipPolygonToFrame(screenCorners, viewport.frame, 0).length >= 3;
      if (!isInView || !Number.isInteger(source.image?.finestReadyLevel)) return dispose();
      loadOverview(source.image);
      if (!overview.image) return;
      const nextCropKey = JSON.stringify(source.cropPolygon ?? []);
      if (nextCropKey !== cropKey) releaseRaster();
      cropKey = nextCropKey;
      drawImage(source, screenCorners, viewport);
    },
  };
}
