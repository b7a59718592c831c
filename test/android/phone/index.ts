import { createFakeClock } from '../../support/simulated/fakeClock';
import { temporaryFolder } from '../../support/real/temporaryFolder';
import { scriptDatabase } from './database';
import { scriptFiles } from './files';
import { nativeEvent } from './nativeEvent';
import { scriptNetwork } from './network';
import { scriptService } from './service';
import { scriptUsb } from './usb';

/**
 * The native modules as scripts, in place of those of the last phone. They follow the specs and the
 * Kotlin as written, so they test the TypeScript and say nothing of Android itself.
 */
export function createPhone(dataFolder = temporaryFolder()) {
  const time = createFakeClock();
  const onAppStateChange = nativeEvent();
  const onRing = nativeEvent();
  let cancelAlarm = () => {};

  function setInFront(inFront: boolean) {
    appState.currentState = inFront ? 'active' : 'background';
    onAppStateChange.emit(appState.currentState);
  }

  const appState = {
    currentState: 'active',
    addEventListener: (type, handler) =>
      (type === 'change' ? onAppStateChange : nativeEvent())(handler),
  };
  const usb = scriptUsb(setInFront);
  const service = scriptService(() => appState.currentState === 'active');
  const { network, udp, networks } = scriptNetwork();
  const files = scriptFiles();
  const { databasePath, bridge, check } = scriptDatabase(dataFolder);

  const phone = {
    advance: time.advance,
    nowMs: time.nowMs,
    setInFront,
    usb: usb.usb,
    network,
    service: service.service,
    files: files.files,
    dataFolder,
    databasePath,
    clipboard: '',
    keepsScreenOn: false,
    permissionRequests: [],
    modules: {
      AppState: appState,
      NativeAlarm: {
        onRing,
        nowMs: time.nowMs,
        arm(delayMs) {
          cancelAlarm();
          cancelAlarm = time.at(time.nowMs() + delayMs, onRing.emit);
          return true;
        },
      },
      NativeDatabaseCheck: check,
      NativeFiles: files.module,
      NativeNetworks: networks,
      NativeUdp: udp,
      NativeUsbSerial: usb.module,
      NativeWorkService: service.module,
      PermissionsAndroid: {
        async requestPermission(permission) {
          phone.permissionRequests.push(permission);
          return 'denied';
        },
      },
      ReactNativeKCKeepAwake: {
        activate: () => (phone.keepsScreenOn = true),
        deactivate: () => (phone.keepsScreenOn = false),
      },
      RNCClipboard: { setString: (text) => (phone.clipboard = text) },
      RNDocumentPicker: files.picker,
      RNGetRandomValues: {
        getRandomBase64: (length) =>
          Buffer.from(Array.from({ length }, () => Math.random() * 256)).toString('base64'),
      },
      RNShare: files.share,
      WMDatabaseBridge: bridge,
    },
  };
  globalThis.phoneModules = phone.modules;
  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
