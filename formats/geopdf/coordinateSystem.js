import proj4 from 'proj4';

import { convertToDegrees, convertToRadians } from '../../geodesy/angles.js';
import { createInvalidPositionError } from '../georeference.js';
import { RefusalError } from '../RefusalError.js';
import { getDatumShift } from './datumShift.js';

/**
 * @typedef {object} CoordinateSystem Plane points are in metres, or degrees when `isGeographic`.
 * @property {boolean} isGeographic
 * @property {(point: { x: number, y: number }) => { x: number, y: number }} convertGridPoint
 *   Turns grid coordinates, in the unit and axis directions of the definition, into a plane point.
 * @property {(coordinate: { lat: number, lon: number }) => { x: number, y: number }} project
 *   Takes a coordinate on the system's own datum.
 * @property {(origin: { x: number, y: number }) => Function} createLocator Returns the function
 *   from a plane point to WGS 84, with the datum shift that applies at `origin`.
 */

/** EPSG codes that proj4 does not bundle. The code of a UTM zone is `baseCode` plus its number. */
const UTM_CODE_RANGES = [
  { baseCode: 26700, firstZone: 1, lastZone: 22, parameters: '+datum=NAD27' },
  { baseCode: 26900, firstZone: 1, lastZone: 23, parameters: '+ellps=GRS80' },
  { baseCode: 25800, firstZone: 28, lastZone: 38, parameters: '+ellps=GRS80' },
  { baseCode: 28300, firstZone: 48, lastZone: 58, parameters: '+south +ellps=GRS80' },
  { baseCode: 7800, firstZone: 46, lastZone: 59, parameters: '+south +ellps=GRS80' },
];
const GEOGRAPHIC_CODES = {
  4258: '+proj=longlat +ellps=GRS80',
  4267: '+proj=longlat +datum=NAD27',
  4283: '+proj=longlat +ellps=GRS80',
  7844: '+proj=longlat +ellps=GRS80',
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
    ({ baseCode, firstZone, lastZone }) =>
      code >= baseCode + firstZone && code <= baseCode + lastZone,
  );
  if (range) return `+proj=utm +zone=${code - range.baseCode} ${range.parameters}`;
  return GEOGRAPHIC_CODES[code] ?? `EPSG:${code}`;
}

function parseDefinition(definition) {
  try {
    return new proj4.Proj(definition);
  } catch (error) {
    throw createUnknownProjectionError(error);
  }
}

/** proj4 misreads Standard_Parallel_1, the latitude of true scale, in two of Esri's methods. */
function applyEsriStandardParallel(projection) {
  const { projName, lat1: standardParallelRad } = projection;
  if (projName === 'Mercator') {
    return parseDefinition({ ...projection, lat_ts: standardParallelRad });
  }
  if (projName === 'Stereographic_North_Pole') {
    const polarParameters = { projName: 'stere', lat0: Math.PI / 2, lat_ts: standardParallelRad };
    return parseDefinition({ ...projection, ...polarParameters });
  }
  return projection;
}

/**
 * Whether `gridPoint` counts west and south, where proj4 counts east and north. Krovak grids exist
 * in both forms, and their whole area lies south-west of the origin.
 */
function isSouthOriented({ projName }, gridPoint) {
  return /south.orientated/i.test(projName) || (/^krovak/i.test(projName) && gridPoint.x > 0);
}

function requireFinitePoint(point) {
  if (!(Number.isFinite(point?.x) && Number.isFinite(point.y))) throw createInvalidPositionError();
  return point;
}

/**
 * @param {string} definition WKT or a PROJ string.
 * @returns {CoordinateSystem}
 */
export function createCoordinateSystem(definition) {
  const projection = applyEsriStandardParallel(parseDefinition(definition));
  if (projection.local) throw createUnknownProjectionError();
  const isGeographic = projection.projName === 'longlat';

  function convertGridPoint(point) {
    const scale = (projection.to_meter ?? 1) * (isSouthOriented(projection, point) ? -1 : 1);
    return { x: point.x * scale, y: point.y * scale };
  }

  // A projection's own forward and inverse leave out the datum, the linear unit and the axis order.
  function project({ lat, lon }) {
    if (isGeographic) return { x: lon, y: lat };
    return requireFinitePoint(
      projection.forward({ x: convertToRadians(lon), y: convertToRadians(lat) }),
    );
  }

  function unproject({ x, y }) {
    if (isGeographic) return { lat: y, lon: x };
    const radians = requireFinitePoint(projection.inverse({ x, y }));
    return { lat: convertToDegrees(radians.y), lon: convertToDegrees(radians.x) };
  }

  function createLocator(origin) {
    const shift = getDatumShift(projection, definition, unproject(origin));
    if (shift.every((parameter) => parameter === 0)) return unproject;
    const datum = `+proj=longlat +a=${projection.a} +b=${projection.b} +towgs84=${shift.join()}`;
    const converter = proj4(datum, 'EPSG:4326');
    return (point) => {
      const { lat, lon } = unproject(point);
      const shifted = requireFinitePoint(converter.forward({ x: lon, y: lat }));
      return { lat: shifted.y, lon: shifted.x };
    };
  }

  return { isGeographic, convertGridPoint, project, createLocator };
}
