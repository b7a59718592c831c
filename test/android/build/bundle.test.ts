import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { waitFor } from '../../support/waitFor';
import { createPhone } from '../phone';
import { absentGlobals } from './hermesGlobals';
import { startBundle } from './hermesRuntime';
import { read, ROOT, run, runNode, SLOW_MS } from './project';

/** Absent globals in libraries' code that a phone does not reach. */
const UNREACHED = [
  // Each behind a test of its own kind.
  '@exodus/bytes: SharedArrayBuffer',
  '@exodus/bytes: TextDecoder',
  '@exodus/bytes: TransformStream',
  'react-native-get-random-values: RN$Bridgeless',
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

const HERMESC_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const folder = mkdtempSync(join(tmpdir(), 'servo-bundle-'));
const [bundlePath, mapPath, bytecodePath] = ['js', 'map', 'hbc'].map((type) =>
  join(folder, `index.${type}`),
);

// With the options that Gradle passes for a release.
beforeAll(
  () =>
    runNode(
      'react-native/cli.js',
      ...['bundle', '--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', 'index.js', '--bundle-output', bundlePath, '--sourcemap-output', mapPath],
    ),
  SLOW_MS,
);

afterAll(() => rmSync(folder, { recursive: true }));

const sourceName = (path: string) => relative(ROOT, path).replaceAll('\\', '/');

it(
  'the release bundle compiles to Hermes bytecode',
  async () => {
    const tools = join(ROOT, 'node_modules/hermes-compiler/hermesc');
    const hermesc = join(tools, HERMESC_FOLDERS[process.platform], 'hermesc');
    await run(hermesc, '-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath);
    expect(statSync(bytecodePath).size).toBeGreaterThan(1e6);
  },
  SLOW_MS,
);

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
    __d(function () { new TextDecoder(); new Intl.PluralRules(); window.location; new Map(); });
    __d(function (Buffer) { Buffer.from(''); typeof TextDecoder && new TextDecoder(); });`;
  const names = absentGlobals(code).map(({ name }) => name);
  expect(names).toEqual(['TextDecoder', 'Intl.PluralRules', 'location']);
});

describe('the release bundle, run', () => {
  async function start() {
    const phone = createPhone();
    phone.usb.attach();
    const app = startBundle(read(bundlePath), phone);
    const until = (check: () => unknown) =>
      waitFor(async () => {
        await phone.advance(50);
        expect(app.faults).toEqual([]);
        check();
      });
    const shows = (text: string) => until(() => expect(app.fabric.text().join('')).toContain(text));
    async function press(name: string) {
      await until(() => app.fabric.find(name));
      app.fabric.touch(name, 'Start', [10, 10]);
      app.fabric.touch(name, 'End', [10, 10]);
    }
    await shows('Connected');
    return { ...app, usb: phone.usb, until, shows, press };
  }

  it('sends a drag, stops for a second finger, and decodes the reply', async () => {
    const { fabric, usb, until, shows, press } = await start();
    const slider = 'Channel 1 pulse';
    await press('Live');
    await until(() => expect(fabric.find('Live').props.accessibilityState.checked).toBe(true));
    fabric.touch(slider, 'Start', [100, 300]);
    for (const x of [110, 194]) fabric.touch(slider, 'Move', [x, 300]);
    await until(() => expect(usb.written).toBe('#1P2000T500\r\n'));

    fabric.touch(slider, 'Start', [194, 300], [10, 10]);
    fabric.touch(slider, 'End', [194, 300], [10, 10]);
    fabric.touch(slider, 'Move', [250, 300]);
    fabric.touch(slider, 'End', [250, 300]);
    usb.say('5 µs\r\n');
    await press('Terminal');
    await shows('5 µs');
    expect(usb.written).toBe('#1P2000T500\r\n#STOP\r\n');
  });

  // A browser draws these two in its own way, so its tests do not see them.
  it('draws the thumb under the finger, and marks what a search finds', async () => {
    const { fabric, usb, until, shows, press } = await start();
    const slider = 'Channel 1 pulse';
    fabric.touch(slider, 'Start', [100, 300]);
    for (const x of [110, 194]) fabric.touch(slider, 'Move', [x, 300]);
    await until(() => {
      const [track] = fabric.find(slider).children;
      expect(track.children.at(-1).props.transform).toEqual([{ translateX: '-25%' }]);
      expect(fabric.find('Channel 1 value').props.text).toBe('2000');
    });
    fabric.touch(slider, 'End', [194, 300]);

    usb.say('WiFi up\r\n');
    await press('Terminal');
    await shows('WiFi up');
    await press('Search');
    await until(() => fabric.type('Search the log', 'wifi'));
    await until(() => {
      const marked = fabric.mounted().filter(({ children }) => children[0]?.props.text === 'WiFi');
      expect(marked.map(({ props }) => props.backgroundColor >>> 0)).toEqual([0xffe3b341]);
    });
  });

  it('never takes back a keystroke in a dialog, which would move the cursor', async () => {
    const { fabric, until, press } = await start();
    await press('Groups');
    await press('New sequence');
    await until(() => fabric.type('Sequence name', 'Wave'));
    await until(() => expect(fabric.find('Sequence name').props.text).toBe('Wave'));
    expect(fabric.overwrites).toEqual([]);
  });

  it('lets unistyles restyle a hidden tab, and leaves it no pointer to a view that is gone', async () => {
    const { fabric, unistyles, until, shows, press, setColorScheme, swipeAway } = await start();
    const slider = fabric.find('Channel 1 pulse').tag;
    await press('Groups');
    await shows('No sequences yet');
    expect(() => fabric.find('Channel 1 pulse')).toThrow('Nothing on screen');
    expect(unistyles.linkedTags).toContain(slider);

    setColorScheme('dark');
    await press('Control');
    await until(() => expect(fabric.find('Channel 1 pulse').tag).toBe(slider));
    await press('Remote');
    await shows('UDP server');

    swipeAway();
    await until(() => expect(fabric.mounted()).toEqual([]));
    expect([...unistyles.linkedTags]).toEqual([]);
  });
});
