import { fonts } from '../../../ui/theme.js';
import { createCanvasContext } from '../../browser/canvasBytes.js';
import { LANDMARKS, PAPER_MAP } from '../samplePark.js';
import { createPath, fillPath, strokePath } from './curves.js';
import { drawLabel } from './drawLabel.js';
import { drawPaperMargins } from './drawPaperMargins.js';
import { drawParkFacilities, drawParkVegetation, drawParkWater } from './drawPark.js';
import {
  computeElevation,
  createContourPath,
  drawHillshade,
  sampleElevationGrid,
} from './drawRelief.js';
import { createRandomSequence } from './noise.js';
import { PALETTES } from './palettes.js';
import {
  BOUNDARY_PATH,
  FOOTPATH_PATH,
  ISLAND_PATH,
  LAKE_PATH,
  MEADOW_PATH,
  TRAILS,
  WOODLAND_PATH,
} from './parkFeatures.js';

const { widthPx, heightPx } = PAPER_MAP;
const palette = PALETTES.paper;
const TREE_SPACING_PX = 52;
const TREE_COLORS = ['#3F7D4E', '#2F6B47', '#5B9455', '#4C8A52'];

function drawPaperRelief(context) {
  const grid = sampleElevationGrid(
    { width: widthPx, height: heightPx, step: 15 },
    computeElevation,
  );
  drawHillshade(context, grid, 0.018);
  strokePath(context, createContourPath(grid, 5), palette.contour, 2);
}

function drawLakeShallows(context) {
  context.save();
  context.clip(LAKE_PATH);
  for (const width of [120, 76, 36]) {
    strokePath(context, LAKE_PATH, 'rgba(255, 255, 255, 0.14)', width);
  }
  context.restore();
}

function drawTree(context, [x, y], nextRandom) {
  const size = nextRandom(15, 21);
  const crown = new Path2D();
  if (nextRandom() < 0.6) {
    crown.addPath(
      new Path2D('M0-1.7 .62-.55H.32L.9.5H-.9L-.32-.55H-.62Z'),
      new DOMMatrix([size, 0, 0, size, x, y]),
    );
  } else {
    crown.arc(x, y - 0.35 * size, 0.85 * size, 0, 2 * Math.PI);
  }
  context.fillStyle = palette.building;
  context.fillRect(x - 2, y, 4, 0.95 * size);
  fillPath(context, crown, TREE_COLORS[Math.floor(nextRandom(0, TREE_COLORS.length))]);
}

function drawTrees(context) {
  const nextRandom = createRandomSequence(3);
  const routePath = createPath(TRAILS.map(({ points }) => points));
  routePath.addPath(FOOTPATH_PATH);
  // The width of the strip along each route that stays free of trees.
  context.lineWidth = 66;
  const isWooded = (x, y) =>
    [WOODLAND_PATH, ISLAND_PATH].some((path) => context.isPointInPath(path, x, y)) &&
    !context.isPointInPath(MEADOW_PATH, x, y) &&
    !context.isPointInStroke(routePath, x, y);

  for (let top = 0; top < heightPx; top += TREE_SPACING_PX) {
    for (let left = 0; left < widthPx; left += TREE_SPACING_PX) {
      const point = [left, top].map((start) => start + nextRandom(0, 0.7 * TREE_SPACING_PX));
      if (isWooded(...point)) drawTree(context, point, nextRandom);
    }
  }
}

function drawTrails(context) {
  const paths = TRAILS.map(({ points }) => createPath([points]));
  paths.forEach((path) => strokePath(context, path, palette.ground, 22));
  paths.forEach((path, index) => strokePath(context, path, TRAILS[index].color, 11));
}

function drawLandmarks(context) {
  Object.values(LANDMARKS).forEach(({ name, imgX, imgY }, index) => {
    const badge = new Path2D();
    badge.arc(imgX, imgY, 27, 0, 2 * Math.PI);
    strokePath(context, badge, palette.ground, 12);
    fillPath(context, badge, palette.band);
    drawLabel(context, String(index + 1), [imgX, imgY + 1], {
      font: `32px ${fonts.extrabold}, sans-serif`,
      color: palette.ground,
    });
    drawLabel(context, name, [imgX, imgY + 62], {
      font: `38px ${fonts.bold}, sans-serif`,
      color: palette.text,
      haloColor: palette.ground,
      haloWidth: 11,
    });
  });
}

/** Draws the park's visitor map and returns its canvas context. */
export function drawPaperMap() {
  const context = createCanvasContext(widthPx, heightPx);
  context.fillStyle = palette.ground;
  context.fillRect(0, 0, widthPx, heightPx);
  strokePath(context, BOUNDARY_PATH, 'rgba(91, 148, 85, 0.25)', 36);
  drawParkVegetation(context, palette);
  drawPaperRelief(context);
  strokePath(context, BOUNDARY_PATH, palette.band, 4, [26, 12, 2, 12]);
  drawParkWater(context, palette);
  drawLakeShallows(context);
  drawParkFacilities(context, palette);
  drawTrees(context);
  drawTrails(context);
  drawLandmarks(context);
  drawLabel(context, 'ALDER LAKE', [975, 1290], {
    font: `italic 42px ${fonts.semibold}, sans-serif`,
    color: palette.waterText,
    letterSpacing: 9,
  });
  drawPaperMargins(context);
  return context;
}
