// react-native-notifications ships no config plugin. This one does what its manual asks for by hand.
const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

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

/** Safe to repeat, and it throws when Expo's template no longer has the anchor. */
const insertBefore = (src, anchor, tag, newSrc) =>
  CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 0, comment: '//' }).contents;

const withDelegateHooks = (config) =>
  withAppDelegate(config, (mod) => {
    const launch = /return super\.application\(application, didFinishLaunchingWithOptions/;
    const started = insertBefore(mod.modResults.contents, launch, 'alerts-start', START);
    mod.modResults.contents = insertBefore(
      started,
      /\/\/ Linking API/,
      'alerts-token',
      TOKEN_HOOKS,
    );
    return mod;
  });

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
    withDelegateHooks,
    withBridgingImport,
    withPushEntitlement,
    [AndroidConfig.Permissions.withPermissions, ['android.permission.POST_NOTIFICATIONS']],
  ]);
