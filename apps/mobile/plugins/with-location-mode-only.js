const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager also declares background fetch, which the app never uses.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
