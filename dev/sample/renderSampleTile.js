import { fonts } from '../../ui/theme.js';
import { createCanvasContext, encodeCanvas } from '../browser/canvasBytes.js';
import { COASTLINES } from './drawing/coastlines.js';
import { createTileScene, TILE_SIZE, transformPoint } from './drawing/createTileScene.js';
import { createTreePattern } from './drawing/createTreePattern.js';
import { createPath, fillPath, strokePath } from './drawing/curves.js';
import {
  drawFields,
  drawLakes,
  drawRoadCasings,
  drawRoadSurfaces,
  drawVillageArea,
  drawVillageStreets,
  drawWoodlands,
} from './drawing/drawCountryside.js';
import { drawLabel } from './drawing/drawLabel.js';
import { drawParkFacilities, drawParkVegetation, drawParkWater } from './drawing/drawPark.js';
import {
  computeElevation,
  createContourPath,
  drawHillshade,
  sampleElevationGrid,
} from './drawing/drawRelief.js';
import { PALETTES } from './drawing/palettes.js';
import { TRAILS } from './drawing/parkFeatures.js';
import { LANDMARKS } from './samplePark.js';

const PIXEL_RATIO = 2;
const MIN_ZOOMS = { woodlands: 3, roads: 6, treeCrowns: 15, landmarks: 16 };
// Above this zoom everything is land, so that every searched place has a landscape.
const MAX_COASTLINE_ZOOM = 8;
const RELIEF_STEP = 4;
const HILLSHADE_STRENGTHS = { road: 0.25, terrain: 0.8, satellite: 0.6 };

let treePattern;

function selectPalette(view, zoom) {
  if (view !== 'satellite' || zoom < MIN_ZOOMS.treeCrowns) return PALETTES[view];
  treePattern ??= createTreePattern(PALETTES.satellite);
  return { ...PALETTES.satellite, woodland: treePattern };
}

// Matrices are composed in double precision first: the canvas keeps only single precision.
function setTileTransform(context, matrix = new DOMMatrix()) {
  context.setTransform(new DOMMatrix().scale(PIXEL_RATIO).multiply(matrix));
}

function drawCellLayers(context, scene, layers) {
  for (const drawLayer of layers) {
    for (const cell of scene.cells) {
      setTileTransform(context, cell.cellToTile);
      drawLayer(context, cell, scene);
    }
  }
}

function drawVegetation(context, scene) {
  if (scene.isTrueScale) drawCellLayers(context, scene, [drawFields]);
  if (scene.zoom >= MIN_ZOOMS.woodlands) drawCellLayers(context, scene, [drawWoodlands]);
  if (scene.zoom >= MIN_ZOOMS.roads) drawCellLayers(context, scene, [drawVillageArea]);
  setTileTransform(context, scene.sceneToTile);
  if (scene.isTrueScale) drawParkVegetation(context, scene.palette);
}

function drawTileRelief(context, { sceneToTile, pixelSize, palette, view }) {
  const tileToScene = sceneToTile.inverse();
  const grid = sampleElevationGrid(
    { width: TILE_SIZE, height: TILE_SIZE, step: RELIEF_STEP },
    (x, y) => computeElevation(...transformPoint(tileToScene, [x, y])),
  );
  setTileTransform(context);
  drawHillshade(context, grid, HILLSHADE_STRENGTHS[view] / (RELIEF_STEP * pixelSize));
  if (!palette.contour) return;
  const intervalM = 5 * Math.ceil(pixelSize / 8);
  strokePath(context, createContourPath(grid, intervalM), palette.contour, 0.6);
}

function drawPark(context, { sceneToTile, palette }) {
  setTileTransform(context, sceneToTile);
  drawParkWater(context, palette);
  strokePath(context, createPath(TRAILS.map(({ points }) => points)), palette.footpath, 5);
  drawParkFacilities(context, palette);
}

function drawLabels(context, { zoom, cells, sceneToTile, isTrueScale, palette }) {
  const createStyle = (sizePx, color = palette.text) => ({
    font: `${sizePx}px ${fonts.semibold}, sans-serif`,
    color,
    haloColor: 'rgba(255, 255, 255, 0.75)',
  });
  const drawParkLabel = (text, point, style) =>
    drawLabel(context, text, transformPoint(sceneToTile, point), style);

  setTileTransform(context);
  for (const { village, cellToTile } of cells.filter((cell) => cell.village)) {
    drawLabel(context, village.name, transformPoint(cellToTile, village.center), createStyle(11));
  }
  if (isTrueScale) drawParkLabel('Alder Lake', [970, 1300], createStyle(11, palette.waterText));
  if (zoom < MIN_ZOOMS.landmarks) return;
  for (const { name, imgX, imgY } of Object.values(LANDMARKS)) {
    const [x, y] = transformPoint(sceneToTile, [imgX, imgY]);
    context.fillStyle = palette.text;
    context.fillRect(x - 1.5, y - 1.5, 3, 3);
    drawLabel(context, name, [x, y + 12], createStyle(10));
  }
}

function drawSea(context, { mercatorToTile, palette }) {
  const landPath = createPath(
    COASTLINES.map((points) => points.map((point) => transformPoint(mercatorToTile, point))),
  );
  setTileTransform(context);
  context.globalCompositeOperation = 'destination-in';
  fillPath(context, landPath, palette.ground);
  context.globalCompositeOperation = 'destination-over';
  strokePath(context, landPath, palette.shore, 2);
  context.fillStyle = palette.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
}

/** Draws tile `z`, `x`, `y` of `view` ('road', 'terrain' or 'satellite') as JPEG bytes. */
export function renderSampleTile({ view, z, x, y }) {
  const scene = { ...createTileScene({ z, x, y }), view, palette: selectPalette(view, z) };
  const context = createCanvasContext(TILE_SIZE * PIXEL_RATIO, TILE_SIZE * PIXEL_RATIO);
  context.fillStyle = scene.palette.ground;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);

  drawVegetation(context, scene);
  drawTileRelief(context, scene);
  if (scene.isTrueScale) {
    drawPark(context, scene);
    drawCellLayers(context, scene, [drawVillageStreets]);
  }
  if (z >= MIN_ZOOMS.roads) {
    drawCellLayers(context, scene, [drawLakes, drawRoadCasings, drawRoadSurfaces]);
    if (view !== 'satellite') drawLabels(context, scene);
  }
  if (z <= MAX_COASTLINE_ZOOM) drawSea(context, scene);
  return encodeCanvas(context.canvas, 'image/jpeg', 0.9);
}
