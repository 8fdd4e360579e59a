// These packages ship only modern modules, which jest has to transform.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-',
  'internmap',
].join('|');

// Others draw and reach all that these do, so Android would only repeat them.
const SAME_ON_BOTH = [
  'queries',
  'restart',
  'storedSamples',
  'totals',
  'recorder/cuts',
  'recorder/kills',
  'recorder/timeline',
];

const project = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: [
    process.env.BENCH
      ? '<rootDir>/bench/*.bench.ts'
      : '<rootDir>/test/**/*.test.{ts,tsx}',
  ],
  testPathIgnorePatterns:
    platform === 'android' ? SAME_ON_BOTH.map(name => `/${name}.test`) : [],
  // Reading a global through jest's sandbox is slow.
  sandboxInjectedGlobals: ['Math', 'String'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.mjs$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};
