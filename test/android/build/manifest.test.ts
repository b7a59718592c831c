import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { basename, dirname } from 'node:path';
import { USB_IDS } from '../../../src/ports/usbIds';
import { captures, filesIn, kotlinFiles, MAIN, read } from './project';

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

const childrenOf = (parent) => parent.children.filter((child) => child instanceof XmlElement);
const descendants = (parent) => childrenOf(parent).flatMap((one) => [one, ...descendants(one)]);
const named = (elements, name) => elements.filter((element) => element.name === name);
const nameOf = (element) => element.attributes['android:name'];
const elementsIn = (path) => descendants(parseXml(read(`${MAIN}/${path}`)));

const manifest = elementsIn('AndroidManifest.xml');
const [application, activity, service] = ['application', 'activity', 'service'].map(
  (name) => named(manifest, name)[0],
);
const permissions = named(manifest, 'uses-permission').map((one) => nameOf(one).split('.').pop());
const kotlin = kotlinFiles().map(read).join('\n');
const typescript = filesIn('src/platforms/android', /\.ts$/).map(read).join('\n');
const gradleValue = (name) => read('android/build.gradle').match(`${name} = "?([\\d.]+)`)[1];

it('declares exactly the permissions that the code needs', () => {
  const calls = {
    INTERNET: 'DatagramSocket(',
    ACCESS_NETWORK_STATE: 'registerNetworkCallback(',
    FOREGROUND_SERVICE: 'startForeground(',
    FOREGROUND_SERVICE_CONNECTED_DEVICE: 'FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE',
    CHANGE_WIFI_MULTICAST_STATE: 'createMulticastLock(',
    WAKE_LOCK: 'newWakeLock(',
    POST_NOTIFICATIONS: 'PERMISSIONS.POST_NOTIFICATIONS',
    ACCESS_LOCAL_NETWORK: 'PERMISSIONS.ACCESS_LOCAL_NETWORK',
  };
  const needed = Object.keys(calls).filter((name) => (kotlin + typescript).includes(calls[name]));
  expect([...permissions].sort()).toEqual(needed.sort());
});

it('has a permission that lets its kind of service start with no board attached', () => {
  expect(permissions).toContain('CHANGE_WIFI_MULTICAST_STATE');
});

// At 36 declaring it gives up the implicit grant. From 37 the LAN is blocked without it.
it('asks for the local network permission from targetSdk 37, and not before', () => {
  const isNeeded = Number(gradleValue('targetSdkVersion')) >= 37;
  expect(permissions.includes('ACCESS_LOCAL_NETWORK')).toBe(isNeeded);
});

it('builds with the SDK, NDK and Kotlin versions of its React Native', () => {
  const catalogue = read('node_modules/react-native/gradle/libs.versions.toml');
  for (const name of ['minSdk', 'targetSdk', 'compileSdk', 'buildTools', 'ndkVersion', 'kotlin']) {
    expect(catalogue).toContain(
      `\n${name} = "${gradleValue(name.replace(/(Version)?$/, 'Version'))}"`,
    );
  }
});

it('names classes that exist, and the component that JavaScript registers', () => {
  for (const name of [application, activity, service].map(nameOf)) {
    const source = read(`${MAIN}/java/app/servoterminal${name.replaceAll('.', '/')}.kt`);
    expect(source).toContain(`\nclass ${name.split('.').pop()} :`);
  }
  expect(kotlin).toContain(`ComponentName(): String = "${JSON.parse(read('app.json')).name}"`);
});

it('opens the one activity for the chips that connect by themselves', () => {
  expect(activity.attributes).toMatchObject({
    'android:launchMode': 'singleTask',
    'android:exported': 'true',
  });
  expect(named(descendants(activity), 'action').map(nameOf)).toContain(ATTACHED);
  expect(named(childrenOf(activity), 'meta-data').map((one) => ({ ...one.attributes }))).toEqual([
    { 'android:name': ATTACHED, 'android:resource': '@xml/device_filter' },
  ]);
  const filter = named(elementsIn('res/xml/device_filter.xml'), 'usb-device');
  expect(
    filter.map(({ attributes }) => [attributes['vendor-id'], attributes['product-id']]),
  ).toEqual(USB_IDS.map(([, vendorId, productId]) => [`${vendorId}`, productId?.toString()]));
});

it("runs the service privately, in the JavaScript's process, and past a swipe away", () => {
  expect({ ...service.attributes }).toEqual({
    'android:name': '.system.WorkService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'connectedDevice',
  });
});

describe('a backup', () => {
  const [dbName] = captures(read('src/platforms/android/storage.ts'), /DB_NAME = '(.+)'/g);
  // WatermelonDB keeps it at the root, and the last saves are in its write-ahead log.
  const database = [`root ${dbName}.db`, `root ${dbName}.db-wal`];

  it.each([
    ['fullBackupContent', 'full-backup-content', database],
    ['dataExtractionRules', 'cloud-backup', database],
    ['dataExtractionRules', 'device-transfer', [...database, 'file recordings']],
  ])('by %s, as %s, holds the whole database', (attribute, way, expected) => {
    const resource = application.attributes[`android:${attribute}`].replace('@', 'res/');
    const [rules] = named(elementsIn(`${resource}.xml`), way);
    const listed = childrenOf(rules).map(
      ({ name, attributes }) => `${name} ${attributes.domain} ${attributes.path}`,
    );
    expect(listed).toEqual(expected.map((place) => `include ${place}`));
  });

  it('is allowed, but may not end the app while its service runs', () => {
    expect(application.attributes['android:allowBackup']).toBe('true');
    expect(application.attributes['android:backupInForeground']).toBeUndefined();
  });
});

it('lets the share sheet reach exports and recordings, and no other folder', () => {
  const library = read('node_modules/react-native-share/android/src/main/AndroidManifest.xml');
  const [resource] = captures(library, /"@xml\/(\w+)"/g);
  const shared = elementsIn(`res/xml/${resource}.xml`).slice(1);
  const written = [
    ...kotlin.matchAll(/(?:exports|recordings)Folder: File = File\(context\.(\w+)Dir, "(\w+)"\)/g),
  ];
  expect(shared.map(({ name, attributes }) => `${name} ${attributes.path}`)).toEqual(
    written.map(([, base, folder]) => `${base}-path ${folder}/`),
  );
});

it('has well-formed resources, and each one that is referred to', () => {
  const files = filesIn(`${MAIN}/res`, /\.xml$/);
  const declared = files.flatMap((path) => {
    const { root } = parseXml(read(path));
    const type = basename(dirname(path)).split('-')[0];
    if (type !== 'values') return `${type}/${basename(path, '.xml')}`;
    return childrenOf(root).map(({ name, attributes }) => `${name}/${attributes.name}`);
  });
  const xml = [...files, `${MAIN}/AndroidManifest.xml`].map(read).join('\n');
  const used = [
    ...captures(xml, /[">]@(\w+\/\w+)/g),
    ...captures(kotlin, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
  ];
  // Names that start with abc_ come with AppCompat.
  expect(used.filter((name) => !declared.includes(name) && !name.includes('/abc_'))).toEqual([]);
});
