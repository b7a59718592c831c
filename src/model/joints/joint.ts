import * as v from 'valibot';
import { numberWithin, shortText } from '../../support/check';
import { AngleScaleSchema } from './angle';
import {
  CENTRE_US,
  ChannelSchema,
  findRepeatedChannel,
  JointIdSchema,
  PULSE_RANGE_US,
} from '../poses/pose';

export const JOINT_NAME_LENGTH = 32;
/** The largest step of a calibration. */
export const MAX_CREEP_US = 25;
export const SPEED_CAP_RANGE_US_PER_S = { min: 10, max: 100_000 };
export const TRIM_RANGE_US = { min: -1000, max: 1000 };

/** Its limits and home, like all stored motion, are in microseconds before trim and direction. */
export const JointSchema = v.pipe(
  v.object({
    id: v.optional(JointIdSchema),
    channel: ChannelSchema,
    name: shortText('name', JOINT_NAME_LENGTH),
    /** Added on the wire. */
    trimUs: v.optional(numberWithin('trim', TRIM_RANGE_US), 0),
    /** About the centre. */
    reversed: v.optional(v.boolean(), false),
    minUs: numberWithin('minimum', PULSE_RANGE_US),
    maxUs: numberWithin('maximum', PULSE_RANGE_US),
    /** On a continuous-rotation channel, the neutral pulse. */
    homeUs: numberWithin('home', PULSE_RANGE_US),
    speedCapUsPerS: v.nullable(numberWithin('speed cap', SPEED_CAP_RANGE_US_PER_S)),
    /** Null takes the board's usual servo. */
    angleScale: v.nullable(AngleScaleSchema),
    continuous: v.boolean(),
    hidden: v.boolean(),
    /** A joint's id. The two turn opposite ways on the wire, about their homes. */
    mirrors: v.nullable(JointIdSchema),
  }),
  v.transform(({ id, ...joint }) => ({ id: id ?? joint.channel, ...joint })),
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
  id: channel,
  channel,
  name: '',
  trimUs: 0,
  reversed: false,
  minUs: PULSE_RANGE_US.min,
  maxUs: PULSE_RANGE_US.max,
  homeUs: CENTRE_US,
  speedCapUsPerS: null,
  angleScale: null,
  continuous: false,
  hidden: false,
  mirrors: null,
});

export const nameOfJoint = ({ name, channel }: Pick<Joint, 'name' | 'channel'>): string =>
  name || `Channel ${channel}`;

/** How the servo sits in its joint. */
type Seating = Pick<Joint, 'trimUs' | 'reversed'>;

export const toWireUs = ({ trimUs, reversed }: Seating, ownUs: number): number =>
  trimUs + (reversed ? 2 * CENTRE_US - ownUs : ownUs);

export const fromWireUs = ({ trimUs, reversed }: Seating, wireUs: number): number =>
  reversed ? 2 * CENTRE_US - (wireUs - trimUs) : wireUs - trimUs;

/** Every channel has one joint and every joint one channel, whether it was ever set up or not. */
export interface Placing {
  jointAt(channel: number): Joint;
  jointOf(id: number): Joint;
}

/** A joint that was never set up, and whose channel another has taken, gets the one left free. */
export function placingOf(stored: readonly Joint[]): Placing {
  const byId = new Map(stored.map((joint) => [joint.id, joint]));
  const byChannel = new Map(stored.map((joint) => [joint.channel, joint]));
  const freeId = (id: number): number => (byId.has(id) ? freeId(byId.get(id)!.channel) : id);
  const freeChannel = (channel: number): number =>
    byChannel.has(channel) ? freeChannel(byChannel.get(channel)!.id) : channel;
  return {
    jointAt: (channel) =>
      byChannel.get(channel) ?? { ...defaultJoint(channel), id: freeId(channel) },
    jointOf: (id) => byId.get(id) ?? { ...defaultJoint(id), channel: freeChannel(id) },
  };
}

function findSetFault(setups: readonly Joint[]): string | null {
  const repeated = findRepeatedChannel(setups);
  if (repeated !== undefined) return `channel ${repeated} is set up twice`;
  if (new Set(setups.map(({ id }) => id)).size < setups.length) return 'two joints share an id';
  for (const { id, channel, mirrors } of setups) {
    if (mirrors === id) return `channel ${channel} cannot mirror itself`;
    const leader = setups.find((other) => other.id === mirrors);
    if (leader && leader.mirrors !== null) {
      const further = placingOf(setups).jointOf(leader.mirrors);
      return `channel ${channel} cannot mirror channel ${leader.channel}, which mirrors channel ${further.channel}`;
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
