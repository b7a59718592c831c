import type { Cancel } from '../support/cancel';

/** Its id among the serial port's devices. */
export const VIRTUAL_DEVICE_ID = 'virtual';

/** What befalls the first bus servo. When it is `alone`, the others are unplugged. */
export const SERVO_TROUBLES = ['none', 'heat', 'overload', 'unplugged', 'alone'] as const;
export type ServoTrouble = (typeof SERVO_TROUBLES)[number];

export interface VirtualBoardStatus {
  firmware: string;
  channelCount: number;
  pluggedIn: boolean;
  /** Plugged in, or unplugged with no real device opened since. */
  onBench: boolean;
  refusesPermission: boolean;
  failsNextWrite: boolean;
  servoTrouble: ServoTrouble;
  /** Its own baud rate, while it is being sent another and so hears noise. */
  neededBaud: number | null;
  /** Some horn is turning, so a drawing should keep asking for `horns()`. */
  moving: boolean;
}

export interface Horn {
  channel: number;
  /** Null until the channel is first driven. */
  pulseUs: number | null;
}

/** The simulated board's bench: what a person could see of a real one, or do to it. */
export interface VirtualBoard {
  /** The same object until `onChange` fires. */
  status(): VirtualBoardStatus;
  onChange(listener: () => void): Cancel;
  horns(): Horn[];
  setFirmware(firmware: string, channelCount: number): void;
  /** Plugging it in is also how a user asks for it on a phone. */
  setPluggedIn(pluggedIn: boolean): void;
  setRefusesPermission(refuses: boolean): void;
  setFailsNextWrite(fails: boolean): void;
  setServoTrouble(trouble: ServoTrouble): void;
  /** Only a horn that is not driven gives way. */
  turnByHand(channel: number, pulseUs: number): void;
}
