import { createContext, runInContext } from 'node:vm';
import { onCleanUp } from '../../support/cleanUp';
import type { Phone } from '../phone';
import { createFabric } from './fabric';
import { createUnistyles } from './unistyles';

const WINDOW = { width: 360, height: 740, scale: 1, fontScale: 1 };

/** V8 has these, and this Hermes cannot be counted on to. */
const TRIM_BUILT_INS = `
  const absent = [
    [globalThis, 'Atomics FinalizationRegistry Iterator SharedArrayBuffer WebAssembly console'],
    [Array, 'fromAsync'],
    [Array.prototype, 'toSorted'],
    [Uint8Array, 'fromBase64 fromHex'],
    [Uint8Array.prototype, 'toBase64 toHex'],
    [String.prototype, 'isWellFormed toWellFormed'],
    [Set.prototype, 'difference intersection isSubsetOf union'],
    [Object.getPrototypeOf(Object.getPrototypeOf([].keys())), 'every filter find map some toArray'],
  ];
  for (const [owner, names] of absent) for (const name of names.split(' ')) delete owner[name];`;

/** A native module whose other methods do nothing. */
const quiet = (members = {}) =>
  new Proxy(members, { get: (_, name) => members[name] ?? (() => {}) });
const withConstants = (constants, members = {}) =>
  quiet({ getConstants: () => constants, ...members });

/**
 * Starts the release bundle among Hermes's globals alone, with React Native's own renderer and
 * touch handling. Only what is C++ or Kotlin on a phone is scripted.
 */
export function startBundle(code: string, phone: Phone) {
  const faults: string[] = [];
  const callables = {};
  const fabric = createFabric();
  const unistyles = createUnistyles();
  let colorScheme = 'light';

  const timers = new Set<NodeJS.Timeout>();
  onCleanUp(() => timers.forEach(clearTimeout));
  const later = (task, delayMs = 0) => {
    const timer = setTimeout(task, delayMs);
    timers.add(timer);
    return Number(timer);
  };

  const modules = {
    ...phone.modules,
    AppState: withConstants({ initialAppState: 'active' }),
    Appearance: quiet({ getColorScheme: () => colorScheme }),
    DeviceEventManager: quiet(),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: quiet({ reportException: ({ message }) => faults.push(message) }),
    ImageLoader: quiet(),
    NativeAnimatedModule: quiet(),
    NativeDOMCxx: quiet(fabric.dom),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: {},
    PlatformConstants: withConstants({ Version: 36, reactNativeVersion: {} }),
    RNCClipboard: quiet(),
    RNShare: withConstants({}, phone.modules.RNShare),
    SoundManager: quiet(),
    SourceCode: withConstants({ scriptURL: 'assets://index.android.bundle' }),
    StatusBarManager: withConstants({ HEIGHT: 24 }),
  };
  const sandbox = createContext({
    HermesInternal: { hasPromise: () => true },
    NitroModulesProxy: unistyles.nitro,
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, provide) => (callables[name] = provide),
    TextEncoder,
    __nativeComponentRegistry__hasComponent: () => true,
    atob,
    btoa,
    cancelAnimationFrame: clearTimeout,
    clearTimeout,
    nativeFabricUIManager: quiet(fabric.manager),
    nativeLoggingHook: (message, level) => level > 1 && faults.push(message),
    nativeModuleProxy: modules,
    requestAnimationFrame: (task) => later(task, 16),
    setTimeout: later,
  });
  runInContext(`{${TRIM_BUILT_INS}}`, sandbox);
  runInContext(code, sandbox, { filename: 'index.android.bundle' });
  sandbox.RN$AppRegistry.runApplication('ServoTerminal', { rootTag: 1, fabric: true });

  return {
    faults,
    fabric,
    unistyles,
    setColorScheme(scheme: string) {
      colorScheme = scheme;
      callables.RCTDeviceEventEmitter().emit('appearanceChanged', { colorScheme });
    },
    swipeAway: () => sandbox.RN$stopSurface(1),
  };
}
