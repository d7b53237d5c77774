import type { ExpoConfig } from 'expo/config';

const photosPermission = 'To send the photos and videos that you choose.';

const config: ExpoConfig = {
  name: 'Kindergarten Parent',
  slug: 'kindergarten-parent',
  scheme: 'kindergarten',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'az.kindergarten.parent', supportsTablet: true },
  android: {
    package: 'az.kindergarten.parent',
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
  },
  plugins: [
    './plugins/withNotifications',
    [
      'expo-image-picker',
      {
        photosPermission,
        cameraPermission: 'To take a photo or video and send it.',
        // iOS ends the app if a video is recorded without this.
        microphonePermission: 'To record the sound of a video.',
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'To save a photo or video to your gallery.',
        granularPermissions: [],
      },
    ],
  ],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
