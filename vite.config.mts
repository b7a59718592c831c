import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const PLAIN = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...PLAIN.map((extension) => `.web${extension}`), ...PLAIN, '.json'];

export default defineConfig({
  root: 'src/entry',
  plugins: [
    react(),
    // Without this the page still builds, but has no styles.
    babel({
      include: /src[\\/](entry|screens|ui)[\\/].*\.tsx?$/,
      exclude: /node_modules/,
      plugins: [['react-native-unistyles/plugin', { root: 'src' }]],
    }),
  ],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // Babel adds these imports, so Vite's scan misses them and would reload the first page.
    include: ['react-native-unistyles/components/native/*'],
    rolldownOptions: { resolve: { extensions } },
  },
  define: { __DEV__: false, global: 'globalThis' },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
