import path from 'node:path';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createFontsPlugin } from './plugins/fontsPlugin.js';
import { createWorkletsPlugin } from './plugins/workletsPlugin.js';

const PREVIEW_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const REPOSITORY_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');

// The `.web` extensions select the libraries' own browser files. The app has none.
const EXTENSIONS = [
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

// Several React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

export default defineConfig(({ command }) => ({
  root: PREVIEW_DIRECTORY,
  appType: 'mpa',
  plugins: [
    createWorkletsPlugin(),
    react(),
    createFontsPlugin(path.join(REPOSITORY_DIRECTORY, 'mobile/assets/fonts')),
  ],
  define: { __DEV__: JSON.stringify(command === 'serve'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { host: '127.0.0.1', fs: { allow: [REPOSITORY_DIRECTORY] } },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(fileName => path.join(PREVIEW_DIRECTORY, fileName)),
      moduleTypes: MODULE_TYPES,
      checks: { bundlerTimings: false },
    },
  },
}));
