import { createPath, fillPath, strokePath } from './curves.js';

// Each function draws one layer of one cell. `pixelSize` is one tile pixel in cell units.

export function drawFields(context, cell, { palette, pixelSize }) {
  for (const { path, shade } of cell.fields) {
    fillPath(context, path, palette.fields[Math.floor(shade * palette.fields.length)]);
    strokePath(context, path, palette.hedge, Math.max(4, pixelSize / 2));
  }
}

export function drawWoodlands(context, cell, { palette }) {
  fillPath(context, createPath(cell.woodlands), palette.woodland);
}

export function drawLakes(context, cell, { palette, pixelSize }) {
  const path = createPath(cell.lakes);
  strokePath(context, path, palette.shore, Math.max(6, pixelSize));
  fillPath(context, path, palette.water);
}

export function drawVillageArea(context, { village }, { palette }) {
  if (village) fillPath(context, createPath([village.outline]), palette.village);
}

export function drawVillageStreets(context, { village }, { palette }) {
  if (!village) return;
  const streetPath = createPath(village.streets);
  fillPath(context, createPath(village.houses), palette.building);
  strokePath(context, streetPath, palette.roadCasing, 20);
  strokePath(context, streetPath, palette.road, 15);
}

function computeRoadWidth({ isMain }, pixelSize) {
  return isMain ? Math.max(28, 2.4 * pixelSize) : Math.max(20, 1.3 * pixelSize);
}

export function drawRoadCasings(context, cell, { palette, pixelSize }) {
  for (const road of cell.roads) {
    const width = computeRoadWidth(road, pixelSize) + Math.max(5, pixelSize);
    strokePath(context, createPath([road.points]), palette.roadCasing, width);
  }
}

export function drawRoadSurfaces(context, cell, { palette, pixelSize }) {
  for (const road of cell.roads) {
    const color = road.isMain ? palette.mainRoad : palette.road;
    strokePath(context, createPath([road.points]), color, computeRoadWidth(road, pixelSize));
  }
}
