import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kindergarten Parent',
  slug: 'kindergarten-parent',
  scheme: 'kindergarten',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'az.kindergarten.parent', supportsTablet: true },
  android: { package: 'az.kindergarten.parent' },
  plugins: ['./plugins/withNotifications'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
