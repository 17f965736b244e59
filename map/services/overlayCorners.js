import { unwrapLongitude } from '../../geodesy/angles.js';
import { computeCorners, projectImagePoint } from '../../geodesy/transform.js';

/** Returns the corners with longitudes that are continuous across the antimeridian. */
export function computeUnwrappedCorners(transform, { widthPx, heightPx }) {
  const center = projectImagePoint(transform, { imgX: widthPx / 2, imgY: heightPx / 2 });
  return computeCorners(transform, { widthPx, heightPx }).map(({ lat, lon }) => ({
    lat,
    lon: unwrapLongitude(lon, center.lon),
  }));
}
