import type { Clock } from '../../../src/ports/clock';
import { scriptControllers } from './controllers';
import { scriptCrashes } from './crashes';
import { nativeEvent } from './nativeEvent';
import { scriptNetwork } from './network';
import { scriptService } from './service';
import { scriptSharing } from './sharing';
import { scriptSound } from './sound';
import { scriptUsb } from './usb';

/** The native modules that need no disk. They use nothing of Node, so they run on Hermes too. */
export function scriptSystem(clock: Pick<Clock, 'nowMs' | 'at'>, onFrontChange: () => void) {
  const onRing = nativeEvent();
  let cancelAlarm = () => {};

  function setInFront(inFront: boolean) {
    system.appState = inFront ? 'active' : 'background';
    onFrontChange();
  }

  const usb = scriptUsb(clock.nowMs, setInFront);
  const service = scriptService(() => system.appState === 'active');
  const sharing = scriptSharing();
  const { network, udp, networks } = scriptNetwork();
  const { gamepad, keyboard, module: controllers } = scriptControllers();
  const crashes = scriptCrashes(() => usb.usb.written);
  const sound = scriptSound(clock);

  const system = {
    appState: 'active',
    setInFront,
    nowMs: clock.nowMs,
    usb: usb.usb,
    network,
    gamepad,
    keyboard,
    service: service.service,
    sharing: sharing.sharing,
    speaker: sound.speaker,
    kotlin: crashes.kotlin,
    clipboard: '',
    keepsScreenOn: false,
    permissionRequests: [],
    modules: {
      NativeAlarm: {
        onRing,
        nowMs: clock.nowMs,
        arm(delayMs) {
          cancelAlarm();
          cancelAlarm = clock.at(clock.nowMs() + delayMs, onRing.emit);
          return true;
        },
      },
      NativeControllers: controllers,
      NativeCrashes: crashes.module,
      NativeNetworks: networks,
      NativeSharing: sharing.module,
      NativeSound: sound.module,
      NativeUdp: udp,
      NativeUsbSerial: usb.module,
      NativeWorkService: service.module,
      PermissionsAndroid: {
        async requestPermission(permission) {
          system.permissionRequests.push(permission);
          return 'denied';
        },
      },
      ReactNativeKCKeepAwake: {
        activate: () => (system.keepsScreenOn = true),
        deactivate: () => (system.keepsScreenOn = false),
      },
      RNCClipboard: { setString: (text) => (system.clipboard = text) },
      RNGetRandomValues: {
        getRandomBase64: (length) =>
          Buffer.from(Array.from({ length }, () => Math.random() * 256)).toString('base64'),
      },
    },
  };
  return system;
}
