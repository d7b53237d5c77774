// Keeps what the app stores about children out of cloud backups and phone-to-phone transfers.
const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const { withAndroidResource, withSwift } = require('./nativeFiles');

const EXCLUDED = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup` alone no longer stops a transfer.
const RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDED}
  </cloud-backup>
  <device-transfer>
${EXCLUDED}
  </device-transfer>
</data-extraction-rules>
`;

// iOS skips caches, and AsyncStorage excludes itself. Uploads that wait are in Documents.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)`;

const withRules = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backups';
    return mod;
  });

module.exports = (config) =>
  withPlugins({ ...config, android: { ...config.android, allowBackup: false } }, [
    withRules,
    [withAndroidResource, { path: 'xml/no_backups.xml', xml: RULES }],
    [withSwift, { tag: 'no-backups', code: EXCLUDE_DOCUMENTS }],
  ]);
