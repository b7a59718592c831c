import { nearestStepUs } from '../../model/boards/board';
import { fromWireUs, toWireUs } from '../../model/joints/joint';
import type { Target } from '../../model/poses/pose';
import type { WiredJoint } from '../../model/joints/wiring';
import { clamp, toward } from '../../support/range';
import type { Context } from '../context';
import type { Input } from '../motion/inputs';
import { createBeat } from './beat';

/** How fast a joint is eased from where it was found to where its layers want it. */
const PICK_UP_US_PER_MS = 1;

/** One part of the live pose: a walk, a mix or a single joint. */
export interface Layer {
  jointIds: readonly number[];
  /** From each of those joints' homes. */
  offsetsUs: number[];
  /** The same at rest, which a walk already includes. Null for the walk itself. */
  restsUs: number[] | null;
  /** The same at a mix's origin, which the first layer on a joint already includes. */
  originsUs?: number[];
  /** Moves on by that long, and says whether that changed anything. */
  advance(elapsedMs: number): boolean;
  /** It is out of the pose, since one of its joints was taken or everything was stopped. */
  onLost(): void;
}

/** A joint that is being driven. Its positions are before trim and direction. */
interface Driven {
  wired: WiredJoint;
  base: Layer | undefined;
  sumUs: number;
  atUs: number;
  /** What is left of the way from where it was found. */
  gapUs: number;
  /** On the wire. */
  sentUs: number | null;
}

/** On a joint with that base. */
const addedUs = (layer: Layer, index: number, base = layer): number =>
  layer.offsetsUs[index]! -
  (layer === base ? 0 : ((base.restsUs ? layer.originsUs : layer.restsUs)?.[index] ?? 0));

/** Adds up the layers, and sends the sum as one input, so that all fingers share each line. */
export type Mixer = ReturnType<typeof createMixer>;

export function createMixer(context: Context) {
  const { clock, atoms, log, joints, motion } = context;
  const layers = new Set<Layer>();
  const driven = new Map<number, Driven>();
  /** Joints that a lost layer left where they were, until another layer of theirs moves. */
  const loose = new Set<number>();
  let wiring = joints.wiring();

  const input: Input = {
    stream: { isSteered: true },
    onTaken(channel) {
      const { id } = wiring.jointAt(channel);
      driven.delete(id);
      for (const layer of layers) if (layer.jointIds.includes(id)) drop(layer);
    },
  };
  const beat = createBeat(context, {
    input,
    advance,
    onRefused({ reason }) {
      log.note('error', `Driving ended: ${reason}`);
      abandon();
    },
  });

  /** One that was never driven is taken to be at home. */
  function whereIs({ joint, own }: WiredJoint): number {
    // A wheel's pulse is a speed, so what counts is the last that it was told.
    const found = motion.board.positions.at(
      joint.channel,
      joint.continuous ? Infinity : clock.nowMs(),
    );
    const foundUs = found ? fromWireUs(joint, found.pulseUs) : own.joint.homeUs;
    return driven.get(joint.id)?.atUs ?? clamp(foundUs, own.rangeUs);
  }

  /** The layer that the others on this joint are added to: the walk, or else the first. */
  function baseOf(id: number, without?: Layer): Layer | undefined {
    const holders = [...layers].filter((one) => one !== without && one.jointIds.includes(id));
    return holders.find(({ restsUs }) => !restsUs) ?? holders[0];
  }

  /** How far a joint is from where the layers, but for one, would put it. */
  function unexplainedUs(id: number, without?: Layer): number {
    const wired = wiring.joints.get(id)!;
    const base = baseOf(id, without);
    let wantedUs = wired.own.joint.homeUs;
    for (const layer of layers) {
      const index = layer === without ? -1 : layer.jointIds.indexOf(id);
      if (index >= 0) wantedUs += addedUs(layer, index, base);
    }
    return whereIs(wired) - clamp(wantedUs, wired.own.rangeUs);
  }

  function pickUp(id: number): void {
    const wired = wiring.joints.get(id)!;
    const gapUs = wired.isWheel ? 0 : unexplainedUs(id);
    loose.delete(id);
    driven.set(id, {
      wired,
      base: baseOf(id),
      sumUs: 0,
      atUs: whereIs(wired),
      gapUs,
      sentUs: null,
    });
  }

  /** Says whether it has further to go. */
  function moveOn(one: Driven, elapsedMs: number): boolean {
    const { joint, rangeUs } = one.wired.own;
    const wantedUs = clamp(joint.homeUs + one.sumUs, rangeUs);
    one.gapUs = toward(one.gapUs, 0, PICK_UP_US_PER_MS * elapsedMs);
    const easedUs = wantedUs + one.gapUs;
    // Left to the motion, one joint's cap would slow all that share its line.
    const capUsPerS = one.wired.isWheel && one.sumUs === 0 ? null : joint.speedCapUsPerS;
    one.atUs = capUsPerS ? toward(one.atUs, easedUs, (capUsPerS * elapsedMs) / 1000) : easedUs;
    return one.atUs !== wantedUs;
  }

  function advance(elapsedMs: number): Target[] | null {
    let isMoving = false;
    layers.forEach((layer) => {
      if (!layer.advance(elapsedMs)) return;
      isMoving = true;
      if (loose.size > 0) layer.jointIds.forEach((id) => loose.has(id) && pickUp(id));
    });
    layers.forEach((layer) => {
      const { jointIds } = layer;
      for (let index = 0; index < jointIds.length; index++) {
        const one = driven.get(jointIds[index]!);
        if (one) one.sumUs += addedUs(layer, index, one.base);
      }
    });
    const targets: Target[] = [];
    driven.forEach((one) => {
      if (moveOn(one, elapsedMs)) isMoving = true;
      const { joint, rangeUs } = one.wired;
      const onStepUs = nearestStepUs(toWireUs(joint, one.atUs), wiring.profile.unit.range);
      const pulseUs = clamp(onStepUs, rangeUs);
      if (pulseUs !== one.sentUs) targets.push({ channel: joint.channel, pulseUs });
      one.sentUs = pulseUs;
      one.sumUs = 0;
    });
    return isMoving || targets.length > 0 ? targets : null;
  }

  /** Its joints stay where they are, and its wheels lose its part of their speed. */
  function drop(layer: Layer): void {
    if (!layers.delete(layer)) return;
    for (const id of layer.jointIds) {
      if (driven.get(id)?.wired.isWheel) beat.hurry();
      else {
        driven.delete(id);
        loose.add(id);
      }
    }
    layer.onLost();
  }

  function dropAll(): void {
    driven.clear();
    layers.forEach(drop);
    loose.clear();
  }

  function abandon(): void {
    const wasDriving = driven.size > 0;
    dropAll();
    if (wasDriving) motion.releaseWheels(input);
  }

  // It owns a joint only from its first tick, but a command that comes before that is still the newer.
  // A run's next frame is not, and that tick ends the run.
  motion.events.on('accepted', ({ input: other, targets }) => {
    if (driven.size === 0 || other.onTaken) return;
    for (const { channel } of targets) {
      if (driven.get(wiring.jointAt(channel).id)?.sentUs === null) input.onTaken!(channel);
    }
  });
  motion.events.on('halted', dropAll);
  motion.events.on('released', (isGone) => isGone(input) && dropAll());
  atoms.sub(joints.wiringAtom, () => {
    wiring = joints.wiring();
    abandon();
  });

  return {
    ...beat,
    input,
    drop,
    /** Its joints are eased from where they are, whatever it wants of them. */
    add(layer: Layer): void {
      layers.add(layer);
      layer.jointIds.forEach(pickUp);
      beat.wake();
    },
    baseOf,
    unexplainedUs,
  };
}
