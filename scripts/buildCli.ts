import { buildSync } from 'esbuild';
import { rmSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';

rmSync('dist', { recursive: true, force: true });

buildSync({
  entryPoints: { cli: 'src/cli/index.ts', storageThread: 'src/entry/storageThread.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Only the native modules are installed with the command.
  external: Object.keys(dependencies),
  define: { 'process.env.NODE_ENV': '"production"' },
  // The CommonJS libraries in the bundle still call `require`.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});

// The root package stays CommonJS for React Native's tools.
writeFileSync('dist/package.json', '{ "type": "module" }\n');
