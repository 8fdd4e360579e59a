import { beforeAll, describe, expect, it } from 'vitest';
import { runExpo } from '../src/expoCli';

async function introspect(settings) {
  const config = JSON.parse(
    await runExpo(['config', '--type', 'introspect', '--json'], settings),
  );
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return {
    config,
    plist: ios.infoPlist,
    entitlements: ios.entitlements,
    application: manifest.application[0],
    permissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
  };
}

describe('a release build', () => {
  let build;
  beforeAll(async () => {
    build = await introspect({
      EXPO_PUBLIC_SERVER_URL: 'https://quests.example',
    });
  });

  it('Check 2: may record while the phone is locked, and says why', () => {
    expect(build.plist.UIBackgroundModes).toContain('location');
    expect(build.plist.NSLocationWhenInUseUsageDescription).toMatch(/route/);
    expect(build.plist.NSLocationAlwaysAndWhenInUseUsageDescription).toMatch(
      /locked/,
    );
    expect(build.permissions).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
      ]),
    );
  });

  it('may wake to collect notifications, and raise them on time', () => {
    expect(build.plist.UIBackgroundModes).toContain('processing');
    expect(build.plist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    expect(build.permissions).toContain('SCHEDULE_EXACT_ALARM');
  });

  it('asks for nothing that it does not use', () => {
    expect(build.plist).not.toHaveProperty('NSFaceIDUsageDescription');
    expect(build.permissions.join()).not.toMatch(
      /STORAGE|ALERT_WINDOW|RECOGNITION|RECORD_AUDIO|MEDIA_PLAYBACK/,
    );
  });

  it('explains the motion API that the location library links, as Apple requires', () => {
    expect(build.plist.NSMotionUsageDescription).toMatch(/does not read/);
  });

  it('uses the scene life cycle, without which Xcode 27 builds crash at launch', () => {
    expect(JSON.stringify(build.plist.UIApplicationSceneManifest)).toContain(
      'EXExpoAppSceneDelegate',
    );
  });

  it('may speak while locked', () => {
    expect(build.plist.UIBackgroundModes).toContain('audio');
  });

  it('has its own rules for a change of Android phone', () => {
    expect(build.application.$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('has Apple sign-in and its link scheme', () => {
    expect(build.entitlements['com.apple.developer.applesignin']).toEqual([
      'Default',
    ]);
    expect(JSON.stringify(build.plist.CFBundleURLTypes)).toContain(
      '"endurancequest"',
    );
    expect(JSON.stringify(build.application.activity)).toContain(
      '"android:scheme":"endurancequest"',
    );
  });

  it('refuses plain HTTP', async () => {
    expect(build.plist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(build.application.$['android:usesCleartextTraffic']).toBe('false');
    await expect(
      introspect({ EXPO_PUBLIC_SERVER_URL: 'http://quests.example' }),
    ).rejects.toThrow(/start with https:/);
  });

  it('knows that it has no key for Google Maps', () => {
    expect(build.config.extra.hasGoogleMapsKey).toBe(false);
  });
});

it('a development build reaches the local network, and takes its settings', async () => {
  const { config, plist, application } = await introspect({
    APP_VARIANT: 'development',
    APP_ID: 'org.example.quests',
    APP_BUILD_NUMBER: '7',
    GOOGLE_MAPS_API_KEY: 'maps-key',
    EXPO_PUBLIC_SERVER_URL: 'http://laptop.example:3000',
  });
  expect(plist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(config.ios).toMatchObject({
    bundleIdentifier: 'org.example.quests',
    buildNumber: '7',
  });
  expect(config.android).toMatchObject({
    package: 'org.example.quests',
    versionCode: 7,
  });
  expect(config.extra.hasGoogleMapsKey).toBe(true);
  expect(JSON.stringify(application['meta-data'])).toContain('maps-key');
});

it('a misspelt variant is refused', async () => {
  await expect(introspect({ APP_VARIANT: 'dev' })).rejects.toThrow(
    /development or release/,
  );
});
