import { name as appName } from '../../../../app.json';
import { scriptSystem } from '../../phone/system';
import { addNewerBuiltIns } from './builtIns';
import { createFabric, WINDOW } from './fabric';
import { APP_SEGMENT, loadModule } from './link';
import { createNativeModules, quiet } from './nativeModules';
import { createScreen } from './screen';
import { thread, uncounted } from './thread';
import { createTimers, nativeRuntimeScheduler, queueMicrotask } from './timers';
import { createUnistyles } from './unistyles';

const WARNING_LEVEL = 2;

const thrower = (message: string) => () => {
  throw new Error(message);
};

/** All that is C++ or Kotlin on a phone. React Native's own JavaScript runs as it is. */
export function createPhone() {
  const callables = {};
  const fabric = createFabric();
  const unistyles = createUnistyles();
  const timers = createTimers(() => system.appState === 'active');
  let rootTag = 1;

  const emit = (event: string, payload?: object) =>
    callables.RCTDeviceEventEmitter?.().emit(event, payload);
  const system = scriptSystem(thread, () => {
    const app_state = system.appState;
    queueMicrotask(() => emit('appStateDidChange', { app_state }));
    timers.thaw();
  });
  const mount = () => globalThis.RN$AppRegistry.runApplication(appName, { rootTag, fabric: true });

  const phone = Object.assign(system, {
    thread,
    screen: createScreen(fabric),
    /** Sends one of React Native's device events, such as `keyboardDidShow`. */
    emit,
    /** Errors, warnings and unhandled rejections. */
    faults: [] as string[],
    logs: [] as string[],
    colorScheme: 'light',
    styledTags: () => [...unistyles.linkedTags],
    /** With this set, errors fail no step, and `crash` tells of the one that ends the process. */
    expectsCrash: false,
    crash: null as { message: string; written: string } | null,
    reportException({ message, isFatal }) {
      if (isFatal) phone.crash ??= { message, written: phone.usb.written };
      if (!phone.expectsCrash) phone.faults.push(message);
    },
    throwInTask: (message: string) => void thread.at(thread.nowMs(), thrower(message)),
    throwInEveryControl: (message: string) => fabric.beforeEachControl(thrower(message)),

    start(diskMethods) {
      globalThis.nativeModuleProxy = createNativeModules(phone, fabric, diskMethods);
      loadModule(APP_SEGMENT, 'app');
      mount();
    },
    /** The activity is destroyed, and the screens with it. The runtime stays. */
    swipeAway() {
      phone.setInFront(false);
      globalThis.RN$stopSurface(rootTag);
    },
    reopen() {
      rootTag += 10;
      phone.setInFront(true);
      mount();
    },
    setColorScheme(colorScheme: string) {
      phone.colorScheme = colorScheme;
      emit('appearanceChanged', { colorScheme });
    },
    setFontScale: (fontScale: number) =>
      emit('didUpdateDimensions', { window: { ...WINDOW, fontScale }, screen: WINDOW }),
    /** Has these arrive from now on, while time passes. */
    stream(source: 'udp' | 'serial', pieces: string[], gapMs: number) {
      const send = uncounted(source === 'udp' ? phone.network.peer.send : phone.usb.say);
      const startMs = thread.nowMs();
      (function sendFrom(index: number) {
        if (index === pieces.length) return;
        thread.at(startMs + index * gapMs, () => {
          send(pieces[index]);
          sendFrom(index + 1);
        });
      })(0);
    },
  });

  addNewerBuiltIns();
  Date.now = thread.wallMs;
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => phone.faults.push(`Unhandled rejection: ${error?.stack ?? error}`),
  });
  Object.assign(globalThis, timers.globals, {
    NitroModulesProxy: unistyles.nitro,
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, provide) => (callables[name] = provide),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: quiet(fabric.manager),
    nativeLoggingHook(text, level) {
      if (phone.expectsCrash) return;
      if (level >= WARNING_LEVEL) phone.faults.push(text);
      else if (text !== `Running "${appName}"`) phone.logs.push(text);
    },
    nativePerformanceNow: thread.nowMs,
    nativeRuntimeScheduler,
    process: {},
    queueMicrotask,
  });
  return phone;
}
