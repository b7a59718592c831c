import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { captures, filesIn, kotlinFiles, MAIN, read, ROOT, runNode, SLOW_MS } from './project';

const SOURCE_ROOTS = {
  'com.facebook.react.': ['node_modules/react-native/ReactAndroid/src/main/java'],
  'com.swmansion.': ['node_modules/react-native-screens/android/src/main/java'],
  'app.servoterminal.': [`${MAIN}/java`, 'android/app/src/withoutVendorDriver/java'],
};
/** Gradle generates these. codegen.test.ts checks the specs. */
const GENERATED =
  /\.react\.(PackageList$|ReactNativeApplicationEntryPoint\.)|^app\.servoterminal\.(R$|specs\.)/;

const importsOf = (path: string) => captures(read(path), /^import ([\w.]+)/gm);

/** Looks for a declaration in the package's folder, or for a member, in its owner's file. */
function isDeclared(roots: string[], fullName: string) {
  const parts = fullName.split('.');
  const name = parts.pop();
  const declaration = new RegExp(
    `^(?!\\s*(private|internal)\\b).*\\b(class|interface|object|fun|va[lr]) ${name}\\b`,
    'm',
  );
  return roots.some((root) => {
    const owner = join(ROOT, root, ...parts);
    const files = existsSync(owner) ? filesIn(owner, /^\w+\.(kt|java)$/) : [`${owner}.kt`];
    return files.some((path) => existsSync(path) && declaration.test(read(path)));
  });
}

it.each(Object.entries(SOURCE_ROOTS))('every import from %s exists', (prefix, roots) => {
  const imports = kotlinFiles()
    .flatMap(importsOf)
    .filter((name) => name.startsWith(prefix) && !GENERATED.test(name));
  expect(imports).not.toEqual([]);
  expect(imports.filter((name) => !isDeclared(roots, name))).toEqual([]);
  expect(isDeclared(roots, `${imports[0]}Absent`)).toBe(false);
});

it('each Kotlin file is in the folder of its package', () => {
  for (const path of kotlinFiles()) {
    const [name] = captures(read(path), /^package (.+)/gm);
    expect(dirname(path).split(/[\\/]/).slice(5).join('.')).toBe(name);
  }
});

it('both builds of the vendor driver offer the same entry', () => {
  const entries = kotlinFiles().flatMap((path) =>
    captures(read(path), /(fun loadVendor.*?) [={]/g),
  );
  expect(entries).toEqual(Array(2).fill(entries[0]));
});

it(
  'autolinking finds the app and each library that has Android code',
  async () => {
    const config = JSON.parse(await runNode('react-native/cli.js', 'config', '--platform=android'));
    expect(config.project.android).toMatchObject({
      applicationId: 'app.servoterminal',
      mainActivity: '.MainActivity',
    });
    const native = Object.keys(JSON.parse(read('package.json')).devDependencies).filter((name) =>
      ['android', 'native/android'].some((folder) =>
        existsSync(join(ROOT, 'node_modules', name, folder, 'build.gradle')),
      ),
    );
    expect(native).toContain('@nozbe/watermelondb');
    const isLinked = (name) => config.dependencies[name]?.platforms.android?.packageInstance;
    expect(native.filter((name) => !isLinked(name))).toEqual([]);
  },
  SLOW_MS,
);

describe('the patches', () => {
  const WATERMELON = 'node_modules/@nozbe/watermelondb/native/android';
  const database = read(`${WATERMELON}/src/main/java/com/nozbe/watermelondb/WMDatabase.java`);

  it('are applied to the Gradle files', () => {
    expect(read(`${WATERMELON}/build.gradle`)).toContain('buildConfig = true');
    expect(read('node_modules/react-native-unistyles/android/build.gradle')).toContain(
      'ndkVersion',
    );
  });

  it("are applied to unistyles' C++", () => {
    expect(read('node_modules/react-native-unistyles/cxx/core/UnistylesRegistry.cpp')).toContain(
      'themeDidChange || hasMatching',
    );
  });

  it('let FlashList pass over the late layout of an item that has gone', () => {
    const source = read('node_modules/@shopify/flash-list/dist/recyclerview/RecyclerView.js');
    expect(/const validateItemSize[^]*?const layout = (.*);/.exec(source)?.[1]).toBe(
      'recyclerViewManager.tryGetLayout(index)',
    );
  });

  it('let FlashList take back the data of a render that was abandoned', () => {
    expect(
      read('node_modules/@shopify/flash-list/dist/recyclerview/hooks/useRecyclerViewManager.js'),
    ).toContain('recyclerViewManager.props.data !== data');
  });

  // On an ArrayList, Kotlin can bind this to a method that only Android 15 and later have.
  it('leave the gesture handler no call of reversed()', () => {
    const sources = filesIn('node_modules/react-native-gesture-handler/android/src', /\.kt$/);
    expect(sources.filter((path) => read(path).includes('.reversed()'))).toEqual([]);
  });

  it('leave WatermelonDB no way to open a file with the handler that deletes it', () => {
    expect(captures(database, /openDatabase\((.*)\);/g)).toEqual([
      'path, null, openFlags, damaged -> {}',
    ]);
  });

  it('leave the database where the check before opening looks for it', () => {
    const check = read(`${MAIN}/java/app/servoterminal/system/Storage.kt`);
    expect(database).toContain('("" + name + ".db").getPath().replace("/databases", "")');
    expect(check).toContain('getDatabasePath("$dbName.db").path.replace("/databases", "")');
  });
});
