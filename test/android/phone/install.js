/* global jest */
// Runs before each test file: puts the modules of the current phone where React Native looks.
const mockScripted = (name, constants = {}) =>
  new Proxy(constants, {
    get: (_, member) => constants[member] ?? globalThis.phoneModules?.[name][member],
  });

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: mockScripted('AppState'),
}));

jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => {
  const preset = jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules').default;
  const modules = { ...preset };
  for (const name of [
    'NativeAlarm',
    'NativeControllers',
    'NativeCrashes',
    'NativeDatabaseCheck',
    'NativeFiles',
    'NativeNetworks',
    'NativeSharing',
    'NativeSound',
    'NativeUdp',
    'NativeUsbSerial',
    'NativeWorkService',
    'PermissionsAndroid',
    'ReactNativeKCKeepAwake',
    'RNDocumentPicker',
    'RNGetRandomValues',
    'WMDatabaseBridge',
  ]) {
    modules[name] = mockScripted(name);
  }
  // These two are used as soon as they are imported, before there is a phone.
  modules.RNShare = mockScripted('RNShare', { getConstants: () => ({}) });
  modules.RNCClipboard = mockScripted('RNCClipboard', { addListener() {}, removeListeners() {} });
  modules.PlatformConstants = {
    getConstants: () => ({ ...preset.PlatformConstants.getConstants(), Version: 36 }),
  };
  return { __esModule: true, default: modules };
});
