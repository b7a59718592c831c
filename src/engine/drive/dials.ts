import type { Job } from '../../model/drive/controls';
import { nearestValue, offsetUs, sharesOf, type Extremes, type Share } from '../../model/drive/mix';
import { refuseLocked } from '../../model/joints/wiring';
import type { Cancel } from '../../support/cancel';
import { ok, refuse, type Result } from '../../support/result';
import type { Context } from '../context';
import type { Input } from '../motion/inputs';
import type { Controls } from './controls';
import type { Layer, Mixer } from './mixer';

export type DialJob = Extract<Job, { kind: 'joint' | 'mix' }>;

/** Whoever turned a dial last. */
export interface Hand {
  /** The dial's wheels turn only while this is there. */
  input: Input;
  /** The dial's value after that much more time. Null while the hand is at rest. */
  turn(value: number, elapsedMs: number): number | null;
  onLost?(): void;
  /** Its input has gone. */
  onReleased?(): void;
}

/** A mix with its value. A single joint is a mix of one, between its limits. */
export type Dial = ReturnType<typeof createDial>;

function createDial(
  mixer: Mixer,
  shares: Share[],
  restValue: () => number,
  diversion?: (value: number) => void,
) {
  const wheels = shares.filter(({ isWheel }) => isWheel);
  const hasWheels = wheels.length > 0;
  let hand: Hand | null = null;
  let value = 0;
  let rest = restValue();
  let areWheelsStill = false;

  const restUs = (share: Share): number => (share.isWheel ? 0 : offsetUs(share, rest));

  function setOffsets(): void {
    const { offsetsUs } = layer;
    for (let index = 0; index < shares.length; index++) {
      const share = shares[index]!;
      offsetsUs[index] = share.isWheel && areWheelsStill ? 0 : offsetUs(share, value);
    }
  }

  function passTo(next: Hand | null): void {
    const last = hand;
    hand = next;
    if (last !== next) last?.onLost?.();
  }

  const layer: Layer = {
    jointIds: diversion ? [] : shares.map(({ jointId }) => jointId),
    offsetsUs: [],
    restsUs: [],
    originsUs: shares.map(({ originUs }) => originUs),
    advance(elapsedMs) {
      const turned = hand!.turn(value, elapsedMs);
      if (turned === null) return false;
      value = turned;
      setOffsets();
      diversion?.(areWheelsStill ? nearestValue(wheels) : value);
      return true;
    },
    onLost: () => passTo(null),
  };

  function presentUs(share: Share): number {
    const base = mixer.baseOf(share.jointId, layer);
    const includedUs = base && (base.restsUs ? share.originUs : restUs(share));
    return mixer.unexplainedUs(share.jointId, layer) + (includedUs ?? 0);
  }
  /** With no hand on it, the value that best fits where its joints are. */
  const read = (): number => (hand && !areWheelsStill ? value : nearestValue(shares, presentUs));

  return {
    rest: (): number => rest,
    hasWheels,
    read,
    hand: (): Hand | null => hand,
    drop: (): void => mixer.drop(layer),
    take(next: Hand): void {
      value = read();
      areWheelsStill = false;
      setOffsets();
      if (!hand) {
        rest = restValue();
        layer.restsUs = shares.map(restUs);
        mixer.add(layer);
      }
      passTo(next);
      mixer.wake();
    },
    /** At once, while its other joints go on as the hand says. */
    stillWheels(): void {
      if (!hasWheels) return;
      areWheelsStill = true;
      setOffsets();
      diversion?.(nearestValue(wheels));
      mixer.hurry();
    },
  };
}

export type Dials = ReturnType<typeof createDials>;

export function createDials(
  { atoms, library, joints, motion }: Context,
  mixer: Mixer,
  controls: Controls,
) {
  /** By the id of a mix or a joint. */
  const dials = new Map<string | number, { dial: Dial; extremes: Extremes }>();
  const diversions = new Map<string | number, (value: number) => void>();

  function forget(id: string | number): void {
    dials.get(id)?.dial.drop();
    dials.delete(id);
  }

  function extremesOf(id: string | number): Extremes | undefined {
    if (typeof id === 'string') return library.mixes.find(id);
    const rangeUs = joints.wiring().joints.get(id)?.own.rangeUs;
    const origin = controls.standPose();
    return rangeUs && { low: { [id]: rangeUs.min }, high: { [id]: rangeUs.max }, origin };
  }

  /** Where its joints are nearest to home or, on a robot that walks, to Stand. */
  function restOf(shares: Share[]): number {
    const stand = controls.standPose();
    return nearestValue(shares, ({ jointId, isWheel }) => {
      const { homeUs } = joints.wiring().jointOf(jointId);
      return isWheel ? 0 : (stand[jointId] ?? homeUs) - homeUs;
    });
  }

  atoms.sub(joints.wiringAtom, () => dials.clear());
  atoms.sub(library.mixes.atom, () => {
    for (const [id, { extremes }] of dials) {
      if (typeof id === 'string' && extremesOf(id) !== extremes) forget(id);
    }
  });
  motion.events.on('released', (isGone) =>
    dials.forEach(({ dial }) => {
      const hand = dial.hand();
      if (!hand || !isGone(hand.input)) return;
      dial.stillWheels();
      hand.onReleased?.();
    }),
  );

  return {
    /** Until it is cancelled, turning the mix moves nothing and only gives `onValue` its values. */
    divert(mixId: string, onValue: (value: number) => void): Cancel {
      diversions.set(mixId, onValue);
      forget(mixId);
      return () => void (diversions.delete(mixId) && forget(mixId));
    },

    find(job: DialJob): Result<Dial> {
      const id = job.kind === 'mix' ? job.id : job.jointId;
      const known = dials.get(id);
      if (known) return ok(known.dial);
      const wiring = joints.wiring();
      const extremes = extremesOf(id);
      if (!extremes) return refuse(`this robot has no such ${job.kind}`);
      const shares = sharesOf(extremes, wiring);
      if (shares.length === 0) return refuse('its joints are mirrors, or are not on this board');
      const locked = wiring.locked.find((channel) =>
        shares.some(({ jointId }) => wiring.jointOf(jointId).channel === channel),
      );
      if (locked !== undefined) return refuseLocked(locked);
      const dial = createDial(mixer, shares, () => restOf(shares), diversions.get(id));
      dials.set(id, { dial, extremes });
      return ok(dial);
    },
  };
}
