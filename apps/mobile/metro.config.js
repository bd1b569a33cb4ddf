const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  // The web bundle inlines the app config, and Metro's cache would keep an old service address.
  cacheVersion: JSON.stringify(getConfig(__dirname).exp.extra),
  // The web build runs SQLite as WebAssembly.
  resolver: { ...config.resolver, assetExts: [...(config.resolver?.assetExts ?? []), 'wasm'] },
};
