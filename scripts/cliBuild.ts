import type { BuildOptions } from 'esbuild';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';

/** Empties a folder for the command, and gives the options that build it there. */
export function prepareCliBuild(folder: string): BuildOptions {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(`${folder}/web`, { recursive: true });
  // The root package stays CommonJS for React Native's tools.
  writeFileSync(`${folder}/package.json`, '{ "type": "module" }\n');
  return {
    entryPoints: {
      cli: 'src/cli/index.ts',
      soundProcess: 'src/entry/soundProcess.ts',
      storageThread: 'src/entry/storageThread.ts',
    },
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Installed beside the command: the native modules, and the MP3 decoder, which is under the LGPL.
    external: Object.keys(dependencies),
    define: { 'process.env.NODE_ENV': '"production"' },
    // The CommonJS libraries in the bundle still call `require`.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  };
}
