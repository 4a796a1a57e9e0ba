// Each layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['api'],
  ['domain'],
].map(names => names.map(name => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/out/', '/server/', '/vendor/', 'src/api/generated/'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
  rules: {
    'no-nested-ternary': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
  },
  overrides: [
    { files: ['*.jsx', '*.mjs'], parser: '@babel/eslint-parser' },
    {
      files: ['src/**/*.{js,jsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              { target: './src', from: ['./dev', './test', './e2e'] },
              { target: LAYERS.flat(), from: './src/services' },
            ],
          },
        ],
      },
    },
    {
      files: ['src/domain/**/*.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', '@reduxjs/*'] },
        ],
      },
    },
    {
      files: ['test/**/*.{js,jsx}', '**/__tests__/**/*.{js,jsx}'],
      env: { jest: true, node: true },
    },
    {
      files: ['dev/**/*.{js,jsx,mjs}', 'e2e/**/*.{js,mjs}'],
      env: { browser: true, node: true },
    },
    { files: ['scripts/**/*.{js,mjs}'], env: { node: true } },
  ],
};
