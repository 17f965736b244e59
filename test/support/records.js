// Builders of valid records. Each takes the fields that override its defaults.
import { fitTransform } from '../../geodesy/transform.js';

const TIMESTAMP = '2026-05-04T09:30:00.000Z';

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createWaypoint(fields = {}) {
  return {
    id: createTestId(),
    name: 'Hilltop Cache',
    lat: 47.6205,
    lon: -122.3493,
    note: '',
    group: 'General',
    symbol: 'pin',
    source: 'manual',
    externalCode: null,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

/** `getFields(index)` supplies each waypoint's own fields. */
export function createWaypoints(count, getFields = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    createWaypoint({ name: `Waypoint ${index + 1}`, ...getFields(index) }),
  );
}

export function createOverlay(fields = {}) {
  const id = fields.id ?? createTestId();
  return {
    id,
    name: 'Park map',
    sourceKind: 'image',
    pdfPage: null,
    filePath: `images/${id}.png`,
    widthPx: 1000,
    heightPx: 800,
    state: 'unaligned',
    transform: null,
    opacity: 0.7,
    visible: true,
    sortOrder: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createControlPoint(fields) {
  return { id: createTestId(), index: 0, imgX: 0, imgY: 0, lat: 0, lon: 0, ...fields };
}

/**
 * Returns `{ overlay, controlPoints }`. By default the image is north up, about 750 m wide, and
 * covers the default waypoint.
 */
export function createAlignedOverlay(fields = {}, points = null) {
  const overlay = createOverlay(fields);
  const controlPoints = (
    points ?? [
      { imgX: 0, imgY: 0, lat: 47.623, lon: -122.354 },
      { imgX: overlay.widthPx, imgY: 0, lat: 47.623, lon: -122.344 },
    ]
  ).map((point, index) => createControlPoint({ ...point, overlayId: overlay.id, index }));
  const { transform, error } = fitTransform(controlPoints, overlay);
  if (error) throw new Error(`The control points do not fit: ${error}`);
  return { overlay: { ...overlay, state: 'aligned', transform }, controlPoints };
}
