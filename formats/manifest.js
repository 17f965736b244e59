// manifest.json, the records of a backup or an overlay package. See docs/backup-format.md.
import * as v from 'valibot';

import { fitTransform } from '../geodesy/transform.js';
import { forEachInBatches } from './batches.js';
import { concatenateBytes } from './concatenateBytes.js';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  InvalidRecordError,
  overlaySchema,
  parseRecord,
  settingsSchema,
  timestampSchema,
} from './records.js';
import { RefusalError } from './RefusalError.js';
import { createCheckpoint } from './taskControl.js';

/** @typedef {'backup' | 'overlayPackage'} ArchiveKind */

const FORMAT_VERSION = 1;
const ENCODE_BATCH_SIZE = 200;
const DECODE_CHUNK_SIZE = 64 * 1024;
const RECORD_LABELS = {
  overlays: 'Overlay',
  controlPoints: 'Control point',
  waypoints: 'Waypoint',
};

const MANIFEST_SCHEMAS = {
  ...COLLECTION_SCHEMAS,
  // The image is found by the overlay's id, and the transform is derived from the control points.
  overlays: v.object({
    ...v.omit(overlaySchema, ['filePath']).entries,
    transform: v.fallback(overlaySchema.entries.transform, null),
  }),
};
// A tile URL can hold an API key, so it neither leaves the phone nor arrives in a file.
const portableSettingsSchema = v.omit(settingsSchema, ['tileUrlOverrides']);

function createRecordError(detail, cause) {
  return new RefusalError('invalidRecord', 'The file holds invalid data', { detail, cause });
}

function parseLabelledRecord(schema, value, label) {
  try {
    return parseRecord(schema, value);
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    const problem = error.fieldPath ? `has an invalid "${error.fieldPath}"` : 'is not valid';
    throw createRecordError(`${label} ${problem}.`, error);
  }
}

// On the phone, TextDecoder is Expo's JavaScript implementation: one call would block for seconds.
async function decodeText(bytes, signal) {
  const awaitCheckpoint = createCheckpoint(signal);
  const decoder = new TextDecoder();
  const parts = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE) {
    const end = offset + DECODE_CHUNK_SIZE;
    parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
    await awaitCheckpoint();
  }
  return parts.join('');
}

/** Resolves to the JSON value of a manifest's bytes, not yet validated. */
export async function decodeManifest(bytes, { signal } = {}) {
  const text = await decodeText(bytes, signal);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RefusalError('unreadableManifest', 'The file is damaged', {
      detail: 'Its manifest.json cannot be read.',
      cause: error,
    });
  }
}

// A manifest with only the specified fields has no `kind`.
function inferKind({ overlays, waypoints, settings }) {
  return !settings && overlays?.length === 1 && !waypoints?.length ? 'overlayPackage' : 'backup';
}

/** @returns {ArchiveKind | null} Null for the manifest.json of some other program. */
export function identifyManifest(manifest) {
  if (typeof manifest?.version !== 'number' && manifest?.overlays === undefined) return null;
  return ['backup', 'overlayPackage'].includes(manifest.kind) ? manifest.kind : inferKind(manifest);
}

function requireKnownVersion({ version }) {
  if (version === FORMAT_VERSION) return;
  throw new RefusalError('unknownVersion', 'Unknown file version', {
    detail:
      Number.isInteger(version) && version > FORMAT_VERSION
        ? `This file has format version ${version}. Update Groundsheet to open it.`
        : `Groundsheet reads format version ${FORMAT_VERSION}, which this file does not declare.`,
  });
}

async function parseCollection(name, values, awaitCheckpoint) {
  if (!Array.isArray(values)) throw createRecordError(`Its list "${name}" is missing.`);
  const recordsById = new Map();
  await forEachInBatches(values, awaitCheckpoint, (value, index) => {
    const label = `${RECORD_LABELS[name]} ${index + 1}`;
    const record = parseLabelledRecord(MANIFEST_SCHEMAS[name], value, label);
    if (recordsById.has(record.id)) throw createRecordError(`${label} repeats an earlier id.`);
    recordsById.set(record.id, record);
  });
  return [...recordsById.values()];
}

// The stored transform is used only when the points no longer fit, so that no alignment is lost.
function deriveAlignment(overlay, points) {
  if (overlay.state === 'unaligned') return { ...overlay, transform: null };
  points.sort((first, second) => first.index - second.index);
  const storedTransform = overlay.transform?.scale > 0 ? overlay.transform : null;
  const transform = fitTransform(points, overlay).transform ?? storedTransform;
  return { ...overlay, state: transform ? 'aligned' : 'unaligned', transform };
}

async function deriveAlignments({ overlays, controlPoints }, awaitCheckpoint) {
  const pointsByOverlayId = new Map(overlays.map(({ id }) => [id, []]));
  controlPoints.forEach((point, index) => {
    const points = pointsByOverlayId.get(point.overlayId);
    if (!points) throw createRecordError(`Control point ${index + 1} belongs to no overlay.`);
    points.push(point);
  });
  const derivedOverlays = [];
  for (const overlay of overlays) {
    derivedOverlays.push(deriveAlignment(overlay, pointsByOverlayId.get(overlay.id)));
    await awaitCheckpoint();
  }
  return derivedOverlays;
}

function parseSettings(value, { overlays, waypoints }) {
  const settings = parseLabelledRecord(portableSettingsSchema, value ?? {}, 'The settings record');
  if (!overlays.some(({ id }) => id === settings.activeOverlayId)) settings.activeOverlayId = null;
  if (!waypoints.some(({ id }) => id === settings.navTargetId)) settings.navTargetId = null;
  return settings;
}

/**
 * Checks the version and then every record. The overlays come back without a `filePath`.
 * @returns {Promise<{ kind: ArchiveKind, createdAt: string | null, records: import('./records.js').RecordSet }>}
 */
export async function parseManifest(manifest, { signal } = {}) {
  requireKnownVersion(manifest);
  const awaitCheckpoint = createCheckpoint(signal);
  const kind = identifyManifest(manifest);
  // A backup that lacks a list would erase the user's records of that kind.
  const lists = kind === 'backup' ? manifest : { controlPoints: [], waypoints: [], ...manifest };
  const records = {};
  for (const name of COLLECTION_NAMES) {
    records[name] = await parseCollection(name, lists[name], awaitCheckpoint);
  }
  if (kind === 'overlayPackage' && records.overlays.length !== 1) {
    throw createRecordError('An overlay package must hold exactly one overlay.');
  }
  records.overlays = await deriveAlignments(records, awaitCheckpoint);
  records.settings = parseSettings(manifest.settings, records);
  const createdAt = parseLabelledRecord(
    v.nullish(timestampSchema, null),
    manifest.createdAt,
    'Its date',
  );
  return { kind, createdAt, records };
}

/**
 * Encodes in batches, because one JSON.stringify of 100,000 waypoints blocks for too long.
 * @param {{ kind: ArchiveKind, createdAt: string, records: import('./records.js').RecordSet }} manifest
 * @returns {Promise<Uint8Array>}
 */
export async function encodeManifest({ kind, createdAt, records }, { signal } = {}) {
  const awaitCheckpoint = createCheckpoint(signal);
  const encoder = new TextEncoder();
  const settings =
    kind === 'backup' ? parseRecord(portableSettingsSchema, records.settings) : undefined;
  const header = JSON.stringify({ version: FORMAT_VERSION, kind, createdAt, settings });
  const parts = [encoder.encode(header.slice(0, -1))];
  for (const name of COLLECTION_NAMES) {
    parts.push(encoder.encode(`,\n"${name}":[`));
    for (let start = 0; start < records[name].length; start += ENCODE_BATCH_SIZE) {
      const batchText = JSON.stringify(records[name].slice(start, start + ENCODE_BATCH_SIZE));
      parts.push(encoder.encode(`${start === 0 ? '' : ','}${batchText.slice(1, -1)}`));
      await awaitCheckpoint();
    }
    parts.push(encoder.encode(']'));
  }
  parts.push(encoder.encode('}\n'));
  return concatenateBytes(parts);
}
