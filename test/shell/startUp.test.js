const LAZY_MODULE_PATHS = [
  '../../map/generated/gazetteer.json',
  '../../overlays/pdf/generated/pdfPage.json',
  'pdf-lib/cjs/index.js',
  'proj4',
];

// Jest calls a factory when its module is first required. Each one returns the real module.
const evaluatedPaths = [];
for (const path of LAZY_MODULE_PATHS) {
  jest.doMock(path, () => {
    evaluatedPaths.push(path);
    return jest.requireActual(path);
  });
}

// An import statement would run before the factories are registered.
const { createFullRecordSet } = require('../support/fullRecordSet.js');
const { openTab, renderApp } = require('../support/renderApp.js');

test('starting the app and opening each tab evaluates no gazetteer, pdf.js, pdf-lib or proj4', async () => {
  await renderApp({ records: createFullRecordSet() });
  await openTab('Overlays');
  await openTab('Waypoints');
  expect(evaluatedPaths).toEqual([]);
});
