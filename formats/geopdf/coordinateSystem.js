import proj4 from 'proj4';

import { convertToDegrees, convertToRadians } from '../../geodesy/angles.js';
import { createInvalidPositionError } from '../georeference.js';
import { RefusalError } from '../RefusalError.js';
import { getDatumShift } from './datumShift.js';

/**
 * @typedef {object} CoordinateSystem Plane points are in metres, or degrees when `isGeographic`.
 * @property {boolean} isGeographic
 * @property {number} metresPerUnit Of the unit that the definition declares.
 * @property {(coordinate: { lat: number, lon: number }) => { x: number, y: number }} project
 *   Takes a coordinate on the system's own datum.
 * @property {(origin: { x: number, y: number }) => Function} createLocator Returns the function
 *   from a plane point to WGS 84, with the datum shift that applies at `origin`.
 */

/** EPSG codes that proj4 does not bundle: runs of UTM zones, as [code of zone 0, first, last]. */
const UTM_CODE_RANGES = [
  { codes: [26700, 1, 22], parameters: '+datum=NAD27' },
  { codes: [26900, 1, 23], parameters: '+ellps=GRS80' },
  { codes: [25800, 28, 38], parameters: '+ellps=GRS80' },
  { codes: [28300, 48, 58], parameters: '+south +ellps=GRS80' },
  { codes: [7800, 46, 59], parameters: '+south +ellps=GRS80' },
];
const GEOGRAPHIC_CODES = {
  4258: '+proj=longlat +ellps=GRS80',
  4267: '+proj=longlat +datum=NAD27',
  4283: '+proj=longlat +ellps=GRS80',
};

export function createUnknownProjectionError(cause) {
  return new RefusalError(
    'unknownProjection',
    'This map uses a projection that Groundsheet can’t read',
    { cause },
  );
}

export function getEpsgDefinition(code) {
  const range = UTM_CODE_RANGES.find(
    ({ codes: [base, firstZone, lastZone] }) => code >= base + firstZone && code <= base + lastZone,
  );
  if (range) return `+proj=utm +zone=${code - range.codes[0]} ${range.parameters}`;
  return GEOGRAPHIC_CODES[code] ?? `EPSG:${code}`;
}

function parseDefinition(definition) {
  try {
    const projection = new proj4.Proj(definition);
    if (!projection.local) return projection;
  } catch (error) {
    throw createUnknownProjectionError(error);
  }
  throw createUnknownProjectionError();
}

function requireFinite(point) {
  if (!(Number.isFinite(point?.x) && Number.isFinite(point.y))) throw createInvalidPositionError();
  return point;
}

/**
 * @param {string} definition WKT or a PROJ string.
 * @returns {CoordinateSystem}
 */
export function createCoordinateSystem(definition) {
  const projection = parseDefinition(definition);
  const isGeographic = projection.projName === 'longlat';

  // A projection's own forward and inverse leave out the datum, the linear unit and the axis order.
  function project({ lat, lon }) {
    if (isGeographic) return { x: lon, y: lat };
    return requireFinite(
      projection.forward({ x: convertToRadians(lon), y: convertToRadians(lat) }),
    );
  }

  function unproject({ x, y }) {
    if (isGeographic) return { lat: y, lon: x };
    const radians = requireFinite(projection.inverse({ x, y }));
    return { lat: convertToDegrees(radians.y), lon: convertToDegrees(radians.x) };
  }

  function createLocator(origin) {
    const shift = getDatumShift(projection, definition, unproject(origin));
    if (shift.every((parameter) => parameter === 0)) return unproject;
    const datum = `+proj=longlat +a=${projection.a} +b=${projection.b} +towgs84=${shift.join()}`;
    const converter = proj4(datum, 'EPSG:4326');
    return (point) => {
      const { lat, lon } = unproject(point);
      const shifted = requireFinite(converter.forward({ x: lon, y: lat }));
      return { lat: shifted.y, lon: shifted.x };
    };
  }

  return { isGeographic, metresPerUnit: projection.to_meter ?? 1, project, createLocator };
}
