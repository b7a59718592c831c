import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: 'src/entry',
  plugins: [
    react(),
    // Without this the page still builds, but has no styles.
    babel({
      include: /\.tsx?$/,
      exclude: /node_modules/,
      plugins: [['react-native-unistyles/plugin', { root: 'src' }]],
    }),
  ],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  define: { __DEV__: false, global: 'globalThis' },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
