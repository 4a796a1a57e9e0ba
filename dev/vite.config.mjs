import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createApiProxy } from './vite/createApiProxy';
import { createPdfPlugin } from './vite/createPdfPlugin';

const API_URL = process.env.WHORL_PREVIEW_API_URL ?? 'http://127.0.0.1:8000';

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
  plugins: [react(), createPdfPlugin()],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(process.env.NODE_ENV !== 'production'),
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../out/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: { port: 5173, strictPort: true, proxy: createApiProxy(API_URL) },
  clearScreen: false,
});
