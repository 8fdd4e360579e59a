// The native module under expo-battery's JavaScript.
const mockBattery = (globalThis.batteryState ??= { level: 0.8 });

jest.mock('../../../node_modules/expo-battery/build/ExpoBattery', () => ({
  __esModule: true,
  default: {
    getBatteryLevelAsync: async () => mockBattery.level,
    getBatteryStateAsync: async () => 1,
    isLowPowerModeEnabledAsync: async () => false,
    isBatteryOptimizationEnabledAsync: async () => true,
  },
}));

module.exports = { battery: mockBattery };
