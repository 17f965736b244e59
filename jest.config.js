// Packages that publish ES modules or JSX only, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@exodus',
  'encoding-sniffer',
  'image-dimensions',
  'supercluster',
  'kdbush',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mockNativeModules.js',
      '<rootDir>/test/support/loadTextDecoder.js',
      '<rootDir>/test/support/configureQueries.js',
    ],
    transformIgnorePatterns,
  };
}

export default {
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'e2e',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/e2e/**/*.test.js'],
      globalSetup: '<rootDir>/test/e2e/support/startServer.js',
      globalTeardown: '<rootDir>/test/e2e/support/stopServer.js',
      setupFilesAfterEnv: ['<rootDir>/test/e2e/support/closeAppsAfterTests.js'],
      // Only module syntax is transformed: a function passed to page.evaluate must reach the
      // browser without references to Babel's helpers.
      transform: {
        '\\.js$': [
          'babel-jest',
          {
            configFile: false,
            plugins: [
              '@babel/plugin-transform-modules-commonjs',
              '@babel/plugin-transform-dynamic-import',
            ],
          },
        ],
      },
      transformIgnorePatterns,
    },
  ],
};
