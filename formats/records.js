// The records of format version 1, which storage and backups share. A later release may add an
// optional field or relax a rule; it may never tighten one.
import * as v from 'valibot';

import { COORDINATE_FORMATS } from '../geodesy/coordinateFormat.js';

/**
 * @typedef {object} Overlay
 * @property {string} id
 * @property {string} name
 * @property {'image' | 'pdf' | 'camera'} sourceKind
 * @property {number | null} pdfPage
 * @property {string} filePath Relative to the documents directory.
 * @property {number} widthPx
 * @property {number} heightPx
 * @property {'unaligned' | 'aligned'} state
 * @property {Transform | null} transform Derived from the control points; null when unaligned.
 * @property {number} opacity From 0 to 1.
 * @property {boolean} visible
 * @property {number} sortOrder The highest is drawn on top and listed first.
 * @property {string} createdAt ISO 8601, as is every timestamp.
 * @property {string} updatedAt
 * @property {{ points: Array<Partial<ControlPoint>> }} [alignmentDraft] Unsaved points.
 * @property {Array<{ imgX: number, imgY: number }>} [cropPolygon] Four corners.
 * @property {number} [imageCrc32] Unsigned CRC-32 of the file at `filePath`.
 *
 * @typedef {object} Transform
 * @property {number} scale Mercator metres per pixel.
 * @property {number} rotationRad
 * @property {number} originMercX
 * @property {number} originMercY
 * @property {number[]} [imageToMercatorMatrix] For three or more control points.
 *
 * @typedef {object} ControlPoint
 * @property {string} id
 * @property {string} overlayId
 * @property {number} index
 * @property {number} imgX
 * @property {number} imgY
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} [accuracyM] Zero for a point read from a georeferenced file.
 *
 * @typedef {object} Waypoint
 * @property {string} id
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {string} note
 * @property {string} group
 * @property {'pin' | 'cache' | 'parking' | 'flag' | 'fish' | 'hole'} symbol
 * @property {'manual' | 'gpx' | 'loc' | 'shared'} source
 * @property {string | null} externalCode
 * @property {string} createdAt
 * @property {Geocache} [geocache]
 * @property {string[]} [editedFields] Fields that a re-import leaves alone.
 * @property {number | null} [accuracyM]
 *
 * @typedef {object} Geocache Any field can be absent or null.
 * @property {string} cacheType
 * @property {string} containerSize
 * @property {number} difficulty
 * @property {number} terrain
 * @property {string} hint
 * @property {boolean} isFound
 *
 * @typedef {object} Settings
 * @property {'road' | 'satellite' | 'terrain' | 'hybrid'} baseView
 * @property {'metric' | 'imperial'} units
 * @property {string | null} activeOverlayId
 * @property {string | null} navTargetId
 * @property {'decimal' | 'degreesMinutes' | 'degreesMinutesSeconds' | 'utm' | 'mgrs'} coordinateFormat
 * @property {'true' | 'magnetic'} northReference
 * @property {string[]} hiddenGroups
 * @property {string | null} lastBackupAt
 * @property {{ lat: number, lon: number, zoom: number } | null} lastMapView
 * @property {Record<string, string>} tileUrlOverrides URL templates by base view.
 *
 * @typedef {object} RecordSet
 * @property {Overlay[]} overlays
 * @property {ControlPoint[]} controlPoints
 * @property {Waypoint[]} waypoints
 * @property {Partial<Settings>} settings
 */

/** Lengths are in Unicode code points. */
export const RECORD_LIMITS = {
  nameLength: 80,
  groupLength: 80,
  noteLength: 2000,
  hintLength: 2000,
  imageSidePx: 8000,
};
export const DEFAULT_GROUP = 'General';
export const DEFAULT_OPACITY = 0.7;
export const SYMBOLS = ['pin', 'cache', 'parking', 'flag', 'fish', 'hole'];
export const BASE_VIEWS = ['road', 'satellite', 'terrain', 'hybrid'];

// Bounds a text that has no limit of its own, so that one record always fits a storage chunk.
const MAX_TEXT_LENGTH = 2000;
const MAX_DRAFT_POINT_COUNT = 1000;

// An id becomes part of a zip entry name, so it holds no path separator and no dot.
const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,63}$/;
const IMAGE_PATH_PATTERN = /^images\/[A-Za-z0-9][\w-]{0,63}\.[A-Za-z0-9]{1,8}$/;
const TIMESTAMP_PATTERN = /^\d{4}-[01]\d-[0-3]\d(T[0-2]\d:[0-5]\d[\d:.+Z-]{0,20})?$/;

// A single predicate per field: v.pipe costs several times as much on an engine without a JIT.
function defineText(minLength, maxLength) {
  return v.custom(
    (text) =>
      typeof text === 'string' &&
      text.length >= minLength &&
      (text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength)),
    `Expected text of ${minLength} to ${maxLength} characters`,
  );
}

function defineNumber(min = -Number.MAX_VALUE, max = Number.MAX_VALUE) {
  return v.custom(
    (value) => typeof value === 'number' && value >= min && value <= max,
    `Expected a number from ${min} to ${max}`,
  );
}

function definePattern(pattern) {
  return v.custom(
    (text) => typeof text === 'string' && pattern.test(text),
    `Expected text that matches ${pattern}`,
  );
}

const defineInteger = (min, max) => v.pipe(defineNumber(min, max), v.integer());

const id = definePattern(ID_PATTERN);
const name = defineText(1, RECORD_LIMITS.nameLength);
const text = defineText(0, MAX_TEXT_LENGTH);
const finiteNumber = defineNumber();
const lat = defineNumber(-90, 90);
const lon = defineNumber(-180, 180);
const accuracyM = v.nullish(defineNumber(0));
const imageSidePx = defineInteger(1, RECORD_LIMITS.imageSidePx);
const imagePoint = { imgX: finiteNumber, imgY: finiteNumber };

export const timestampSchema = definePattern(TIMESTAMP_PATTERN);

const transformSchema = v.object({
  scale: finiteNumber,
  rotationRad: finiteNumber,
  originMercX: finiteNumber,
  originMercY: finiteNumber,
  imageToMercatorMatrix: v.optional(v.pipe(v.array(finiteNumber), v.length(9))),
});

const draftPointSchema = v.object({
  imgX: v.nullish(finiteNumber),
  imgY: v.nullish(finiteNumber),
  lat: v.nullish(lat),
  lon: v.nullish(lon),
  accuracyM,
});

export const overlaySchema = v.object({
  id,
  name,
  sourceKind: v.picklist(['image', 'pdf', 'camera']),
  pdfPage: v.nullish(defineInteger(0), null),
  filePath: definePattern(IMAGE_PATH_PATTERN),
  widthPx: imageSidePx,
  heightPx: imageSidePx,
  state: v.picklist(['unaligned', 'aligned']),
  transform: v.nullish(transformSchema, null),
  opacity: v.optional(defineNumber(0, 1), DEFAULT_OPACITY),
  visible: v.boolean(),
  sortOrder: defineInteger(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  alignmentDraft: v.nullish(
    v.object({ points: v.pipe(v.array(draftPointSchema), v.maxLength(MAX_DRAFT_POINT_COUNT)) }),
  ),
  cropPolygon: v.nullish(v.pipe(v.array(v.object(imagePoint)), v.length(4))),
  imageCrc32: v.optional(defineInteger(0, 0xffffffff)),
});

const controlPointSchema = v.object({
  id,
  overlayId: id,
  index: defineInteger(0),
  ...imagePoint,
  lat,
  lon,
  accuracyM,
});

const geocacheSchema = v.object({
  cacheType: v.nullish(text),
  containerSize: v.nullish(text),
  difficulty: v.nullish(finiteNumber),
  terrain: v.nullish(finiteNumber),
  hint: v.nullish(defineText(0, RECORD_LIMITS.hintLength)),
  isFound: v.nullish(v.boolean()),
});

export const waypointSchema = v.object({
  id,
  name,
  lat,
  lon,
  note: v.nullish(defineText(0, RECORD_LIMITS.noteLength), ''),
  group: v.nullish(text, DEFAULT_GROUP),
  symbol: v.picklist(SYMBOLS),
  source: v.picklist(['manual', 'gpx', 'loc', 'shared']),
  externalCode: v.nullish(text, null),
  createdAt: timestampSchema,
  geocache: v.nullish(geocacheSchema),
  editedFields: v.optional(v.pipe(v.array(name), v.maxLength(32))),
  accuracyM,
});

/** Every field is optional: one that is absent has its default. */
export const settingsSchema = v.partial(
  v.object({
    baseView: v.picklist(BASE_VIEWS),
    units: v.picklist(['metric', 'imperial']),
    activeOverlayId: v.nullable(id),
    navTargetId: v.nullable(id),
    coordinateFormat: v.picklist(COORDINATE_FORMATS),
    northReference: v.picklist(['true', 'magnetic']),
    hiddenGroups: v.array(text),
    lastBackupAt: v.nullable(timestampSchema),
    lastMapView: v.nullable(v.object({ lat, lon, zoom: finiteNumber })),
    tileUrlOverrides: v.record(v.picklist(BASE_VIEWS), v.optional(text)),
  }),
);

export const COLLECTION_SCHEMAS = {
  overlays: overlaySchema,
  controlPoints: controlPointSchema,
  waypoints: waypointSchema,
};
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS);

export class InvalidRecordError extends Error {
  /** @param {import('valibot').BaseIssue<unknown>} issue */
  constructor(issue) {
    const fieldPath = v.getDotPath(issue);
    super(`Invalid ${fieldPath ? `field "${fieldPath}"` : 'record'}: ${issue.message}.`);
    this.name = 'InvalidRecordError';
    this.fieldPath = fieldPath;
  }
}

const PARSE_CONFIG = { abortEarly: true };

/**
 * Returns a copy of `value` with defaults applied and unknown fields removed.
 * @throws {InvalidRecordError}
 */
export function parseRecord(schema, value) {
  const result = v.safeParse(schema, value, PARSE_CONFIG);
  if (!result.success) throw new InvalidRecordError(result.issues[0]);
  return result.output;
}
