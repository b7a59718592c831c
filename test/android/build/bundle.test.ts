import { statSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { join, relative } from 'node:path';
import { temporaryFolder } from '../../support/real/temporaryFolder';
import { describeOnHermes } from '../hermes';
import { BIN_FOLDER } from '../hermes/programs';
import { absentGlobals } from './hermesGlobals';
import { read, ROOT, run, SLOW_MS } from './project';
import { releaseBundle } from './releaseBundle';

/** Absent globals in libraries' code that a phone does not reach. */
const UNREACHED = [
  // Each behind a test of its own kind.
  '@exodus/bytes: SharedArrayBuffer',
  '@exodus/bytes: TransformStream',
  'react-native-get-random-values: RN$Bridgeless',
  // Only in `cloneDeep`.
  'es-toolkit: structuredClone',
  // It defines this itself.
  '@react-navigation/native: REACT_NAVIGATION_DEVTOOLS',
  // Behind `isServer()`, which is true wherever there is no `document`.
  'react-native-unistyles: document',
  'react-native-unistyles: HTMLElement',
  'react-native-unistyles: MutationObserver',
  'react-native-unistyles: screen',
  // Only in its grapheme and word actions.
  'valibot: Intl.Segmenter',
];

let bundlePath, mapPath;

beforeAll(async () => {
  const folder = await releaseBundle();
  [bundlePath, mapPath] = [join(folder, 'index.js'), join(folder, 'index.map')];
}, SLOW_MS);

const sourceName = (path: string) => relative(ROOT, path).replaceAll('\\', '/');

describeOnHermes("React Native's own Hermes compiler", () => {
  it(
    'accepts the release bundle',
    async () => {
      const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', BIN_FOLDER, 'hermesc');
      const bytecodePath = join(temporaryFolder(), 'index.hbc');
      await run(hermesc, '-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath);
      expect(statSync(bytecodePath).size).toBeGreaterThan(1e6);
    },
    SLOW_MS,
  );
});

it('holds the Android platform and nothing of the others', () => {
  const sources = JSON.parse(read(mapPath)).sources.map(sourceName);
  expect(sources).toContain('src/platforms/android/index.ts');
  const foreign = /^src\/(cli|platforms\/(node|web))\/|\.web\.|better-sqlite3|react-dom|-web\//;
  expect(sources.filter((name) => foreign.test(name))).toEqual([]);
});

it('holds one copy of unistyles', () => {
  const { sources } = JSON.parse(read(mapPath));
  const copies = sources.filter((path) =>
    /unistyles\/.*\/StyleSheet\/index\./.test(sourceName(path)),
  );
  expect(copies).toHaveLength(1);
});

it(
  'uses no global that Hermes and React Native lack',
  () => {
    const map = new SourceMap(JSON.parse(read(mapPath)));
    const found = absentGlobals(read(bundlePath)).flatMap(({ name, line, column, isProperty }) => {
      const { originalSource } = map.findEntry(line - 1, column);
      // Metro's own prelude has no source.
      if (!originalSource) return [];
      const source = sourceName(originalSource);
      const [, library] = source.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)/) ?? [];
      // React Native brings its own globals, and libraries probe for optional ones as properties.
      return library === 'react-native' || (library && isProperty)
        ? []
        : `${library ?? source}: ${name}`;
    });
    expect([...new Set(found)].filter((use) => !UNREACHED.includes(use))).toEqual([]);
  },
  SLOW_MS,
);

it('the search for absent globals finds them', () => {
  const code = `
    __d(function () { new structuredClone(); new Intl.PluralRules(); window.location; new Map(); });
    __d(function (Buffer) { Buffer.from(''); typeof structuredClone && new structuredClone(); });`;
  const names = absentGlobals(code).map(({ name }) => name);
  expect(names).toEqual(['structuredClone', 'Intl.PluralRules', 'location']);
});
