import { GridLayer, map as createLeafletMap, point } from 'leaflet';

import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';
import { computeRectangleCenter } from '../../../geodesy/rectangles.js';
import { appendElement } from '../dom.js';
import { WORLD_SIZE_PX } from '../spaces.js';

// Leaflet positions tiles relative to where their level began; CSS loses precision beyond this.
const MAX_TILE_OFFSET_PX = 2 ** 21;
// Rounding the container's size up spares Leaflet a resize in most frames of a pinch.
const SIZE_STEP_PX = 32;

const BridgedTileLayer = GridLayer.extend({
  createTile({ z, x, y }, done) {
    const tile = document.createElement('div');
    const image = appendElement(tile, 'img', 'base-tile');
    image.alt = '';
    // Until `done` is called, Leaflet keeps the tile hidden and any coarser tile below it.
    image.addEventListener('load', () => done(null, tile));
    this.options.tileLoader.loadTile(image, this.options.template, { z, x, y });
    return tile;
  },

  // Without viewprereset, the previous zoom's tiles stay until their replacements load. Unlike the
  // usual moveend handler, viewreset's also unloads the tiles that left the view while pending.
  getEvents() {
    const { viewprereset: _discardTiles, ...events } = GridLayer.prototype.getEvents.call(this);
    return { ...events, moveend: events.viewreset };
  },
});

/**
 * Draws the base tiles. Leaflet rounds to whole pixels and cannot rotate, so it runs north-up at
 * a whole zoom, over the bounding box of the view, and one transform supplies the exact remainder.
 */
export function createBaseLayer(parent, { tileLoader }) {
  const container = appendElement(parent, 'div', 'base-map');
  container.inert = true;
  const leafletMap = createLeafletMap(container, {
    attributionControl: false,
    zoomControl: false,
    zoomAnimation: false,
    trackResize: false,
    keyboard: false,
  });
  let grid = { sources: null, origin: null, layers: [] };
  let containerSize = point(0, 0);

  function createTileLayer({ template, minZoom = 0, maxNativeZoom, bounds, isBlended }) {
    const className = isBlended ? 'blended' : '';
    const options = { tileLoader, template, minZoom, maxNativeZoom, bounds, className };
    return new BridgedTileLayer({ ...options, keepBuffer: 1, updateWhenIdle: true }).on(
      'tileunload',
      ({ tile }) => tileLoader.cancelTile(tile.firstChild),
    );
  }

  function resizeContainer({ width, height }, scale) {
    const size = point(width, height).multiplyBy(scale).add([2, 2]);
    const steppedSize = size.divideBy(SIZE_STEP_PX).ceil().multiplyBy(SIZE_STEP_PX);
    if (steppedSize.equals(containerSize)) return;
    containerSize = steppedSize;
    Object.assign(container.style, { width: `${steppedSize.x}px`, height: `${steppedSize.y}px` });
    // Without the delay, Leaflet would request tiles for the new size at the old view.
    leafletMap.invalidateSize({ animate: false, debounceMoveend: true });
  }

  // Rotated or scaled tiles have antialiased edges, which show as seams unless they overlap.
  function setTileOverlap(tileZoom) {
    for (const layer of grid.layers) {
      const tileSizePx = WORLD_SIZE_PX * 2 ** Math.max(0, tileZoom - layer.options.maxNativeZoom);
      layer.getContainer().style.setProperty('--tile-scale', 1 + 1 / tileSizePx);
    }
  }

  return {
    render(viewport, { tileSources }) {
      const tileZoom = Math.round(viewport.zoom);
      const scale = 2 ** tileZoom;
      const isGridValid =
        tileSources === grid.sources &&
        measurePlaneDistance(grid.origin, viewport.center) * scale < MAX_TILE_OFFSET_PX;
      if (!isGridValid) grid.layers.forEach((layer) => layer.remove());

      const worldBounds = viewport.measureWorldBounds();
      resizeContainer(worldBounds, scale);
      const { x, y } = computeRectangleCenter(worldBounds);
      leafletMap.setView(leafletMap.unproject([x, y], 0), tileZoom, { animate: false });

      if (!isGridValid) {
        const layers = tileSources.map((source) => createTileLayer(source).addTo(leafletMap));
        grid = { sources: tileSources, origin: viewport.center, layers };
      }
      setTileOverlap(tileZoom);

      const topLeft = leafletMap.getPixelBounds().min;
      const { focus } = viewport.frame;
      container.style.transform = [
        `translate(${focus.x}px, ${focus.y}px)`,
        `rotate(${-viewport.azimuthDeg}deg)`,
        `scale(${2 ** (viewport.zoom - tileZoom)})`,
        `translate(${topLeft.x - viewport.center.x * scale}px, ${topLeft.y - viewport.center.y * scale}px)`,
      ].join(' ');
    },
  };
}
