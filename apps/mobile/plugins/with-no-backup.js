// Keeps the log and photos out of iCloud, Google's backup and phone-to-phone transfer.
const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

/** expo-sqlite's folder and the photo store's, both under Documents. */
const SWIFT = `
    for name in ["SQLite", "photos"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }
`;
const LAUNCH = /didFinishLaunchingWithOptions launchOptions[^{]*\{/;

const RULES_NAME = 'no_backup_rules';
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
// From Android 12 on, allowBackup="false" no longer stops a transfer to a new phone.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withIosExclusion = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(SWIFT)) return mod;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method to extend');
    mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + SWIFT);
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidAttributes = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RULES_NAME}`,
    });
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidRules = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withIosExclusion(withAndroidAttributes(withAndroidRules(config)));
