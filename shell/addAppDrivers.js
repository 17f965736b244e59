import MapView from '../map/MapView.js';
import { createGeocoder } from '../map/services/geocoder.js';
import { createTileCache } from '../map/services/tileCache.js';
import { listTileSources } from '../map/services/tileSources.js';
import { createPdfRenderer } from '../overlays/pdf/createPdfRenderer.js';

/**
 * Adds the app's own replaceable parts to the drivers of a platform.
 *
 * @param {import('../drivers/driverTypes.js').PlatformDrivers} platformDrivers
 * @returns {import('../drivers/driverTypes.js').Drivers}
 */
export function addAppDrivers(platformDrivers) {
  return {
    ...platformDrivers,
    MapView,
    tileCache: createTileCache(platformDrivers),
    listTileSources,
    geocoder: createGeocoder(),
    pdfRenderer: createPdfRenderer(platformDrivers),
  };
}
