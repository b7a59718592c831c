import type { Clock } from '../../ports/clock';
import type { VirtualFirmware } from '../../ports/virtualBoard';
import type { Firmware, Hardware } from './firmware/firmware';
import { rtrobotFirmware } from './firmware/rtrobot';
import { ssc32Firmware } from './firmware/ssc32';
import { standardFirmware } from './firmware/standard';
import { torobotFirmware } from './firmware/torobot';
import { createHorns, type Horns } from './horns';

const MODELS: Record<
  VirtualFirmware,
  { firstChannel: number; boot: (hardware: Hardware) => Firmware }
> = {
  standard: { firstChannel: 1, boot: standardFirmware },
  torobot: { firstChannel: 1, boot: torobotFirmware },
  rtrobot: { firstChannel: 1, boot: rtrobotFirmware },
  'ssc-32': { firstChannel: 0, boot: ssc32Firmware },
};

/** The board less its cable: firmware and the horns that it turns. */
export interface Controller {
  horns: Horns;
  receive(bytes: Uint8Array): void;
  powerOff(): void;
}

export function createController(
  clock: Clock,
  model: { firmware: VirtualFirmware; channelCount: number },
  events: { onReply(text: string): void; onHornsChanged(): void },
): Controller {
  const { firstChannel, boot } = MODELS[model.firmware];
  const channels = Array.from({ length: model.channelCount }, (_, index) => firstChannel + index);
  const horns = createHorns(clock, channels, events.onHornsChanged);
  const firmware = boot({ clock, horns, reply: events.onReply });
  return {
    horns,
    receive: (bytes) => bytes.forEach((byte) => firmware.receive(String.fromCharCode(byte))),
    powerOff() {
      firmware.halt();
      horns.release();
    },
  };
}
