import { chooseScaleBar } from '../../../map/page/scaleBar.js';

test.each([
  [2.5, 'metric', '200 m', 80],
  [10, 'metric', '1 km', 100],
  [40_000, 'metric', '5,000 km', 125],
  [0.005, 'metric', '0.5 m', 100],
  [3.048, 'imperial', '1,000 ft', 100],
  [80.4672, 'imperial', '5 mi', 100],
])('at %d m per pixel the %s bar reads %s', (metersPerPixel, units, text, widthPx) => {
  expect(chooseScaleBar(metersPerPixel, units)).toEqual({ text, widthPx: expect.closeTo(widthPx) });
});
