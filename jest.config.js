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
  'exifreader',
  'immer',
  'internmap',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.{js,jsx}'],
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first screen test also transforms about 900 modules.
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  // victory-native requests ES builds; the CommonJS builds need no transform.
  moduleNameMapper: { '^(victory-[a-z-]+)/es$': '$1' },
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
