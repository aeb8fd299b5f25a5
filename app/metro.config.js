const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules are outside the project root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines these, and Metro's cache key omits the environment.
  cacheVersion: [process.env.FEED_URL, process.env.DEV_SERVER_URL].join(),
});
