import { transformAsync } from '@babel/core';

/** Runs the Babel plugin from which Reanimated learns a worklet's dependencies, as Metro does. */
export function createWorkletsPlugin() {
  return {
    name: 'whorl-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.jsx?$/, exclude: /node_modules/ },
        code: 'react-native-reanimated',
      },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map };
      },
    },
  };
}
