// Where each pane looks when a wizard step opens. The results are MapView camera requests.
import { projectToMercator } from '../../geodesy/mercator.js';
import { fitTransform, listImageCorners, projectImagePoint } from '../../geodesy/transform.js';
import { STREET_ZOOM } from '../../map/services/cameraStore.js';
import { hasSide, isCompletePoint } from './controlPoints.js';

const WORLD_WIDTH = 2 * projectToMercator({ lat: 0, lon: 180 }).x;
const SEARCH_RESULT_ZOOM = 14;
const WORLD_CAMERA = { center: { lat: 20, lon: 0 }, zoom: 1 };
const NEIGHBOURHOOD_FRACTION = 0.1;
const MAX_NEIGHBOURHOOD_ZOOM = 19;

/** Returns two opposite corners of a square that is centred on an image point. */
function listNeighbourhoodCorners({ imgX, imgY }, { widthPx, heightPx }) {
  const radiusPx = NEIGHBOURHOOD_FRACTION * Math.max(widthPx, heightPx);
  return [-radiusPx, radiusPx].map((offset) => ({ imgX: imgX + offset, imgY: imgY + offset }));
}

/** Returns the zoom at which a neighbourhood is as wide as one base tile. */
function computeNeighbourhoodZoom({ scale }, { widthPx, heightPx }) {
  const neighbourhoodWidth = 2 * NEIGHBOURHOOD_FRACTION * Math.max(widthPx, heightPx) * scale;
  const zoom = Math.round(Math.log2(WORLD_WIDTH / neighbourhoodWidth));
  return Math.min(MAX_NEIGHBOURHOOD_ZOOM, zoom);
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
  if (hasSide(point, 'map')) return { center: { lat: point.lat, lon: point.lon }, zoom };
  if (!transform || !hasSide(point, 'image')) return null;
  return { center: projectImagePoint(transform, point), zoom };
}

export function createStreetCamera({ lat, lon }) {
  return { center: { lat, lon }, zoom: STREET_ZOOM };
}

/** The first view when nothing predicts the point. Someone who set A on foot is now near B. */
export function createStartCamera({ points, position, lastMapView }) {
  const mapPoint = points.find((point) => hasSide(point, 'map'));
  const anchor = mapPoint?.accuracyM ? (position ?? mapPoint) : (mapPoint ?? position);
  if (anchor) return createStreetCamera(anchor);
  if (!lastMapView) return WORLD_CAMERA;
  return { center: { lat: lastMapView.lat, lon: lastMapView.lon }, zoom: lastMapView.zoom };
}

export function createSearchCamera({ lat, lon }) {
  return { center: { lat, lon }, zoom: SEARCH_RESULT_ZOOM };
}
