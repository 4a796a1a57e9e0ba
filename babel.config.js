const API_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s/?#]+)*$/;

function assertReleaseApiUrl(apiUrl = '') {
  if (!API_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release bundle requires WHORL_API_URL to be an HTTPS address without a trailing slash, such as https://api.example.com. Received "${apiUrl}".`,
    );
  }
}

const INLINE_API_URL_PLUGIN = [
  'transform-inline-environment-variables',
  { include: ['WHORL_API_URL'] },
];

// Loads a module at its first use, as Metro's `inlineRequires` does on a phone.
const LAZY_IMPORT_OPTIONS = { lazyImportExportTransform: () => true };

module.exports = api => {
  if (api.env('production')) {
    assertReleaseApiUrl(process.env.WHORL_API_URL);
  }
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        api.env('test') ? LAZY_IMPORT_OPTIONS : {},
      ],
    ],
    plugins: [
      // Tests set the variable at run time.
      ...(api.env('test') ? [] : [INLINE_API_URL_PLUGIN]),
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
