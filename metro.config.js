const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

// These hold no module of the app, and Metro's watcher crashes when one of
// their short-lived subdirectories is removed before it is watched.
const UNWATCHED_DIRECTORIES = [
  'server',
  'out',
  'node_modules/.vite',
  'node_modules/.vite-temp',
];

function createDirectoryPattern(name) {
  const directory = escapeRegExp(path.join(__dirname, name));
  return new RegExp(`^${directory}(${escapeRegExp(path.sep)}|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, and Metro's cache key omits the environment.
  cacheVersion: `WHORL_API_URL=${process.env.WHORL_API_URL}`,
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
  },
});
