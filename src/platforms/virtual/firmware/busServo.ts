import type { ServoTrouble } from '../../../ports/virtualBoard';
import type { Hardware } from './firmware';

/** The motor and sensors of a bus servo, which has a position even while it is limp. */
export interface BusServo {
  id(): number;
  setId(id: number): void;
  position(): number;
  hasTorque(): boolean;
  /** It takes longer where the motor cannot keep up. */
  drive(goal: number, timeMs: number): void;
  relax(): void;
  trouble(): ServoTrouble;
  celsius(): number;
}

const RANGE_US = 2000;
const FULL_TURN_MS = 1200;

/** One on each horn. The bench's trouble befalls the first. */
export const createBusServos = ({ horns, trouble }: Hardware, lastStep: number): BusServo[] =>
  horns.read().map(({ channel }, index) => {
    let id = channel;
    const turn = (toUs: number | null, timeMs = 0): void =>
      horns.drive(new Map([[id, toUs]]), timeMs);
    const ownTrouble = (): ServoTrouble => (index === 0 ? trouble() : 'none');
    return {
      id: () => id,
      setId(next) {
        horns.renumber(id, next);
        id = next;
      },
      position: () => Math.round(((horns.angleUs(id) - 500) * lastStep) / RANGE_US),
      hasTorque: () => horns.pulseUs(id) !== null,
      drive(goal, timeMs) {
        const fromUs = horns.angleUs(id);
        const toUs = 500 + (Math.min(goal, lastStep) * RANGE_US) / lastStep;
        if (horns.pulseUs(id) === null) turn(fromUs);
        turn(toUs, Math.max(timeMs, (Math.abs(toUs - fromUs) * FULL_TURN_MS) / RANGE_US));
      },
      relax: () => turn(null),
      trouble: ownTrouble,
      celsius: () => (ownTrouble() === 'heat' ? 78 : 31),
    };
  });

/** Those that a packet to this ID reaches. */
export const addressed = <Servo extends BusServo>(servos: Servo[], id: number): Servo[] =>
  (servos[0]?.trouble() === 'alone' ? servos.slice(0, 1) : servos).filter(
    (servo) => servo.trouble() !== 'unplugged' && (id === 254 || id === servo.id()),
  );
