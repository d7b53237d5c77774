import type { ExpoConfig } from 'expo/config';
import permissionTexts from './i18n/permissionTexts.json';
import { version } from './package.json';

const PROFILES = {
  development: { name: 'Kindergarten Dev', idSuffix: '.dev' },
  preview: { name: 'Kindergarten Preview', idSuffix: '.preview' },
  production: { name: 'Kindergarten Parent', idSuffix: '' },
};

const profile = process.env.APP_PROFILE ?? 'development';
const appId = process.env.APP_ID ?? 'az.kindergarten.parent';
const build = process.env.APP_BUILD ?? '1';
const address = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!Object.hasOwn(PROFILES, profile)) {
  throw new Error(`APP_PROFILE must be one of ${Object.keys(PROFILES).join(', ')}.`);
}
if (!/^[1-9]\d*$/.test(build)) throw new Error('APP_BUILD must be a whole number from 1.');
if (profile === 'production' && !/^https:\/\/\S+$/.test(address)) {
  throw new Error('A production build needs an https:// address in EXPO_PUBLIC_API_URL.');
}
if ((profile === 'preview' || address) && !/^https?:\/\/\S+$/.test(address)) {
  throw new Error('EXPO_PUBLIC_API_URL must be the server’s http:// or https:// address.');
}

const { name, idSuffix } = PROFILES[profile as keyof typeof PROFILES];
const id = appId + idSuffix;
const allowsHttp = profile !== 'production';
/** Links to the server's own web addresses open in the app. */
const linkHosts = address.startsWith('https:') ? [new URL(address).hostname] : [];

/** Libraries and Expo's template ask for these. Recording goes through the phone's camera app. */
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name,
  slug: 'kindergarten-parent',
  scheme: 'kindergarten',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: id,
    buildNumber: build,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      CFBundleLocalizations: Object.keys(permissionTexts),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsHttp },
    },
  },
  android: {
    package: id,
    versionCode: Number(build),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FBBF24',
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((permission) => `android.permission.${permission}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host },
    })),
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: allowsHttp } }],
    ['expo-dev-client', { addGeneratedScheme: profile === 'development' }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#FFFFFF' },
    ],
    './plugins/withNoBackups',
    './plugins/withNotifications',
  ],
  web: { bundler: 'metro', output: 'single', favicon: './assets/splash.png' },
};

export default config;
