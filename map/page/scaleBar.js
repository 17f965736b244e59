import { METRES_PER_UNIT } from '../../geodesy/quantityParser.js';

// The shortest bar is two fifths of this, and must hold a label such as "2,000 km".
const MAX_WIDTH_PX = 145;
const UNIT_NAMES = { metric: ['km', 'm'], imperial: ['mi', 'ft'] };

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits MAX_WIDTH_PX. */
export function chooseScaleBar(metersPerPixel, units) {
  const maxLengthM = metersPerPixel * MAX_WIDTH_PX;
  const [largeUnit, smallUnit] = UNIT_NAMES[units];
  const unit = maxLengthM >= METRES_PER_UNIT[largeUnit] ? largeUnit : smallUnit;
  const maxValue = maxLengthM / METRES_PER_UNIT[unit];
  const power = 10 ** Math.floor(Math.log10(maxValue));
  const value = power * ([5, 2].find((step) => step * power <= maxValue) ?? 1);
  return {
    text: `${value.toLocaleString('en-US')} ${unit}`,
    widthPx: (value * METRES_PER_UNIT[unit]) / metersPerPixel,
  };
}
