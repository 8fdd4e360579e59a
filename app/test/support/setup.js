// Stand-ins for the phone's own services. What is stored outlives `jest.resetModules()`, a restart.
process.env.EXPO_PUBLIC_SERVER_URL = 'https://quests.example';
require('react-native-gesture-handler/jestSetup');
require('./sqlite');
require('./audio');
require('./battery');
require('./clock');
require('./location');
require('./notifications');
require('./storage');
require('./network');
require('./maps');

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
}));

// FlashList draws only what fits, so it needs a screen with a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 60 }),
  };
});

// Android's ripple looks for a native view, and the test renderer has none.
const { warn } = console;
console.warn = (message, ...rest) =>
  /^Touchable: Unable to find/.test(message) || warn(message, ...rest);

// React takes a stack for each element that it makes, which is slow at jest's depth of 100.
Error.stackTraceLimit = 20;

// redux-persist writes one slice at each tick of an interval, and clears that only once it is done.
afterAll(async () => {
  for (let tick = 0; tick < 10; tick++)
    await require('node:timers/promises').setTimeout(1);
});

require('~/lib/i18n');
