const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build runs SQLite as WebAssembly.
module.exports = {
  ...config,
  resolver: { ...config.resolver, assetExts: [...(config.resolver?.assetExts ?? []), 'wasm'] },
};
