import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createApiProxy } from './vite/createApiProxy.mjs';
import { createPdfPlugin } from './vite/createPdfPlugin.mjs';
import { createWorkletsPlugin } from './vite/createWorkletsPlugin.mjs';

const {
  WHORL_PREVIEW_PORT = 5173,
  WHORL_PREVIEW_API_URL = 'http://127.0.0.1:8000',
  WHORL_PREVIEW_STAND_IN_URL = 'http://127.0.0.1:8001',
} = process.env;

// Libraries ship their react-native-web variants as `.web.*` files, and some ship JSX in `.js` files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(), react(), createPdfPlugin()],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(process.env.NODE_ENV !== 'production'),
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../out/preview',
    emptyOutDir: true,
    // React Navigation warns about the lower-case component names that minifying produces.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    port: Number(WHORL_PREVIEW_PORT),
    strictPort: true,
    proxy: {
      ...createApiProxy('real', WHORL_PREVIEW_API_URL),
      ...createApiProxy('standIn', WHORL_PREVIEW_STAND_IN_URL),
    },
  },
  preview: { port: Number(WHORL_PREVIEW_PORT) },
  clearScreen: false,
});
