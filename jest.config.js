const ES_MODULE_PACKAGES = [
  '@?react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-.*',
  'immer',
  'nanoid',
  'p-limit',
  'p-timeout',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  // Fake timers drive the clock, the frame callback and timeouts.
  fakeTimers: {enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask']},
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  testTimeout: 60_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
