import 'leaflet/dist/leaflet.css';
import './styles/page.css';
import './styles/markers.css';

import { colors, mapColors } from '../../ui/theme.js';
import { addMessageHandlers, postMessage, reportWarning } from './appChannel.js';
import { createScene } from './scene.js';
import { createTileLoader } from './tileLoader.js';
import { createWaypointIndex } from './waypointIndex.js';

const { primary, card, scrim } = colors;
for (const [name, color] of Object.entries({ ...mapColors, primary, card, scrim })) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

const tileLoader = createTileLoader();
const waypointIndex = createWaypointIndex();
let size = null;
let scene = null;

addMessageHandlers({
  update({ props, cameraRequest }) {
    if (props.hiddenGroups) waypointIndex.setHiddenGroups(props.hiddenGroups);
    const isAnimated = Boolean(scene) && cameraRequest?.isAnimated;
    if (scene) scene.updateProps(props);
    else scene = createScene({ props, size, tileLoader, waypointIndex });
    if (cameraRequest) scene.camera.applyRequest({ ...cameraRequest, isAnimated });
  },
  getCamera() {
    scene.camera.finishMotions();
    postMessage({ type: 'cameraResponse', camera: scene.camera.getViewport().describeCamera() });
  },
  putWaypoints: ({ rows }) => waypointIndex.putRows(rows),
  removeWaypoints: ({ ids }) => waypointIndex.removeIds(ids),
  commitWaypoints() {
    waypointIndex.commitChanges();
    scene.requestRender();
  },
  tileResponse: tileLoader.handleResponse,
  retryTiles: tileLoader.retryTiles,
});

window.addEventListener('error', (event) => reportWarning(event.message));
window.addEventListener('unhandledrejection', (event) => reportWarning(String(event.reason)));

// A view that is hidden or not yet laid out has no size, and nothing can be fitted into it.
new ResizeObserver(([{ contentRect }]) => {
  if (contentRect.width < 1 || contentRect.height < 1) return;
  if (!size) postMessage({ type: 'ready' });
  size = { width: contentRect.width, height: contentRect.height };
  scene?.camera.setSize(size);
}).observe(document.body);
