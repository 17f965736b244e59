import { fonts } from '../../../ui/theme.js';
import { PAPER_MAP } from '../samplePark.js';
import { createPath, fillPath, parsePoints, strokePath } from './curves.js';
import { drawLabel } from './drawLabel.js';
import { PALETTES } from './palettes.js';
import { TRAILS } from './parkFeatures.js';

const { widthPx, heightPx, rotationDeg, groundMetresPerPixel } = PAPER_MAP;
const palette = PALETTES.paper;
const BORDER_PX = 44;
const TITLE_BOTTOM_PX = 320;
const LEGEND_TOP_PX = 2190;
const SCALE_BAR_LENGTH_M = 200;

const LEGEND_STYLE = { font: `36px ${fonts.semibold}, sans-serif`, color: palette.text };

function drawTitle(context) {
  context.fillStyle = palette.band;
  context.fillRect(BORDER_PX, BORDER_PX, widthPx - 2 * BORDER_PX, TITLE_BOTTOM_PX - BORDER_PX);
  drawLabel(context, 'Alder Lake Park', [110, 158], {
    font: `132px ${fonts.extrabold}, sans-serif`,
    color: palette.ground,
    textAlign: 'left',
    letterSpacing: -2,
  });
  drawLabel(context, 'TRAIL MAP AND VISITOR GUIDE', [116, 260], {
    font: `36px ${fonts.bold}, sans-serif`,
    color: palette.accent,
    textAlign: 'left',
    letterSpacing: 9,
  });
}

function drawNorthArrow(context) {
  context.setTransform(new DOMMatrix().translate(1590, 196).rotate(rotationDeg));
  const ring = new Path2D();
  ring.arc(0, 0, 62, 0, 2 * Math.PI);
  strokePath(context, ring, palette.ground, 4);
  fillPath(context, createPath([parsePoints('0,-78 24,0 -24,0')]), palette.accent);
  fillPath(context, createPath([parsePoints('0,78 24,0 -24,0')]), palette.ground);
  drawLabel(context, 'N', [0, -104], { ...LEGEND_STYLE, color: palette.ground });
  context.resetTransform();
}

function drawLegend(context) {
  const centerY = (LEGEND_TOP_PX + heightPx - BORDER_PX) / 2;
  context.fillStyle = palette.ground;
  context.fillRect(0, LEGEND_TOP_PX, widthPx, heightPx - LEGEND_TOP_PX);
  TRAILS.forEach(({ name, color }, index) => {
    const left = 110 + 360 * index;
    strokePath(context, new Path2D(`M${left} ${centerY}h64`), color, 12);
    drawLabel(context, name, [left + 88, centerY], { ...LEGEND_STYLE, textAlign: 'left' });
  });

  const barLengthPx = SCALE_BAR_LENGTH_M / groundMetresPerPixel;
  const barLeft = widthPx - 110 - barLengthPx;
  const bar = new Path2D(`M${barLeft} ${centerY + 10}v18h${barLengthPx}v-18`);
  strokePath(context, bar, palette.text, 5);
  const labelPoint = [barLeft + barLengthPx / 2, centerY - 8];
  drawLabel(context, `${SCALE_BAR_LENGTH_M} m`, labelPoint, LEGEND_STYLE);
}

function drawBorder(context) {
  const createFrame = (inset) =>
    new Path2D(`M${inset} ${inset}H${widthPx - inset}V${heightPx - inset}H${inset}Z`);
  strokePath(context, createFrame(0), palette.ground, 2 * BORDER_PX);
  const rules = createFrame(BORDER_PX);
  rules.addPath(new Path2D(`M${BORDER_PX} ${LEGEND_TOP_PX}H${widthPx - BORDER_PX}`));
  strokePath(context, rules, palette.band, 5);
}

/** The title band, north arrow, legend, scale bar and border of the paper map. */
export function drawPaperMargins(context) {
  drawLegend(context);
  drawBorder(context);
  drawTitle(context);
  drawNorthArrow(context);
}
