export default {
  entry: [
    'dev/index.js',
    'dev/metro.config.cjs',
    'dev/public/*.js',
    'map/page/main.js',
    'overlays/pdf/page/index.js',
    'scripts/*.js',
    'scripts/bench/worker.js',
    'scripts/bench/suites/*.js',
    'scripts/screenshots/*Scenes.js',
    'plugins/*.cjs',
    'test/drivers/mocks/*.js',
  ],
  ignoreDependencies: [
    // Named as a string in jest.config.js.
    '@babel/plugin-transform-modules-commonjs',
    // A peer of expo-font that has native code.
    'expo-asset',
    // The benchmark loads these into a page by path.
    'leaflet-imageoverlay-rotated',
    'leaflet.markercluster',
    // react-native-markdown-display imports it without declaring it.
    'punycode',
  ],
};
