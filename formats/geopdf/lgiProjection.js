// Translates an LGIDict /Projection dictionary (OGC 08-139r3) into a PROJ string.
import { createUnknownProjectionError } from './coordinateSystem.js';
import { getEntry, getNumber, getText } from './pdfValues.js';

const ORIGIN = { lat_0: 'OriginLatitude', lon_0: 'CentralMeridian' };
const CONIC = { ...ORIGIN, lat_1: 'StandardParallelOne', lat_2: 'StandardParallelTwo' };

/** By /ProjectionType: the PROJ name, and the dictionary key of each PROJ parameter. */
const PROJECTIONS = {
  GEOGRAPHIC: ['longlat', {}],
  UT: ['utm', { zone: 'Zone' }],
  TC: ['tmerc', { ...ORIGIN, k: 'ScaleFactor' }],
  MC: ['merc', { lon_0: 'CentralMeridian', k: 'ScaleFactor' }],
  LE: ['lcc', CONIC],
  AC: ['aea', CONIC],
  PH: ['poly', ORIGIN],
  CS: ['cass', ORIGIN],
};

/** By the start of the /Datum code. The names are those that getDatumShift knows. */
const DATUMS = {
  WE: '+datum=WGS84',
  WGE: '+datum=WGS84',
  NAR: '+datum=NAD83',
  NAS: '+datum=NAD27',
  OGB: '+datum=OSGB36',
  GEO: '+datum=nzgd49',
  EUR: '+datum=European_1950 +ellps=intl',
  TOY: '+datum=Tokyo +ellps=bessel',
  AUA: '+datum=Australian_1966 +ellps=aust_SA',
  AUG: '+datum=Australian_1984 +ellps=aust_SA',
  OHA: '+datum=Old_Hawaiian +ellps=clrk66',
  PUR: '+datum=Puerto_Rico +ellps=clrk66',
  SAN: '+datum=South_American_1969 +ellps=aust_SA',
};

const ELLIPSOIDS = { WE: 'WGS84', RF: 'GRS80', CC: 'clrk66', IN: 'intl', BR: 'bessel', AA: 'airy' };

// /Units applies to the false origin only; /CTM and /Registration are always in metres.
const METRES_PER_UNIT = { M: 1, FT: 0.3048, USSF: 1200 / 3937 };

function requireDefined(value) {
  if (value === undefined) throw createUnknownProjectionError();
  return value;
}

function formatEllipsoid(datum) {
  const code = getText(datum, 'Ellipsoid');
  if (code) return `+ellps=${requireDefined(ELLIPSOIDS[code])}`;
  const ellipsoid = getEntry(datum, 'Ellipsoid');
  const inverseFlattening = getNumber(ellipsoid, 'InvFlattening');
  const shape = inverseFlattening
    ? `+rf=${inverseFlattening}`
    : `+b=${requireDefined(getNumber(ellipsoid, 'SemiMinorAxis'))}`;
  return `+a=${requireDefined(getNumber(ellipsoid, 'SemiMajorAxis'))} ${shape}`;
}

function formatDatum(projection) {
  const code = getText(projection, 'Datum');
  if (code) return requireDefined(DATUMS[code.slice(0, 3).toUpperCase()]);
  const datum = getEntry(projection, 'Datum');
  const shift = getEntry(datum, 'ToWGS84');
  if (!shift) {
    const name = (getText(datum, 'Description') ?? 'unnamed').replace(/\W+/g, '_');
    return `${formatEllipsoid(datum)} +datum=${name}`;
  }
  const parameters = ['dx', 'dy', 'dz', 'rx', 'ry', 'rz', 'sf'].map(
    (key) => getNumber(shift, key) ?? 0,
  );
  return `${formatEllipsoid(datum)} +towgs84=${parameters.join()}`;
}

function formatOrigin(projection, name) {
  if (name === 'longlat') return '';
  if (name === 'utm') return /^s/i.test(getText(projection, 'Hemisphere') ?? '') ? '+south' : '';
  const unit = requireDefined(METRES_PER_UNIT[(getText(projection, 'Units') ?? 'M').toUpperCase()]);
  const [x, y] = ['FalseEasting', 'FalseNorthing'].map(
    (key) => (getNumber(projection, key) ?? 0) * unit,
  );
  return `+x_0=${x} +y_0=${y}`;
}

export function formatProjString(projection) {
  const type = getText(projection, 'ProjectionType')?.toUpperCase();
  const [name, parameterKeys] = requireDefined(PROJECTIONS[type]);
  // A Mercator origin off the equator means a standard parallel to some writers and not to others.
  if (name === 'merc' && getNumber(projection, 'OriginLatitude')) {
    throw createUnknownProjectionError();
  }
  const parameters = Object.entries(parameterKeys).map(
    ([parameter, key]) => `+${parameter}=${requireDefined(getNumber(projection, key))}`,
  );
  return [
    `+proj=${name}`,
    ...parameters,
    formatOrigin(projection, name),
    formatDatum(projection),
  ].join(' ');
}
