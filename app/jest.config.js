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

// These reach no native adapter and no branch on the platform that the others miss, so Android would only repeat them.
const SAME_ON_BOTH = [
  'challenges',
  'expeditions',
  'history',
  'onboardingOffer',
  'queries',
  'restart',
  'storedSamples',
  'strava',
  'stravaFaults',
  'totals',
  'twins',
  'quests/badgeArt',
  'quests/scenes',
  'recorder/afterwards',
  'recorder/cuts',
  'recorder/finishAndCut',
  'recorder/kills',
  'recorder/log',
  'recorder/timeline',
  'social/screens',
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
    // As for the phones' engine, which needs far less rewriting than the preset's default.
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};
