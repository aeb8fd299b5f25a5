const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules are outside the project root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines FEED_URL, and Metro's cache key omits the environment.
  cacheVersion: `FEED_URL=${process.env.FEED_URL}`,
});
