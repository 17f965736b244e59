import { describeOverlay } from '../../overlays/services/overlayStatus.js';
import { createAlignedOverlay, createOverlay } from '../support/records.js';

const POINT = { imgX: 0, imgY: 0, lat: 0, lon: 5 };
const formatLength = (lengthM) => `${Math.round(lengthM / 10) * 10} m`;
// Its top edge runs along 47.623° N for 0.01° of longitude.
const { overlay: alignedOverlay } = createAlignedOverlay();

const createDraftOverlay = (...points) => createOverlay({ alignmentDraft: { points } });

test.each([
  ['You are on this map', alignedOverlay, { position: { lat: 47.622, lon: -122.35 } }],
  ['1110 m away', alignedOverlay, { position: { lat: 47.633, lon: -122.35 } }],
  ['750 m wide', alignedOverlay, { position: null }],
  ['Hidden', { ...alignedOverlay, visible: false }, {}],
  ['No points yet', createOverlay(), {}],
  ['Point A started', createDraftOverlay({ imgX: 1, imgY: 2 }), {}],
  ['Point A set', createDraftOverlay(POINT, { imgX: 1, imgY: 2 }), {}],
  ['2 points set', createDraftOverlay(POINT, POINT), {}],
  ['Image missing', alignedOverlay, { image: { status: 'missing' } }],
  ['Image not prepared', alignedOverlay, { image: { status: 'failed' } }],
])('a row can read "%s"', (expectedText, overlay, state) => {
  expect(describeOverlay(overlay, { ...state, formatLength })).toBe(expectedText);
});
