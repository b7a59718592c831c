import { invertedSum, runLoop, send, skipToPair, take } from './binary';
import { addressed, createBusServos, type BusServo } from './busServo';
import type { Firmware, Hardware } from './firmware';

const STATUS_BITS: Record<string, number> = { heat: 0x04, overload: 0x20 };

interface Series {
  isSts: boolean;
  lastStep: number;
}

/** A servo with its control table. */
function withTable(servo: BusServo, { isSts, lastStep }: Series) {
  const table = new Uint8Array(512);
  const view = new DataView(table.buffer);
  const word = (address: number): number => view.getUint16(address, isSts);
  const setWord = (address: number, value: number): void => view.setUint16(address, value, isSts);
  const status = (): number => STATUS_BITS[servo.trouble()] ?? 0;
  setWord(3, isSts ? 777 : 1284);
  setWord(11, lastStep);
  table[5] = servo.id();
  // Speeds count steps a second, and 0 is the top speed.
  table[18] = 0x0c;

  /** The goal starts at 0, far from where the horn is. */
  function seekGoal(): void {
    const goal = Math.min(word(11), Math.max(word(9), word(42)));
    servo.drive(goal, (1000 * Math.abs(goal - servo.position())) / (word(46) || Infinity));
  }

  return {
    ...servo,
    status,
    read(address: number, count: number): number[] {
      const isOverloaded = servo.trouble() === 'overload';
      table[40] = Number(servo.hasTorque());
      setWord(56, servo.position());
      setWord(60, isOverloaded ? 1000 : 60 * table[40]);
      table.set([74, servo.celsius(), 0, status()], 62);
      table[66] = Number(servo.hasTorque() && servo.position() !== word(42));
      return [...table.subarray(address, address + count)];
    },
    write(address: number, data: number[]): void {
      const covers = (register: number): boolean =>
        register >= address && register < address + data.length;
      table.set(data, address);
      if (covers(5)) servo.setId(table[5]!);
      // A goal switches the torque on, and torque makes for whatever goal was left there.
      if (covers(42) || (covers(40) && table[40] === 1)) seekGoal();
      else if (covers(40)) servo.relax();
    },
  };
}

function feetechFirmware(hardware: Hardware, series: Series): Firmware {
  const servos = createBusServos(hardware, series.lastStep).map((one) => withTable(one, series));

  function answer(servo: (typeof servos)[number], data: number[] = []): void {
    const body = [servo.id(), data.length + 2, servo.status(), ...data];
    send(hardware, 0xff, 0xff, ...body, invertedSum(body));
  }

  function run(id: number, [instruction, address = 0, ...rest]: number[]): void {
    const [size = 0, ...rows] = rest;
    if (instruction === 0x83) {
      for (let at = 0; at + size < rows.length; at += size + 1) {
        const data = rows.slice(at + 1, at + 1 + size);
        for (const servo of addressed(servos, rows[at]!)) servo.write(address, data);
      }
    }
    if (instruction === 0x82 && series.isSts) {
      for (const servo of rows.flatMap((each) => addressed(servos, each))) {
        answer(servo, servo.read(address, size));
      }
    }
    for (const servo of addressed(servos, id)) {
      if (instruction === 1) answer(servo);
      if (instruction === 2) answer(servo, servo.read(address, size));
      if (instruction === 3) servo.write(address, rest);
      if (instruction === 3 && id !== 254) answer(servo);
    }
  }

  return runLoop(function* () {
    yield* skipToPair(0xff);
    let id = yield;
    while (id === 0xff) id = yield;
    const length = yield;
    const body = yield* take(length);
    if (body.pop() === invertedSum([id, length, ...body])) run(id, body);
  });
}

export const stsFirmware = (hardware: Hardware): Firmware =>
  feetechFirmware(hardware, { isSts: true, lastStep: 4095 });

export const scsFirmware = (hardware: Hardware): Firmware =>
  feetechFirmware(hardware, { isSts: false, lastStep: 1023 });
