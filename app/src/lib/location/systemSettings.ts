import { Linking, Platform } from 'react-native';

const ANDROID_PAGES = {
  services: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

/** iOS lets an app open only its own page. A browser opens none. */
export const openSystemSettings = (
  page: 'app' | keyof typeof ANDROID_PAGES,
): Promise<void> =>
  Platform.OS === 'android' && page !== 'app'
    ? Linking.sendIntent(ANDROID_PAGES[page])
    : Linking.openSettings();
