const ES_MODULES = ['d3-dsv', 'jotai', 'uuid', '@exodus/bytes', 'birpc'];

const typescript = {
  testEnvironment: 'node',
  // Looking up a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Infinity', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
  transform: {
    '\\.(tsx?|m?js)$': [
      'ts-jest',
      {
        tsconfig: {
          allowJs: true,
          rootDir: '.',
          module: 'commonjs',
          target: 'es2022',
          jsx: 'react-jsx',
          isolatedModules: true,
          esModuleInterop: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`, '<rootDir>/dist/'],
};

const inRealTime = { ...typescript, setupFilesAfterEnv: ['<rootDir>/test/support/retryInCi.ts'] };

const REACT_NATIVE_MODULES = ['(jest-)?react-native[^/]*', '@react-native[^/]*', '@sayem314'];

/** Whole features, long searches, and real disks and ports: too slow for `npm run test:quick`. */
const THOROUGH = [
  'simulation/*/*',
  'simulation/random',
  'formats/**/*',
  'model/{gaits,templates}/*',
  'platforms/node/**/*',
  'format1',
].map((name) => `**/${name}.test.ts`);
const LOGIC_ROOTS = ['src', 'test/simulation', 'test/docs'].map((folder) => `<rootDir>/${folder}`);

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...typescript,
      displayName: 'logic',
      roots: LOGIC_ROOTS,
      testMatch: ['**/*.test.ts', ...THOROUGH.map((glob) => `!${glob}`)],
    },
    { ...inRealTime, displayName: 'thorough', roots: LOGIC_ROOTS, testMatch: THOROUGH },
    {
      // This and the next run what `npm run build` made.
      ...inRealTime,
      displayName: 'cli',
      testMatch: ['<rootDir>/test/cli/**/*.test.ts'],
    },
    {
      ...inRealTime,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/browser/startChromium.ts',
      globalTeardown: '<rootDir>/test/support/browser/stopChromium.ts',
    },
    {
      // The Android release bundle, on Hermes.
      ...typescript,
      displayName: 'android-app',
      testMatch: ['<rootDir>/test/android/app/**/*.test.ts'],
      globalSetup: '<rootDir>/test/android/hermes/prebuild.ts',
    },
    {
      // The phone's ports, against scripted native modules.
      displayName: 'android-ports',
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/android/ports/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/android/phone/install.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!(${[...ES_MODULES, ...REACT_NATIVE_MODULES].join('|')})/)`,
      ],
    },
    {
      // All that can be proved of the Android build without the SDK.
      ...inRealTime,
      displayName: 'android-build',
      testMatch: ['<rootDir>/test/android/build/**/*.test.ts'],
    },
  ],
};
