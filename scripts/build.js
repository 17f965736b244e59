// Writes the generated files that the app imports. It runs before dev, test, export and EAS builds.
import { buildGazetteer } from './buildGazetteer.js';
import { buildHelpPages } from './buildHelpPages.js';
import { buildMapPage } from './buildMapPage.js';
import { buildPdfPage } from './buildPdfPage.js';

await Promise.all([buildMapPage(), buildPdfPage(), buildGazetteer(), buildHelpPages()]);
