import {
  BatteryState,
  getPowerStateAsync,
  isBatteryOptimizationEnabledAsync,
} from 'expo-battery';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

type Facts = Record<string, string | number | boolean | undefined>;

/** The kind of phone, and nothing that would tell it from another of its kind. */
export const describeDevice = (): Facts => ({
  app: Constants.expoConfig?.version,
  system: Platform.OS,
  version: Platform.Version,
  model:
    Platform.OS === 'android'
      ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
      : undefined,
});

/** Empty where the device won't say. */
export async function describeBattery(): Promise<Facts> {
  try {
    const { batteryLevel, batteryState, lowPowerMode } =
      await getPowerStateAsync();
    return {
      percent: batteryLevel < 0 ? undefined : Math.round(100 * batteryLevel),
      charging: batteryState === BatteryState.CHARGING,
      lowPowerMode,
      optimised:
        Platform.OS === 'android'
          ? await isBatteryOptimizationEnabledAsync()
          : undefined,
    };
  } catch {
    return {};
  }
}
