const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

/** @type {import('expo/metro-config').MetroConfig} */
const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  // The web bundle inlines the app config, and Metro's cache would keep an old service address.
  cacheVersion: JSON.stringify(getConfig(__dirname).exp.extra),
  transformer: {
    ...config.transformer,
    // A module runs at its first use, so the launch pays only for Home.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
  // The web build runs SQLite as WebAssembly.
  resolver: { ...config.resolver, assetExts: [...(config.resolver?.assetExts ?? []), 'wasm'] },
};
