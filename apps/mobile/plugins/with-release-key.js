const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the environment when it builds, so no generated file holds a password.
const GRADLE = `
def releaseKey = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS']
    .collectEntries { [(it): System.getenv(it)] }
def releaseKeyLacks = releaseKey.findAll { !it.value }.keySet().join(', ')
android {
    signingConfigs {
        release {
            storeFile = releaseKey.ANDROID_KEYSTORE ? file(releaseKey.ANDROID_KEYSTORE) : null
            storePassword = releaseKey.ANDROID_KEYSTORE_PASSWORD
            keyAlias = releaseKey.ANDROID_KEY_ALIAS
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD') ?: releaseKey.ANDROID_KEYSTORE_PASSWORD
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (releaseKeyLacks) throw new GradleException("Set \${releaseKeyLacks} to sign a release: see docs/phone.md")
    }
}
`;

/**
 * Signs Android releases with the publisher's own key. Expo's template uses its public debug key,
 * with which anyone could sign an update that reads the log.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE)) mod.modResults.contents += GRADLE;
    return mod;
  });
