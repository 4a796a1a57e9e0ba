// A zone with a UTC offset and DST exposes a date that is derived from UTC.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@bam.tech',
  '@dr.pogodin',
  '@mhpdev',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'd3-',
  'delaunator',
  'exifreader',
  'immer',
  'internmap',
  'react-redux',
  'redux',
  'reselect',
  'robust-predicates',
  'uuid',
  'victory',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.{js,jsx}'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
