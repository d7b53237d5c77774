// react-native-notifications ships no config plugin. This one does what its manual asks for by hand.
const { readFileSync } = require('node:fs');
const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');
const { withAndroidResource, withSwift } = require('./nativeFiles');

const HEADER = '#import "RNNotifications.h"';

const START = `    RNNotifications.startMonitorNotifications()`;

const TOKEN_HOOKS = `  public override func application(
    _ application: UIApplication,
    didRegisterForRemoteNotificationsWithDeviceToken deviceToken: Data
  ) {
    RNNotifications.didRegisterForRemoteNotifications(withDeviceToken: deviceToken)
    super.application(application, didRegisterForRemoteNotificationsWithDeviceToken: deviceToken)
  }

  public override func application(
    _ application: UIApplication,
    didFailToRegisterForRemoteNotificationsWithError error: Error
  ) {
    RNNotifications.didFailToRegisterForRemoteNotificationsWithError(error)
    super.application(application, didFailToRegisterForRemoteNotificationsWithError: error)
  }
`;

const SILHOUETTE = readFileSync(require.resolve('../assets/silhouette.svg'), 'utf8');

/** The library looks for this name. The launcher's icon would show as a blank square. */
const STATUS_ICON = {
  path: 'drawable/notification_icon.xml',
  xml: `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="60" android:viewportHeight="60">
  <group android:translateX="-24" android:translateY="-24">
    <path android:fillColor="#FFFFFFFF" android:fillType="evenOdd"
      android:pathData="${/ d="([^"]+)"/.exec(SILHOUETTE)[1]}" />
  </group>
</vector>
`,
};

/** The pod is Objective-C without a module map, so Swift sees it through the bridging header. */
const withBridgingImport = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { platformProjectRoot, projectName } = mod.modRequest;
      const path = join(platformProjectRoot, projectName, `${projectName}-Bridging-Header.h`);
      const header = await readFile(path, 'utf8');
      if (!header.includes(HEADER)) await writeFile(path, `${header}${HEADER}\n`);
      return mod;
    },
  ]);

/** Exporting for the App Store turns `development` into `production`. */
const withPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['aps-environment'] ??= 'development';
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    [withSwift, { tag: 'alerts-start', code: START }],
    [withSwift, { tag: 'alerts-token', code: TOKEN_HOOKS, anchor: /\/\/ Linking API/ }],
    [withAndroidResource, STATUS_ICON],
    withBridgingImport,
    withPushEntitlement,
    [AndroidConfig.Permissions.withPermissions, ['android.permission.POST_NOTIFICATIONS']],
  ]);
