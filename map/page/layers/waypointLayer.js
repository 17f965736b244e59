import { emitEvent } from '../appChannel.js';
import { computeRequestedPose } from '../cameraTarget.js';
import { appendElement, moveElement, reconcileViews } from '../dom.js';
import { addPressListener } from '../gestures/pointerEvents.js';
import { WORLD_SIZE_PX } from '../spaces.js';
import { fillClusterElement, fillPinElement } from './pinElements.js';

const MIN_NAME_ZOOM = 16;
const MAX_CLUSTER_ZOOM = 20;
// A rotation also changes the zoom a little, which must not regroup the pins of a whole zoom.
const ZOOM_TOLERANCE = 0.2;
const VIEW_MARGIN_PX = 70;
// Clustering more waypoints than this takes longer than a frame, so it waits for the camera to rest.
const MAX_LIVE_CLUSTERING_COUNT = 5000;
// An estimate of a name's box, which spares measuring each element.
const NAME_SIZE_PX = { perCharacter: 7, maxWidth: 132, height: 18 };
const PIN_SIZE_PX = { width: 32, height: 40 };

function computeBoundingBox(viewport) {
  const bounds = viewport.measureWorldBounds(VIEW_MARGIN_PX);
  const convertToLongitude = (x) => (x / WORLD_SIZE_PX) * 360 - 180;
  const convertToLatitude = (y) => viewport.space.convertFromWorld({ x: 0, y }).lat;
  const [west, east] = [bounds.x, bounds.x + bounds.width].map(convertToLongitude);
  return [west, convertToLatitude(bounds.y + bounds.height), east, convertToLatitude(bounds.y)];
}

function isInView({ x, y }, { width, height }) {
  return Math.max(-x, -y, x - width, y - height) < VIEW_MARGIN_PX;
}

function overlapsBox(a, b) {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

/** Shows each name that covers neither a pin nor an earlier name. */
function showNames(views, zoom, selectedId) {
  const { perCharacter, maxWidth, height } = NAME_SIZE_PX;
  const boxes = views.map(({ screenPoint: { x, y } }) => ({
    ...PIN_SIZE_PX,
    x,
    y: y - PIN_SIZE_PX.height / 2,
  }));
  for (const { element, item, screenPoint } of views.filter((view) => !view.item.count)) {
    const width = Math.min(maxWidth, item.name.length * perCharacter);
    const box = { x: screenPoint.x, y: screenPoint.y + 1 + height / 2, width, height };
    const isShown =
      item.id === selectedId ||
      (zoom >= MIN_NAME_ZOOM && !boxes.some((other) => overlapsBox(box, other)));
    if (isShown) boxes.push(box);
    element.classList.toggle('named', isShown);
  }
}

export function createWaypointLayer(parent, { camera, waypointIndex, getProps }) {
  const container = appendElement(parent, 'div', 'layer');
  const viewsById = new Map();
  let clusterZoom = null;

  // Waypoints with equal coordinates never separate, so each press selects the next of them.
  function handleClusterPress(cluster) {
    const waypoints = cluster.listWaypoints();
    if (clusterZoom === MAX_CLUSTER_ZOOM) {
      const index = waypoints.findIndex(({ id }) => id === getProps().selectedWaypointId);
      emitEvent('onWaypointPress', waypoints[(index + 1) % waypoints.length].id);
      return;
    }
    const viewport = camera.getViewport();
    const fit = computeRequestedPose(viewport, { fitPoints: waypoints, maxZoom: MAX_CLUSTER_ZOOM });
    const zoom = Math.max(fit.zoom, clusterZoom + 1);
    emitEvent('onUserPan');
    camera.applyRequest({
      center: viewport.space.convertFromWorld(fit.center),
      zoom,
      isAnimated: true,
    });
  }

  function createView() {
    const view = { element: appendElement(container, 'button', '') };
    addPressListener(view.element, () => {
      if (view.item.count) handleClusterPress(view.item);
      else emitEvent('onWaypointPress', view.item.id);
    });
    return view;
  }

  function listItems(viewport, selectedWaypoint) {
    const zoom = Math.min(Math.floor(viewport.zoom + ZOOM_TOLERANCE), MAX_CLUSTER_ZOOM);
    const isDeferred =
      viewport.isMoving && waypointIndex.getShownCount() > MAX_LIVE_CLUSTERING_COUNT;
    if (!isDeferred || clusterZoom === null) clusterZoom = zoom;
    // The clusters of a much closer zoom would fill a wider view with thousands of elements.
    const items =
      clusterZoom - zoom > 1
        ? []
        : waypointIndex.listItems(computeBoundingBox(viewport), clusterZoom);
    const otherItems = items.filter((item) => item.id !== selectedWaypoint?.id);
    return selectedWaypoint ? [selectedWaypoint, ...otherItems] : otherItems;
  }

  function updateView(view, item) {
    if (item.count && view.item?.count !== item.count) fillClusterElement(view.element, item);
    if (!item.count && view.item !== item) fillPinElement(view.element, item);
    view.item = item;
  }

  return {
    render(viewport, { selectedWaypointId, isWaypointPressEnabled }) {
      const entries = listItems(viewport, waypointIndex.findWaypoint(selectedWaypointId))
        .map((item) => ({ id: item.id, item, screenPoint: viewport.projectPoint(item) }))
        .filter(({ screenPoint }) => isInView(screenPoint, viewport.frame));
      const views = reconcileViews(viewsById, entries, createView);
      entries.forEach(({ item, screenPoint }, index) => {
        const view = Object.assign(views[index], { screenPoint });
        updateView(view, item);
        view.element.classList.toggle('selected', item.id === selectedWaypointId);
        view.element.classList.toggle('passive', !item.count && !isWaypointPressEnabled);
        moveElement(view.element, screenPoint);
      });
      if (!viewport.isMoving) showNames(views, clusterZoom, selectedWaypointId);
    },
  };
}
