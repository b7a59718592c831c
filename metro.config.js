const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // unistyles lists its `import` build before its `react-native` one, while its components always
    // come from the second. Left alone, the app holds two copies, each with native objects of its own.
    resolveRequest(context, name, platform) {
      const isESMImport = context.isESMImport && !name.startsWith('react-native-unistyles');
      return context.resolveRequest({ ...context, isESMImport }, name, platform);
    },
  },
});
