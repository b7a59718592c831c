import type { Clock } from '../../ports/clock';
import type { Serial, SerialDevice } from '../../ports/serial';
import {
  VIRTUAL_DEVICE_ID,
  type VirtualBoard,
  type VirtualBoardStatus,
} from '../../ports/virtualBoard';
import { createListeners } from '../../support/listeners';
import { createCable } from './cable';
import { createController, type Controller } from './controller';

const DEVICE: Omit<SerialDevice, 'hasPermission'> = {
  id: VIRTUAL_DEVICE_ID,
  name: 'Virtual board',
  vendorId: null,
  productId: null,
  driver: 'Virtual',
  isVirtual: true,
  // It is only ever plugged in because somebody asked for it.
  isPreferred: true,
};

/**
 * Adds a simulated board to the devices of `realSerial`. The board has a power supply of its own:
 * unplugged, it finishes its moves and keeps an unfinished line.
 */
export function withVirtualBoard(
  realSerial: Serial,
  clock: Clock,
  { pluggedIn }: { pluggedIn: boolean },
): { serial: Serial; virtualBoard: VirtualBoard } {
  const statusChanges = createListeners();
  const deviceChanges = createListeners();
  let status: VirtualBoardStatus = {
    firmware: 'standard',
    channelCount: 16,
    pluggedIn,
    onBench: pluggedIn,
    refusesPermission: false,
    failsNextWrite: false,
    servoTrouble: 'none',
    neededBaud: null,
    moving: false,
  };
  /** It is detected afresh after each plugging in. */
  let firstBaud: number | undefined;
  const cable = createCable(clock, {
    baudFor(sentBaud) {
      const baud =
        controller.baud === 'any' ? sentBaud : (controller.baud ?? (firstBaud ??= sentBaud));
      const neededBaud = baud === sentBaud ? null : baud;
      if (neededBaud !== status.neededBaud) update({ neededBaud });
      return baud;
    },
    receive: (bytes) => controller.receive(bytes),
    takeWriteFault() {
      if (!status.failsNextWrite) return false;
      update({ failsNextWrite: false });
      return true;
    },
  });
  let controller = boot(status);
  let askedCount = status.channelCount;

  function boot(model: Pick<VirtualBoardStatus, 'firmware' | 'channelCount'>): Controller {
    return createController(clock, model, {
      onReply: cable.reply,
      trouble: () => status.servoTrouble,
      onHornsChanged: () => update({ moving: controller.horns.isMoving() }),
    });
  }

  function update(changes: Partial<VirtualBoardStatus>): void {
    status = { ...status, ...changes };
    statusChanges.notify();
  }

  const serial: Serial = {
    async list() {
      const devices = await realSerial.list();
      if (!status.pluggedIn) return devices;
      return [...devices, { ...DEVICE, hasPermission: !status.refusesPermission }];
    },
    onDevicesChanged(listener) {
      const cancels = [realSerial.onDevicesChanged(listener), deviceChanges.add(listener)];
      return () => cancels.forEach((cancel) => cancel());
    },
    async requestPermission(deviceId) {
      if (deviceId !== VIRTUAL_DEVICE_ID) return realSerial.requestPermission(deviceId);
      return status.pluggedIn && !status.refusesPermission;
    },
    async open(deviceId, settings, listener) {
      if (deviceId !== VIRTUAL_DEVICE_ID) {
        update({ onBench: status.pluggedIn });
        return realSerial.open(deviceId, settings, listener);
      }
      if (!status.pluggedIn) throw new Error('The virtual board is unplugged. Plug it in first.');
      if (status.refusesPermission) throw new Error('The virtual board is set to refuse access.');
      return cable.open(settings, listener);
    },
  };

  const virtualBoard: VirtualBoard = {
    status: () => status,
    onChange: statusChanges.add,
    horns: () => controller.horns.read(),
    setFirmware(firmware, channelCount) {
      if (firmware === status.firmware && channelCount === askedCount) return;
      askedCount = channelCount;
      firstBaud = undefined;
      controller.powerOff();
      controller = boot({ firmware, channelCount });
      update({ firmware, channelCount: controller.horns.read().length, neededBaud: null });
    },
    setPluggedIn(isPluggedIn) {
      if (isPluggedIn === status.pluggedIn) return;
      firstBaud = undefined;
      update({ pluggedIn: isPluggedIn, onBench: true, neededBaud: null });
      if (!isPluggedIn) cable.pull();
      deviceChanges.notify();
    },
    setRefusesPermission: (refusesPermission) => update({ refusesPermission }),
    setFailsNextWrite: (failsNextWrite) => update({ failsNextWrite }),
    setServoTrouble: (servoTrouble) => update({ servoTrouble }),
    turnByHand: (channel, pulseUs) => controller.horns.turnByHand(channel, pulseUs),
  };

  return { serial, virtualBoard };
}
