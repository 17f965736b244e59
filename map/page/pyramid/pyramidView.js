import { getOverviewFileName } from '../../../formats/pyramid.js';
import {
  applyHomography,
  computeHomography,
  invertHomography,
} from '../../../geodesy/homography.js';
import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';
import { clipPolygonToFrame } from '../clipping.js';
import { appendElement } from '../dom.js';
import { listRectangleCorners, measureBounds } from '../planeGeometry.js';
import { computeTileWindow, containsRectangle, convertRectangle } from './tileWindow.js';
import { createWindowCanvas, loadImage } from './windowCanvas.js';

const MAX_PIXEL_RATIO = 2;
// While the camera moves, a level is kept this far from the ideal one instead of being redrawn.
const MOVING_LEVEL_TOLERANCE = 1.25;
// Rounding leaves perspective terms of about 1e-16, which cost the compositor its affine path.
const MIN_PERSPECTIVE_TERM = 1e-12;

function formatMatrix3d([a, b, c, d, e, f, ...lastRow]) {
  const [g, h, i] = lastRow.map((term) => (Math.abs(term) < MIN_PERSPECTIVE_TERM ? 0 : term));
  return `matrix3d(${[a, d, 0, g, b, e, 0, h, 0, 0, 1, 0, c, f, 0, i].join(',')})`;
}

function computeIdealLevel(imageToScreen, { x, y }) {
  const origin = applyHomography(imageToScreen, { x, y });
  const scaleX = measurePlaneDistance(origin, applyHomography(imageToScreen, { x: x + 1, y }));
  const scaleY = measurePlaneDistance(origin, applyHomography(imageToScreen, { x, y: y + 1 }));
  return -Math.log2(Math.sqrt(scaleX * scaleY) * Math.min(devicePixelRatio, MAX_PIXEL_RATIO));
}

/** Draws one image from its pyramid, onto any quadrilateral of the screen. */
export function createPyramidView(parent, { requestRender }) {
  const element = appendElement(parent, 'div', 'overlay');
  let overview = { key: null, image: null };
  let canvas = null;
  let cropKey;

  function releaseCanvas() {
    canvas?.dispose();
    canvas = null;
    element.ariaBusy = 'false';
  }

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
    releaseCanvas();
    element.ariaBusy = String(Boolean(image));
    requestRender();
  }

  function chooseLevel(source, idealLevel, isMoving) {
    const currentLevel = canvas?.tileWindow.level;
    const isKept = isMoving && Math.abs(idealLevel - currentLevel) < MOVING_LEVEL_TOLERANCE;
    return isKept ? currentLevel : Math.max(Math.round(idealLevel), source.image.finestReadyLevel);
  }

  function showWindow(source, tileWindow) {
    const isCovered =
      canvas?.tileWindow.level === tileWindow.level &&
      containsRectangle(canvas.tileWindow, tileWindow);
    if (isCovered) return;
    const previous = canvas;
    const onComplete = () => (element.ariaBusy = 'false');
    canvas = createWindowCanvas({
      source,
      overview: overview.image,
      tileWindow,
      previous,
      onComplete,
    });
    previous?.dispose();
    // Safari allocates a layer by its CSS size times the pixel ratio.
    canvas.cssSize = {
      width: Math.ceil(tileWindow.width / devicePixelRatio),
      height: Math.ceil(tileWindow.height / devicePixelRatio),
    };
    canvas.imageRectangle = convertRectangle(source, tileWindow, 0);
    canvas.element.style.width = `${canvas.cssSize.width}px`;
    canvas.element.style.height = `${canvas.cssSize.height}px`;
    canvas.element.dataset.level = tileWindow.level;
    canvas.element.dataset.imageRectangle = JSON.stringify(canvas.imageRectangle);
    element.append(canvas.element);
    element.ariaBusy = 'true';
  }

  function drawImage(source, screenCorners, visiblePolygon, isMoving) {
    const imageCorners = listRectangleCorners({ width: source.widthPx, height: source.heightPx });
    const imageToScreen = computeHomography(imageCorners, screenCorners);
    const screenToImage = invertHomography(imageToScreen);
    const bounds = measureBounds(
      visiblePolygon.map((point) => applyHomography(screenToImage, point)),
    );
    const idealLevel = computeIdealLevel(imageToScreen, bounds.center);
    if (!Number.isFinite(idealLevel)) return releaseCanvas();
    showWindow(
      source,
      computeTileWindow(source, chooseLevel(source, idealLevel, isMoving), bounds),
    );
    const windowCorners = listRectangleCorners(canvas.imageRectangle).map((corner) =>
      applyHomography(imageToScreen, corner),
    );
    canvas.element.style.transform = formatMatrix3d(
      computeHomography(listRectangleCorners(canvas.cssSize), windowCorners),
    );
    canvas.element.style.opacity = source.opacity;
  }

  function dispose() {
    overview = { key: null, image: null };
    releaseCanvas();
  }

  return {
    element,
    dispose,

    /** `source` is a MapImage with `opacity`, and optionally a `backgroundColor`. */
    render(source, screenCorners, { frame, isMoving }) {
      const visiblePolygon = clipPolygonToFrame(screenCorners, frame, 0);
      const hasOverview = Number.isInteger(source.image?.finestReadyLevel);
      if (!hasOverview || visiblePolygon.length < 3) return dispose();
      loadOverview(source.image);
      if (JSON.stringify(source.cropPolygon) !== cropKey && canvas) releaseCanvas();
      cropKey = JSON.stringify(source.cropPolygon);
      if (overview.image) drawImage(source, screenCorners, visiblePolygon, isMoving);
    },
  };
}
