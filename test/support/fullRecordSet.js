import { createAlignedOverlay, createOverlay, createWaypoint } from './records.js';

/** Two overlays and five waypoints that between them use every field of format version 1. */
export function createFullRecordSet() {
  const { overlay, controlPoints } = createAlignedOverlay(
    {
      name: 'Forêt de Brocéliande 地図',
      sourceKind: 'pdf',
      pdfPage: 2,
      opacity: 0.45,
      cropPolygon: [
        { imgX: 20, imgY: 30 },
        { imgX: 980, imgY: 25 },
        { imgX: 975, imgY: 770 },
        { imgX: 15, imgY: 760 },
      ],
    },
    [
      { imgX: 0, imgY: 0, lat: 47.623, lon: -122.354, accuracyM: 4.5 },
      { imgX: 1000, imgY: 0, lat: 47.623, lon: -122.344, accuracyM: 0 },
      { imgX: 1000, imgY: 800, lat: 47.6176, lon: -122.344 },
      { imgX: 0, imgY: 800, lat: 47.6176, lon: -122.354 },
    ],
  );
  const draftOverlay = createOverlay({
    name: 'Signboard photo',
    sourceKind: 'camera',
    widthPx: 640,
    heightPx: 480,
    visible: false,
    sortOrder: 1,
    alignmentDraft: {
      points: [
        { imgX: 10, imgY: 20, lat: 47.62, lon: -122.35, accuracyM: 6 },
        { imgX: 600, imgY: 400 },
      ],
    },
  });
  const waypoints = [
    createWaypoint({
      group: 'Caches',
      symbol: 'cache',
      source: 'gpx',
      externalCode: 'GC1ABCD',
      note: 'Line one\nLine "two" <b>&</b> 🌲',
      editedFields: ['note'],
      geocache: {
        cacheType: 'Traditional Cache',
        containerSize: 'Small',
        difficulty: 2.5,
        terrain: 3,
        hint: 'Under the roots',
        isFound: true,
      },
    }),
    createWaypoint({ name: 'Car park', symbol: 'parking', accuracyM: 3.2 }),
    createWaypoint({ name: '007', symbol: 'flag', source: 'loc', lat: -33.8568, lon: 151.2153 }),
    createWaypoint({ name: 'Deep pool', symbol: 'fish', source: 'shared', group: 'River' }),
    createWaypoint({ name: 'Ninth green', symbol: 'hole', lat: -16.8, lon: 180 }),
  ];
  const settings = {
    baseView: 'terrain',
    units: 'imperial',
    activeOverlayId: overlay.id,
    navTargetId: waypoints[0].id,
    coordinateFormat: 'mgrs',
    northReference: 'magnetic',
    hiddenGroups: ['River'],
    lastBackupAt: '2026-05-01T18:00:00.000Z',
    lastMapView: { lat: 47.62, lon: -122.35, zoom: 15.5 },
    tileUrlOverrides: { road: 'https://tiles.example/{z}/{x}/{y}.png?key=secret' },
  };
  return { overlays: [overlay, draftOverlay], controlPoints, waypoints, settings };
}
