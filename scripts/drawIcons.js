// Usage: npm run icons
// Draws the app's icons and splash image into assets/.
import { colors, symbolStyles } from '../ui/theme.js';
import { launchChromium } from './chromium.js';

const SIZE_PX = 1024;

// A map sheet laid at an angle over the ground, with a trail from the user's position to a pin.
function drawMark({ ground, sheet, line, pin }) {
  return `
    <rect x="-300" y="-170" width="540" height="440" rx="72" fill="${ground}"/>
    <g transform="translate(34 -44) rotate(-12)">
      <rect x="-270" y="-210" width="540" height="420" rx="64" fill="${sheet}" stroke="${line}" stroke-width="24"/>
      <path d="M-140 90 C-120 -30 -30 -20 10 20 S130 40 146 -90" fill="none" stroke="${line}"
        stroke-width="24" stroke-linecap="round" stroke-dasharray="1 46" stroke-dashoffset="18"/>
      <circle cx="-140" cy="90" r="50" fill="${line}"/>
      <circle cx="146" cy="-90" r="50" fill="${pin}"/>
    </g>`;
}

const COLOR_MARK = drawMark({
  ground: colors.track,
  sheet: colors.primary,
  line: colors.text,
  pin: symbolStyles.pin.color,
});
// Android tints a themed icon by its alpha channel alone.
const MONOCHROME_MARK = drawMark({
  ground: 'none',
  sheet: 'none',
  line: colors.text,
  pin: colors.text,
});

// An adaptive icon's mask keeps only the central 61% of the width.
const IMAGES = [
  { name: 'icon', mark: COLOR_MARK, scale: 1.12, background: colors.page },
  { name: 'adaptive-icon', mark: COLOR_MARK, scale: 0.72 },
  {
    name: 'monochrome-icon',
    mark: `<g transform="translate(-34 44)">${MONOCHROME_MARK}</g>`,
    scale: 0.8,
  },
  { name: 'splash-icon', mark: COLOR_MARK, scale: 1.1 },
];

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const { name, mark, scale, background = 'transparent' } of IMAGES) {
  await page.setContent(`<body style="margin: 0; background: ${background}">
    <svg viewBox="-512 -512 1024 1024" style="display: block"><g transform="scale(${scale}) translate(-14 20)">${mark}</g></svg>`);
  await page.screenshot({
    path: `assets/${name}.png`,
    omitBackground: background === 'transparent',
  });
}
await browser.close();
