import { halvesOf, invertedSum, runLoop, send, skipToPair, take, wordAt } from './binary';
import { addressed, createBusServos, type BusServo } from './busServo';
import type { Firmware, Hardware } from './firmware';

const LONGEST_PACKET = 7;

/** Only reads return something, which is their answer. */
const COMMANDS: Record<number, (servo: BusServo, data: number[]) => number[] | void> = {
  1: (servo, data) => servo.drive(wordAt(data, 0), Math.min(30_000, wordAt(data, 2))),
  12: (servo) => void (servo.hasTorque() && servo.drive(servo.position(), 0)),
  13: (servo, [id = 1]) => servo.setId(id),
  14: (servo) => [servo.id()],
  26: (servo) => [servo.celsius()],
  27: () => halvesOf(7400),
  28: (servo) => halvesOf(servo.position()),
  31: (servo, [isOn]) =>
    isOn ? void (servo.hasTorque() || servo.drive(servo.position(), 0)) : servo.relax(),
  32: (servo) => [Number(servo.hasTorque())],
};

/** Hiwonder LX-16A servos behind a BusLinker. */
export function lx16aFirmware(hardware: Hardware): Firmware {
  const servos = createBusServos(hardware, 1000);

  return runLoop(function* () {
    yield* skipToPair(0x55);
    const [id = 0, length = 0] = yield* take(2);
    if (length < 3 || length > LONGEST_PACKET) return;
    const [command = 0, ...data] = yield* take(length - 1);
    if (data.pop() !== invertedSum([id, length, command, ...data])) return;
    for (const servo of addressed(servos, id)) {
      const answer = COMMANDS[command]?.(servo, data);
      if (!answer) continue;
      const body = [servo.id(), answer.length + 3, command, ...answer];
      send(hardware, 0x55, 0x55, ...body, invertedSum(body));
    }
  });
}
