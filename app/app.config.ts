import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ORANGE = '#e86a1e';
const DARK_ORANGE = '#8f4010';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';
const ALWAYS_LOCATION =
  'Your precise location keeps a run or ride recording while the phone is locked in your pocket. It is used only while you record.';

const APP_ID = process.env.APP_ID || 'app.endurancequest.tracker';
const APP_BUILD_NUMBER = process.env.APP_BUILD_NUMBER || '1';
const APP_VARIANT = process.env.APP_VARIANT || 'release';
const EXPO_PUBLIC_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
const EXPO_PUBLIC_PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

if (!['development', 'release'].includes(APP_VARIANT)) {
  throw new Error(
    `APP_VARIANT must be development or release, not "${APP_VARIANT}".`,
  );
}
if (!/^[1-9]\d{0,8}$/.test(APP_BUILD_NUMBER)) {
  throw new Error(
    `APP_BUILD_NUMBER must be a whole number from 1, not "${APP_BUILD_NUMBER}".`,
  );
}
const development = APP_VARIANT === 'development';

if (
  !development &&
  EXPO_PUBLIC_SERVER_URL &&
  !/^https:\/\/[^\s/]/i.test(EXPO_PUBLIC_SERVER_URL)
) {
  throw new Error(
    'A release build needs EXPO_PUBLIC_SERVER_URL to start with https://. For a server on your own network, set APP_VARIANT=development.',
  );
}

if (
  EXPO_PUBLIC_PRIVACY_URL &&
  !/^https:\/\/[^\s/]/i.test(EXPO_PUBLIC_PRIVACY_URL)
) {
  throw new Error('EXPO_PUBLIC_PRIVACY_URL must start with https://.');
}

const config: ExpoConfig = {
  name: 'Endurance Quest Tracker',
  slug: 'endurance-quest-tracker',
  version,
  scheme: 'endurancequest',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: APP_BUILD_NUMBER,
    usesAppleSignIn: true,
    // Lets a challenge's alerts through Sleep Focus.
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Without it, spoken cues are silent on a locked phone.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: development,
      },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(APP_BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: ORANGE,
    },
    // Without exact alarms, a challenge window's warning can come after the window.
    permissions: ['SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      ...(development ? [] : ['android.permission.SYSTEM_ALERT_WINDOW']),
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/images/favicon.png',
    themeColor: ORANGE,
  },
  extra: {
    // Android's map view crashes without a key, so the app then draws its own.
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    allowsPlainHttp: development,
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your precise location measures the route, distance and climb of a run or ride.',
        locationAlwaysAndWhenInUsePermission: ALWAYS_LOCATION,
        locationAlwaysPermission: ALWAYS_LOCATION,
        // Apple refuses a build without this text, since the library links the motion API.
        motionUsagePermission:
          'This app does not read your motion data. It measures activities by GPS alone.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ORANGE }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: ORANGE,
        dark: { backgroundColor: DARK_ORANGE },
      },
    ],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: development },
        // A build from Xcode 27 crashes at launch without it.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: development }],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    './plugins/withDatabaseBackup',
    [
      'expo-audio',
      {
        // Apple refuses a build without this text, since the library links the microphone API.
        microphonePermission:
          'This app does not use the microphone. It only speaks.',
        recordAudioAndroid: false,
        // It would add a media service on Android, which spoken cues don't need.
        enableBackgroundPlayback: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    'expo-apple-authentication',
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    'expo-web-browser',
  ],
};

export default config;
