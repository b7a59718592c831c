import { WINDOW } from './fabric';
import { exchange } from './link';
import { thread, uncounted } from './thread';
import { idleCallbacks, queueMicrotask } from './timers';

/** A native module whose other methods do nothing. */
export const quiet = (members = {}) =>
  new Proxy(members, { get: (_, name) => members[name] ?? (() => {}) });
const withConstants = (constants, members = {}) =>
  quiet({ getConstants: () => constants, ...members });

const mapValues = (object: object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** Node has the disk. On a phone that work is on another thread, and here it takes no time. */
const inNode =
  (module: string, method: string) =>
  (...args) =>
    new Promise((resolve, reject) => {
      const { value, error } = exchange({ call: { module, method, args } });
      thread.at(thread.nowMs(), () =>
        error ? reject(Object.assign(new Error(), error)) : resolve(value),
      );
    });

/** Every native module that the bundle asks for: the app's, its libraries' and React Native's. */
export function createNativeModules(phone, fabric, diskMethods: Record<string, string[]>) {
  const disk = mapValues(diskMethods, (methods, module) =>
    Object.fromEntries(methods.map((method) => [method, inNode(module, method)])),
  );
  const scripted = mapValues({ ...phone.modules, ...disk }, (module) =>
    mapValues(module, uncounted),
  );
  return {
    ...scripted,
    AccessibilityInfo: quiet(),
    AppState: quiet({ getConstants: () => ({ initialAppState: phone.appState }) }),
    Appearance: quiet({ getColorScheme: () => phone.colorScheme }),
    DeviceEventManager: quiet(),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: quiet({ reportException: phone.reportException }),
    ImageLoader: quiet(),
    NativeAnimatedModule: quiet(),
    NativeDOMCxx: quiet(fabric.dom),
    NativeIdleCallbacksCxx: idleCallbacks,
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: {},
    PlatformConstants: withConstants({ Version: 36, reactNativeVersion: {} }),
    RNCClipboard: quiet(scripted.RNCClipboard),
    RNGestureHandlerModule: quiet({ getModuleId: () => 1 }),
    RNShare: withConstants({}, scripted.RNShare),
    SoundManager: quiet(),
    SourceCode: withConstants({ scriptURL: 'assets://index.android.bundle' }),
    StatusBarManager: withConstants({ HEIGHT: 24 }),
  };
}
