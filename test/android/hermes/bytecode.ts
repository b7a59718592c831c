import { build } from 'esbuild';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE, cached, hashFiles, hashText } from '../build/cache';
import { read, run } from '../build/project';
import { releaseBundle } from '../build/releaseBundle';
import { AS_MODULE, programPath } from './programs';

const recipe = () => hashFiles([__filename, join(__dirname, 'lower.ts')]);

async function compile(folder: string, name: string, code: string) {
  const path = join(folder, name);
  writeFileSync(`${path}.js`, code);
  await run(programPath('hermesc'), ...AS_MODULE, '-O', '-out', `${path}.hbc`, `${path}.js`);
}

/** Module by module, so that a change to one file has only that file lowered again. */
async function lowerBundle(code: string) {
  const { lower } = await import('./lower');
  const path = join(CACHE, `lowered-${recipe()}.json`);
  const earlier = existsSync(path) ? JSON.parse(read(path)) : {};
  const lowered = new Map<string, string>();
  for (const module of code.split(/^(?=__d\()/m)) {
    const key = hashText(module);
    lowered.set(key, earlier[key] ?? (await lower(module)));
  }
  writeFileSync(path, JSON.stringify(Object.fromEntries(lowered)));
  const [prelude, ...modules] = lowered.values();
  // Each keeps its helpers to itself.
  return [prelude, ...modules.map((module) => `(function () {${module}\n})();`)].join('\n');
}

async function appBytecode() {
  const bundle = await releaseBundle();
  const folder = await cached('app', hashText(bundle + recipe()), async (into) =>
    compile(into, 'app', await lowerBundle(read(join(bundle, 'index.js')))),
  );
  return join(folder, 'app.hbc');
}

async function phoneBytecode() {
  const { outputFiles } = await build({
    ...{ bundle: true, write: false, platform: 'browser' },
    entryPoints: [join(__dirname, 'inside/main.ts')],
    inject: [join(__dirname, 'inside/buffer.ts')],
    banner: { js: 'var hermesRequire = require;' },
  });
  const [{ text }] = outputFiles;
  const folder = await cached('phone', hashText(text + recipe()), async (into) =>
    compile(into, 'phone', await (await import('./lower')).lower(text)),
  );
  return join(folder, 'phone.hbc');
}

let paths: Promise<string[]>;

/** The paths of the stand-ins and the app, compiled for Hermes 0.12. Only what changed is rebuilt. */
export const bytecode = () => (paths ??= Promise.all([phoneBytecode(), appBytecode()]));
