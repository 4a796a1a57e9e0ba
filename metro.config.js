const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

// These hold tens of thousands of files and no module of the app.
const UNWATCHED_DIRECTORIES = ['server', 'out'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, and Metro's cache key omits the environment.
  cacheVersion: `WHORL_API_URL=${process.env.WHORL_API_URL}`,
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      name =>
        new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
    ),
  },
});
