// Exports the Android and iOS bundles, and fails if either holds a module of dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/phone';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\/|node_modules\/react-native-web\//;

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName))).sources);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
execFileSync(
  process.execPath,
  [
    'scripts/expo.js',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    // React Native ships no Hermes compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // Without this, a change in the form of the paths would let the check pass unnoticed.
  if (!sources.some((source) => /^\/?drivers\/device\//.test(source))) {
    throw new Error(`The ${platform} source map lists no module of drivers/device/.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
