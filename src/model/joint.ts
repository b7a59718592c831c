import * as v from 'valibot';
import { numberWithin, shortText } from '../support/check';
import { CENTRE_US, ChannelSchema, findRepeatedChannel, PULSE_RANGE_US } from './pose';

export const JOINT_NAME_LENGTH = 32;
/** The largest step of a calibration. */
export const MAX_CREEP_US = 25;
export const SPEED_CAP_RANGE_US_PER_S = { min: 10, max: 100_000 };

const DegreesSchema = v.pipe(v.number('angle must be a number'), v.finite());

export const JointSchema = v.pipe(
  v.object({
    channel: ChannelSchema,
    name: shortText('name', JOINT_NAME_LENGTH),
    minUs: numberWithin('minimum', PULSE_RANGE_US),
    maxUs: numberWithin('maximum', PULSE_RANGE_US),
    /** On a continuous-rotation channel, the neutral pulse. */
    homeUs: numberWithin('home', PULSE_RANGE_US),
    speedCapUsPerS: v.nullable(numberWithin('speed cap', SPEED_CAP_RANGE_US_PER_S)),
    /** For display only. Tied to the full range, so that new limits leave it true. */
    angleScale: v.nullable(
      v.object({ degreesAt500Us: DegreesSchema, degreesAt2500Us: DegreesSchema }),
    ),
    continuous: v.boolean(),
    hidden: v.boolean(),
    mirrors: v.nullable(ChannelSchema),
  }),
  v.forward(
    v.check(({ minUs, maxUs }) => minUs <= maxUs, 'minimum is above maximum'),
    ['minUs'],
  ),
  v.forward(
    v.check(
      ({ minUs, maxUs, homeUs }) => homeUs >= minUs && homeUs <= maxUs,
      'home must lie between minimum and maximum',
    ),
    ['homeUs'],
  ),
);
export type Joint = v.InferOutput<typeof JointSchema>;

export const defaultJoint = (channel: number): Joint => ({
  channel,
  name: '',
  minUs: PULSE_RANGE_US.min,
  maxUs: PULSE_RANGE_US.max,
  homeUs: CENTRE_US,
  speedCapUsPerS: null,
  angleScale: null,
  continuous: false,
  hidden: false,
  mirrors: null,
});

function findSetFault(setups: readonly Joint[]): string | null {
  const repeated = findRepeatedChannel(setups);
  if (repeated !== undefined) return `channel ${repeated} is set up twice`;
  for (const { channel, mirrors } of setups) {
    if (mirrors === channel) return `channel ${channel} cannot mirror itself`;
    const leader = setups.find((other) => other.channel === mirrors);
    if (leader && leader.mirrors !== null) {
      return `channel ${channel} cannot mirror channel ${mirrors}, which mirrors channel ${leader.mirrors}`;
    }
  }
  return null;
}

/** The rules that span channels. */
export const JointsSchema = v.pipe(
  v.array(JointSchema),
  v.check(
    (setups) => findSetFault(setups) === null,
    ({ input }) => findSetFault(input) ?? '',
  ),
);
