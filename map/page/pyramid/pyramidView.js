import { getOverviewFileName } from '../../../formats/pyramid.js';
import {
  applyHomography,
  computeHomography,
  invertHomography,
} from '../../../geodesy/homography.js';
import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { clipPolygonToFrame } from '../clipping.js';
import { appendElement } from '../dom.js';
import { loadImage } from './imageLoading.js';
import { createRaster } from './raster.js';
import { planRaster } from './rasterPlan.js';

const MAX_PIXEL_RATIO = 2;
// Rounding leaves terms of about 1e-16, which would cost the compositor its axis-aligned path.
const MIN_MATRIX_TERM = 1e-10;

function formatMatrix3d(homography) {
  const [a, b, c, d, e, f, g, h, i] = homography.map((term) =>
    Math.abs(term) < MIN_MATRIX_TERM ? 0 : term,
  );
  return `matrix3d(${[a, d, 0, g, b, e, 0, h, 0, 0, 1, 0, c, f, 0, i].join(',')})`;
}

// Safari allocates a layer by its CSS size times the device's pixel ratio.
function computeCssSize({ width, height }) {
  return {
    width: Math.ceil(width / devicePixelRatio),
    height: Math.ceil(height / devicePixelRatio),
  };
}

/** The image points at the corners of a plan's canvas. */
function listCanvasCorners({ basis, rectangle }) {
  const rasterToImage = invertHomography(basis);
  return listRectangleCorners(rectangle).map((corner) => applyHomography(rasterToImage, corner));
}

/** Draws one image from its pyramid, onto any convex quadrilateral of the screen. */
export function createPyramidView(parent, { requestRender, waitForDrawTurn }) {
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
    raster?.dispose();
    raster = null;
    element.ariaBusy = 'false';
  }

  function replaceRaster(source, plan) {
    const previous = raster;
    const next = createRaster({
      source,
      overview: overview.image,
      plan,
      previous,
      waitForDrawTurn,
    });
    releaseRaster();
    raster = next;
    isRasterOutdated = false;
    // The system can discard a canvas's pixels while the app is in the background.
    raster.element.addEventListener('contextrestored', invalidateRaster);
    const { width, height } = computeCssSize(plan.rectangle);
    Object.assign(raster.element.style, { width: `${width}px`, height: `${height}px` });
    raster.element.dataset.imageCorners = JSON.stringify(listCanvasCorners(plan));
    element.append(raster.element);
    element.ariaBusy = 'true';
    next.completion.finally(() => {
      if (raster === next) element.ariaBusy = 'false';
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
      isCrowded: source.isCrowded,
    };
    const plan = planRaster(isRasterOutdated ? null : raster?.plan, view);
    if (plan !== raster?.plan) replaceRaster(source, plan);

    const canvasToScreen = computeHomography(
      listRectangleCorners(computeCssSize(plan.rectangle)),
      listCanvasCorners(plan).map((corner) => applyHomography(imageToScreen, corner)),
    );
    raster.element.style.transform = formatMatrix3d(canvasToScreen);
    raster.element.style.opacity = source.opacity;
  }

  function dispose() {
    overview = { key: null, image: null };
    releaseRaster();
  }

  return {
    element,
    dispose,

    /** `source` is a MapImage with `opacity`, and optionally a `resolution` factor and `isCrowded`. */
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
