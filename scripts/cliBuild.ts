import type { BuildOptions, Plugin } from 'esbuild';
import { mkdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { dependencies } from '../package.json';

const COMMANDS = 'app bridge convert find listen paired play ports send'.split(' ');

/**
 * An `import()` of one of these loads a file of its own, with its own copy of all that it needs.
 * Node opens one large file much sooner than the dozens of small ones that they could share.
 */
const LOADED_APART = Object.fromEntries(
  [
    ...COMMANDS.map((name) => `./src/cli/${name}`),
    './src/cli/bridge/sharingBridge',
    './src/cli/connect',
    './src/platforms/node/makeIdentity',
    'open',
    'ws',
  ].map((path) => [basename(path), path]),
);

const loadApart: Plugin = {
  name: 'load-apart',
  setup: (build) =>
    build.onResolve({ filter: /./ }, ({ kind, path }) =>
      kind === 'dynamic-import' && basename(path) in LOADED_APART
        ? { path: `./${basename(path)}.js`, external: true }
        : null,
    ),
};

/** Empties a folder for the command, and gives the options that build it there. */
export function prepareCliBuild(folder: string, ...plugins: Plugin[]): BuildOptions {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(`${folder}/web`, { recursive: true });
  return {
    entryPoints: {
      cli: 'src/cli/index.ts',
      soundProcess: 'src/entry/soundProcess.ts',
      storageThread: 'src/entry/storageThread.ts',
      ...LOADED_APART,
    },
    plugins: [loadApart, ...plugins],
    outdir: folder,
    bundle: true,
    // Node's loader of ES modules is slow to start.
    format: 'cjs',
    supported: { 'dynamic-import': false },
    // Names are kept, so that a crash can be read.
    minifyWhitespace: true,
    lineLimit: 200,
    platform: 'node',
    target: 'node20',
    // Installed beside the command: the native modules, and the MP3 decoder, which is under the LGPL.
    external: Object.keys(dependencies),
    define: { 'process.env.NODE_ENV': '"production"', 'import.meta.url': 'bundleUrl' },
    banner: {
      js: "'use strict'; const bundleUrl = require('node:url').pathToFileURL(__filename).href;",
    },
    logLevel: 'warning',
  };
}
