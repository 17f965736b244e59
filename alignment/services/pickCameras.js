// Where each pane looks when a wizard step opens. The results are MapView camera requests.
import { isCompletePoint } from '../../geodesy/fitting/validation.js';
import { projectToMercator } from '../../geodesy/mercator.js';
import { fitTransform, listImageCorners, projectImagePoint } from '../../geodesy/transform.js';
import { getSearchResultZoom, STREET_ZOOM, WORLD_VIEW } from '../../map/services/cameraStore.js';
import { hasSide } from './controlPoints.js';

const WORLD_WIDTH = 2 * projectToMercator({ lat: 0, lon: 180 }).x;
const NEIGHBOURHOOD_FRACTION = 0.1;
const MAX_ZOOM = 19;

function createCenteredCamera({ lat, lon }, zoom) {
  return { center: { lat, lon }, zoom };
}

/** Returns two opposite corners of a square that is centred on an image point. */
function listNeighbourhoodCorners({ imgX, imgY }, { widthPx, heightPx }) {
  const radiusPx = NEIGHBOURHOOD_FRACTION * Math.max(widthPx, heightPx);
  return [-radiusPx, radiusPx].map((offset) => ({ imgX: imgX + offset, imgY: imgY + offset }));
}

/** Returns the zoom at which a neighbourhood is as wide as one base tile. */
function computeNeighbourhoodZoom({ scale }, { widthPx, heightPx }) {
  const neighbourhoodWidth = 2 * NEIGHBOURHOOD_FRACTION * Math.max(widthPx, heightPx) * scale;
  const zoom = Math.round(Math.log2(WORLD_WIDTH / neighbourhoodWidth));
  return Math.min(MAX_ZOOM, zoom);
}

/** Shows the visible part of the overlay, or the points when they give no transform. */
export function createPreviewCamera(points, transform, overlay) {
  const outline = overlay.cropPolygon ?? listImageCorners(overlay);
  const fitPoints = transform
    ? outline.map((vertex) => projectImagePoint(transform, vertex))
    : points;
  return { fitPoints: fitPoints.map(({ lat, lon }) => ({ lat, lon })), maxZoom: MAX_ZOOM };
}

/** Shows the surroundings of `point`, or the whole image while it has no pixel. */
export function createImageCamera(point, imageSize) {
  return {
    fitPoints: hasSide(point, 'image')
      ? listNeighbourhoodCorners(point, imageSize)
      : listImageCorners(imageSize),
  };
}

/** Centres the map on the point's own coordinate, or where the other points predict it. */
export function createMapCamera(points, pointIndex, imageSize) {
  const point = points[pointIndex];
  const { transform } = fitTransform(points.filter(isCompletePoint), imageSize);
  const zoom = transform ? computeNeighbourhoodZoom(transform, imageSize) : STREET_ZOOM;
  if (hasSide(point, 'map')) return createCenteredCamera(point, zoom);
  if (!transform || !hasSide(point, 'image')) return null;
  return createCenteredCamera(projectImagePoint(transform, point), zoom);
}

export function createStreetCamera(coordinate) {
  return createCenteredCamera(coordinate, STREET_ZOOM);
}

export function createSearchCamera(searchResult) {
  return createCenteredCamera(searchResult, getSearchResultZoom(searchResult));
}

/**
 * The first view when nothing predicts the point. After a point was set by GPS, the user has walked
 * on to the next one, so the current position takes precedence.
 */
export function createStartCamera({ points, position, lastMapView }) {
  const mapPoint = points.find((point) => hasSide(point, 'map'));
  const anchor = mapPoint?.accuracyM ? (position ?? mapPoint) : (mapPoint ?? position);
  if (anchor) return createStreetCamera(anchor);
  const view = lastMapView ?? WORLD_VIEW;
  return createCenteredCamera(view, view.zoom);
}
