const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// Metro looks an import up each time that it is used, so that screens load only when needed. In the
// loops of these folders, the look-ups would cost a good part of the work.
const LOADED_AT_ONCE = ['support', 'model', 'formats', 'engine']
  .map((name) => join(__dirname, 'src', name))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        inlineRequires: {
          blockList: Object.fromEntries(LOADED_AT_ONCE.map((path) => [path, true])),
        },
      },
    }),
  },
  resolver: {
    // unistyles lists its `import` build before its `react-native` one, while its components always
    // come from the second. Left alone, the app holds two copies, each with native objects of its own.
    resolveRequest(context, name, platform) {
      const isESMImport = context.isESMImport && !name.startsWith('react-native-unistyles');
      return context.resolveRequest({ ...context, isESMImport }, name, platform);
    },
  },
});
