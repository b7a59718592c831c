import * as v from 'valibot';
import { BOARD_PROFILES, toPulseUs } from '../../model/boards/board';
import { findRepeatedChannel } from '../../model/poses/pose';
import { wholeNumber } from '../../support/check';
import { clamp } from '../../support/range';
import type { FileContents, ReadOptions } from '../contents';
import { checkJson, fail } from '../faults';
import { Collector } from './collector';

/** One turn of a Feetech STS servo. */
const STEP_RANGE = { min: 0, max: 4095 };
/** LeRobot offsets each servo so that it reads this in the pose that its calibration starts from. */
const MIDDLE_STEP = 2047;

export function isLeRobot(json: object): boolean {
  const [first] = Object.values(json);
  return first instanceof Object && 'homing_offset' in first;
}

export function readLeRobot(json: object, options: ReadOptions): FileContents {
  const MotorSchema = v.pipe(
    v.object({
      id: wholeNumber('ID', options.channels),
      drive_mode: v.number(),
      range_min: wholeNumber('position', STEP_RANGE),
      range_max: wholeNumber('position', STEP_RANGE),
    }),
    v.check((motor) => motor.range_min <= motor.range_max, 'range_min is above range_max'),
  );
  const motors = checkJson(v.record(v.string(), MotorSchema), json);
  const collector = new Collector();
  const { notices } = collector;
  notices.add('The homing offsets are left out: LeRobot has stored them in the servos.');
  const channels = Object.entries(motors).map(([name, motor]) => {
    const { id: channel, range_min: min, range_max: max } = motor;
    if (motor.drive_mode !== 0) {
      notices.add(`Channel ${channel}: LeRobot reverses it. Here it turns the servo's own way.`);
    }
    return {
      channel,
      name: name.replaceAll('_', ' '),
      minUs: toPulseUs(min, STEP_RANGE),
      maxUs: toPulseUs(max, STEP_RANGE),
      homeUs: toPulseUs(clamp(MIDDLE_STEP, { min, max }), STEP_RANGE),
      speedCapUsPerS: null,
    };
  });
  const repeated = findRepeatedChannel(channels);
  if (repeated !== undefined) fail(`two motors have the ID ${repeated}`);
  const board = Object.values(BOARD_PROFILES).find(({ unit }) => unit.range.max === STEP_RANGE.max);
  return { ...collector.finish('lerobot', channels), board: board?.name };
}
