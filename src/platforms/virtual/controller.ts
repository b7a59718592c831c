import type { Clock } from '../../ports/clock';
import type { ServoTrouble } from '../../ports/virtualBoard';
import { scsFirmware, stsFirmware } from './firmware/feetech';
import { firmataFirmware, firmataPca9685Firmware } from './firmware/firmata';
import type { Firmware, Hardware } from './firmware/firmware';
import { hiwonderLscFirmware } from './firmware/hiwonderLsc';
import { lx16aFirmware } from './firmware/lx16a';
import { maestroFirmware } from './firmware/maestro';
import { rtrobotFirmware } from './firmware/rtrobot';
import { ssc32Firmware } from './firmware/ssc32';
import { standardFirmware } from './firmware/standard';
import { torobotFirmware } from './firmware/torobot';
import { zhonglingFirmware } from './firmware/zhongling';
import { createHorns, type Horns } from './horns';

interface Model {
  firstChannel: number;
  /** Where it has fewer horns than its protocol has channels. */
  hornCount?: number;
  /** USB itself has no rate, so `any` will do. With none, it keeps to the first rate that it hears. */
  baud?: number | 'any';
  boot(hardware: Hardware): Firmware;
}

const MODELS: Record<string, Model> = {
  standard: { firstChannel: 1, boot: standardFirmware },
  firmata: { firstChannel: 2, hornCount: 18, baud: 57600, boot: firmataFirmware },
  'firmata-pca9685': { firstChannel: 0, hornCount: 32, baud: 57600, boot: firmataPca9685Firmware },
  maestro: { firstChannel: 0, baud: 'any', boot: maestroFirmware },
  'feetech-sts': { firstChannel: 1, hornCount: 6, baud: 1_000_000, boot: stsFirmware },
  'feetech-scs': { firstChannel: 1, hornCount: 6, baud: 1_000_000, boot: scsFirmware },
  'lx-16a': { firstChannel: 1, hornCount: 6, baud: 115200, boot: lx16aFirmware },
  'hiwonder-lsc': { firstChannel: 0, baud: 9600, boot: hiwonderLscFirmware },
  torobot: { firstChannel: 1, boot: torobotFirmware },
  rtrobot: { firstChannel: 1, boot: rtrobotFirmware },
  'ssc-32': { firstChannel: 0, boot: ssc32Firmware },
  zhongling: { firstChannel: 0, hornCount: 8, baud: 115200, boot: zhonglingFirmware },
};

/** The board less its cable: firmware and the horns that it turns. */
export interface Controller {
  horns: Horns;
  baud: Model['baud'];
  receive(bytes: Uint8Array): void;
  powerOff(): void;
}

export function createController(
  clock: Clock,
  model: { firmware: string; channelCount: number },
  events: { onReply(text: string): void; onHornsChanged(): void; trouble(): ServoTrouble },
): Controller {
  const known = MODELS[model.firmware];
  if (!known) throw new Error(`No virtual board has the firmware ${model.firmware}`);
  const { firstChannel, hornCount = model.channelCount, baud, boot } = known;
  const channels = Array.from({ length: hornCount }, (_, index) => firstChannel + index);
  const horns = createHorns(clock, channels, events.onHornsChanged);
  const firmware = boot({ clock, horns, reply: events.onReply, trouble: events.trouble });
  return {
    horns,
    baud,
    receive: (bytes) => bytes.forEach((byte) => firmware.receive(String.fromCharCode(byte))),
    powerOff() {
      firmware.halt();
      horns.release();
    },
  };
}
