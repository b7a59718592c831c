// For the phone. The browser build has its own settings in vite.config.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['react-native-unistyles/plugin', { root: 'src' }]],
};
