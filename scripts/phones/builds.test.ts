import { readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import texts from '../../app/i18n/permissionTexts.json';
import { prebuild, runExpo, scratchFolder } from './expo';

const PRODUCTION = { APP_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'https://bagca.example' };
const PREVIEW = { APP_PROFILE: 'preview', EXPO_PUBLIC_API_URL: 'http://192.0.2.10:4000' };
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

/** Runs `make` once for the tests of a block, and reads what it left. */
function built(make) {
  let folder;
  beforeAll(async () => make((folder = await scratchFolder())));
  afterAll(() => rm(folder, { recursive: true }));
  return {
    read: (file) => readFileSync(path.join(folder, file), 'utf8'),
    list: (inside) => readdirSync(path.join(folder, inside)),
  };
}

describe('the production projects', () => {
  const { read, list } = built((folder) => prebuild(folder, { ...PRODUCTION, APP_BUILD: '7' }));
  const ios = (file) => read(`ios/KindergartenParent/${file}`);

  test('Android asks only for what the app uses', () => {
    const entries = read(MANIFEST).match(/<uses-permission [^>]+>/g);
    const names = (removed) =>
      entries
        .filter((entry) => entry.includes('tools:node="remove"') === removed)
        .map((entry) => /permission\.(\w+)/.exec(entry)[1]);
    expect(names(false).sort()).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(names(true)).toEqual(expect.arrayContaining(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']));
  });

  test.each(['az', 'en', 'ru'])('iOS explains each permission in %s', (language) => {
    const asked = [...ios('Info.plist').matchAll(/<key>(\w+UsageDescription)</g)].map((m) => m[1]);
    expect(asked.sort()).toEqual(Object.keys(texts[language]).sort());
    for (const key of asked) {
      expect(ios('Info.plist')).toContain(texts.en[key]);
      expect(ios(`Supporting/${language}.lproj/InfoPlist.strings`)).toContain(texts[language][key]);
    }
  });

  test('nothing is backed up', () => {
    expect(read(MANIFEST)).toContain('android:allowBackup="false"');
    expect(read(MANIFEST)).toContain('android:dataExtractionRules="@xml/no_backups"');
    expect(read(`${RESOURCES}/xml/no_backups.xml`)).toMatch(/<device-transfer>.*"database"/s);
    expect(ios('AppDelegate.swift')).toContain('isExcludedFromBackup = true');
    expect(ios('Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
  });

  test('only HTTPS is allowed', () => {
    expect(read(MANIFEST)).toContain('android:usesCleartextTraffic="false"');
    expect(ios('Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
    expect(ios('Info.plist')).not.toContain('NSAllowsLocalNetworking');
  });

  test('the scheme and the server’s addresses open the app', () => {
    expect(read(MANIFEST)).toContain('android:scheme="kindergarten"');
    expect(read(MANIFEST)).toMatch(/autoVerify="true".*android:host="bagca.example"/s);
    expect(ios('Info.plist')).toContain('<string>kindergarten</string>');
    expect(ios('KindergartenParent.entitlements')).toContain('applinks:bagca.example');
    expect(read(MANIFEST) + ios('Info.plist')).not.toContain('exp+');
  });

  test('notifications are wired', () => {
    expect(ios('AppDelegate.swift')).toMatch(
      /startMonitorNotifications.*RNNotifications.didRegister.*RNNotifications.didFail/s,
    );
    expect(ios('KindergartenParent-Bridging-Header.h')).toContain('RNNotifications.h');
    expect(ios('KindergartenParent.entitlements')).toContain('aps-environment');
    expect(read(`${RESOURCES}/drawable/notification_icon.xml`)).toContain('pathData="M');
  });

  test('the app has its id, build number, icon and splash', () => {
    expect(read('android/app/build.gradle')).toMatch(/'az.kindergarten.parent'.*versionCode 7/s);
    expect(list(`${RESOURCES}/mipmap-xxhdpi`)).toContain('ic_launcher_monochrome.webp');
    expect(list(`${RESOURCES}/drawable-xxhdpi`)).toContain('splashscreen_logo.png');
    expect(ios('Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png');
    expect(ios('SplashScreen.storyboard')).toContain('SplashScreenLogo');
  });
});

describe('the preview projects', () => {
  const { read } = built((folder) => prebuild(folder, PREVIEW));

  test('install beside the real app and reach a server over HTTP', () => {
    expect(read('android/app/build.gradle')).toContain("'az.kindergarten.parent.preview'");
    expect(read(MANIFEST)).toContain('android:usesCleartextTraffic="true"');
    expect(read('ios/KindergartenPreview/Info.plist')).toMatch(/ArbitraryLoads<\/key>\s*<true/);
  });
});

test.each([
  [{ ...PREVIEW, APP_PROFILE: 'production' }, 'needs an https:// address'],
  [{ ...PREVIEW, EXPO_PUBLIC_API_URL: '' }, 'EXPO_PUBLIC_API_URL must be'],
  [{ APP_PROFILE: 'release' }, 'APP_PROFILE must be'],
])('the settings %j are refused', (settings, reason) =>
  expect(runExpo(['config'], settings)).rejects.toThrow(reason),
);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  // Hermes' compiler, which refuses syntax that a phone cannot run, is not built for Linux on Arm.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  const flags = ['--platform', platform, '--source-maps', ...(compiles ? [] : ['--no-bytecode'])];
  const { read } = built((folder) =>
    runExpo(['export', ...flags, '--output-dir', folder], PRODUCTION),
  );

  test('holds the server’s address, the fonts and the native half of each twin', () => {
    const { bundle, assets } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const sources = JSON.parse(read(`${bundle}.map`)).sources.join('\n');
    expect(read(bundle).includes(PRODUCTION.EXPO_PUBLIC_API_URL)).toBe(true);
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(4);
    expect(sources.match(/^\/app\/.*(\.web\.|testing\/).*|\/react-native-web\//gm)).toBeNull();
    expect(sources.includes('/app/services/credentials.ts')).toBe(true);
    for (const library of ['react-native-notifications', 'expo-secure-store', 'intl-pluralrules']) {
      expect(sources.includes(`/${library}/`), library).toBe(true);
    }
  });

  // NativeWind writes this file as Metro runs. Left empty, it gives an app with no styles and no error.
  test('holds the compiled styles', () => {
    const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const { sources, sourcesContent } = JSON.parse(read(`${bundle}.map`));
    const styles = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));
    expect(sourcesContent[styles]).toContain('bg-honey');
  });
});
