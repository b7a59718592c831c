import { runLoop, send, type ByteLoop } from './binary';
import type { Firmware, Hardware } from './firmware';
import { createPca9685, type I2cChip } from './pca9685';

const PIN_COUNT = 20;
const SLOT_COUNT = 12;
const SERVO_MODE = 4;
/** Below this, a value counts as degrees. */
const LEAST_PULSE_US = 544;
const SYSEX_BUFFER = 64;
const I2C_BUFFER = 32;
const DATA_LENGTHS: Record<number, number> = {
  0x90: 2,
  0xc0: 1,
  0xd0: 1,
  0xe0: 2,
  0xf4: 2,
  0xf5: 2,
};

const isDigital = (pin: number): boolean => pin >= 2 && pin < PIN_COUNT;
const split = (values: number[]): number[] => values.flatMap((value) => [value % 128, value >> 7]);
const codesOf = (text: string): number[] => [...text].map((letter) => letter.charCodeAt(0));
const join = (data: number[]): number[] =>
  data.flatMap((low, index) => (index % 2 ? [] : low + 128 * (data[index + 1] ?? 0)));

/** The Arduino Servo library, as the sketch hands out its twelve slots. */
function createServos(pulse: (pin: number, pulseUs: number | null) => void) {
  const attached = new Map<
    number,
    { minUs: number; maxUs: number; widthUs: number; value: number }
  >();
  const freedWidthsUs: number[] = [];

  function detach(pin: number): void {
    const servo = attached.get(pin);
    if (!servo) return;
    attached.delete(pin);
    freedWidthsUs.push(servo.widthUs);
    pulse(pin, null);
  }

  return {
    detach,
    valueOf: (pin: number): number | undefined => attached.get(pin)?.value,
    attach(pin: number, minUs = LEAST_PULSE_US, maxUs = 2400): boolean {
      detach(pin);
      // The sketch counts the slots that it has ever used, freed ones too.
      if (attached.size + freedWidthsUs.length >= SLOT_COUNT) return false;
      const widthUs = freedWidthsUs.pop() ?? 1500;
      attached.set(pin, { minUs, maxUs, widthUs, value: 0 });
      pulse(pin, widthUs);
      return true;
    },
    write(pin: number, value: number): void {
      const servo = attached.get(pin);
      if (!servo) return;
      const { minUs, maxUs } = servo;
      const asDegreesUs = minUs + Math.floor((Math.min(value, 180) * (maxUs - minUs)) / 180);
      servo.value = value;
      servo.widthUs =
        value < LEAST_PULSE_US ? asDegreesUs : Math.min(maxUs, Math.max(minUs, value));
      pulse(pin, servo.widthUs);
    },
    reset(): void {
      [...attached.keys()].forEach(detach);
      freedWidthsUs.length = 0;
    },
  };
}

/** StandardFirmata on an Uno that was running before the port was opened. */
function standardFirmata(
  hardware: Hardware,
  servos: ReturnType<typeof createServos>,
  chips: Record<number, I2cChip>,
): Firmware {
  let isI2cEnabled = false;
  let unfinished: number[] = [];
  const sendSysex = (...body: number[]): void => send(hardware, 0xf0, ...body, 0xf7);
  const say = (text: string): void => sendSysex(0x71, ...split(codesOf(text)));

  function attach(pin: number, ...rangeUs: number[]): void {
    if (isDigital(pin) && !servos.attach(pin, ...rangeUs)) say('Max servos attached');
  }

  function requestI2c([address = 0, access, ...rest]: number[]): void {
    const [register = 0, ...data] = join(rest).slice(0, I2C_BUFFER);
    if (access === 0) chips[address]?.write(register, data);
    if (access !== 8) return;
    const answer = chips[address]?.read(register, data[0] ?? 0);
    if (!answer) say('I2C: Too few bytes received');
    sendSysex(0x77, ...split([address, register, ...(answer ?? [])]));
  }

  function runSysex([command, ...data]: number[]): void {
    const [pin = 0, ...rest] = data;
    if (command === 0x6f && rest.length > 0) servos.write(pin, join(rest)[0]!);
    if (command === 0x70 && rest.length > 3) attach(pin, ...join(rest));
    if (command === 0x76 && isI2cEnabled) requestI2c(data);
    if (command === 0x78) isI2cEnabled = true;
    if (command === 0x79) sendSysex(0x79, 2, 5, ...split(codesOf('StandardFirmata.ino')));
    if (command === 0x6d) {
      const value = servos.valueOf(pin);
      sendSysex(0x6e, pin, ...(value === undefined ? [1, 0] : [SERVO_MODE, ...split([value])]));
    }
    const pins = Array.from({ length: PIN_COUNT }, (_, each) => each);
    if (command === 0x69) sendSysex(0x6a, ...pins.map((each) => (each < 14 ? 0x7f : each - 14)));
    if (command === 0x6b) {
      const modes = [0, 1, 1, 1, SERVO_MODE, 14];
      sendSysex(0x6c, ...pins.flatMap((each) => [...(isDigital(each) ? modes : []), 0x7f]));
    }
  }

  function run([command = 0, first = 0, second = 0]: number[]): void {
    if (command >> 4 === 0xe) servos.write(command % 16, first + 128 * second);
    if (command !== 0xf4) return;
    if (second !== SERVO_MODE) servos.detach(first);
    else if (servos.valueOf(first) === undefined) attach(first);
  }

  function* readSysex(): ByteLoop {
    const body: number[] = [];
    for (let byte; (byte = yield) !== 0xf7;) if (body.length < SYSEX_BUFFER) body.push(byte);
    runSysex(body);
  }

  return runLoop(function* () {
    const byte = yield;
    if (byte === 0xf0) return yield* readSysex();
    if (byte === 0xf9) return send(hardware, 0xf9, 2, 5);
    if (byte === 0xff) {
      servos.reset();
      isI2cEnabled = false;
    }
    if (byte > 0x7f && byte !== 0xf7) unfinished = [byte];
    else if (byte <= 0x7f) unfinished.push(byte);
    const command = unfinished[0] ?? 0;
    const dataLength = DATA_LENGTHS[command < 0xf0 ? command & 0xf0 : command] ?? 0;
    if (unfinished.length > dataLength) run(unfinished.splice(0));
  });
}

export function firmataFirmware(hardware: Hardware): Firmware {
  const servos = createServos((pin, pulseUs) => hardware.horns.drive(new Map([[pin, pulseUs]]), 0));
  return standardFirmata(hardware, servos, {});
}

/** The horns are on two chips, and none is on the Arduino's own pins. */
export function firmataPca9685Firmware(hardware: Hardware): Firmware {
  const chips = { 0x40: createPca9685(hardware.horns, 0), 0x41: createPca9685(hardware.horns, 16) };
  return standardFirmata(
    hardware,
    createServos(() => {}),
    chips,
  );
}
