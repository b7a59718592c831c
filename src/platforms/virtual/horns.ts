import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import type { Horn } from '../../ports/virtualBoard';

/** Pulse in microseconds by channel. Null switches the pulse off. */
export type Pulses = ReadonlyMap<number, number | null>;

export interface Horns {
  read(): Horn[];
  pulseUs(channel: number): number | null;
  isMoving(): boolean;
  /** Starts from where each horn is now. Channels that the board lacks are passed over. */
  drive(pulses: Pulses, timeMs: number, stepMs?: number): void;
  freeze(channel?: number): void;
  release(): void;
  /** Where it stands, driven or not. */
  angleUs(channel: number): number;
  turnByHand(channel: number, toUs: number): void;
  renumber(from: number, to: number): void;
}

interface Travel {
  fromUs: number;
  toUs: number;
  startMs: number;
  endMs: number;
  stepMs: number;
}

function pulseAt({ fromUs, toUs, startMs, endMs, stepMs }: Travel, nowMs: number): number {
  if (nowMs >= endMs) return toUs;
  const elapsedMs = nowMs - startMs;
  const steppedMs = stepMs > 0 ? elapsedMs - (elapsedMs % stepMs) : elapsedMs;
  return Math.round(fromUs + ((toUs - fromUs) * steppedMs) / (endMs - startMs));
}

/** `onChange` fires when motion starts or ends, and when a horn jumps while all are at rest. */
export function createHorns(clock: Clock, channels: number[], onChange: () => void): Horns {
  const travels = new Map<number, Travel>();
  const limpAtUs = new Map<number, number>();
  let moving = false;
  let cancelRest: Cancel | undefined;

  function pulseUs(channel: number): number | null {
    const travel = travels.get(channel);
    return travel ? pulseAt(travel, clock.nowMs()) : null;
  }

  const angleUs = (channel: number): number => pulseUs(channel) ?? limpAtUs.get(channel) ?? 1500;

  function watchForRest(): void {
    cancelRest?.();
    const restMs = Math.max(...[...travels.values()].map(({ endMs }) => endMs));
    const wasMoving = moving;
    moving = restMs > clock.nowMs();
    if (moving) cancelRest = clock.at(restMs, watchForRest);
    if (!wasMoving || !moving) onChange();
  }

  function drive(pulses: Pulses, timeMs: number, stepMs = 0): void {
    const startMs = clock.nowMs();
    for (const [channel, toUs] of pulses) {
      if (!channels.includes(channel)) continue;
      if (toUs === null) {
        limpAtUs.set(channel, angleUs(channel));
        travels.delete(channel);
        continue;
      }
      // A board cannot read a servo, so the first pulse on a channel has nothing to ramp from.
      const fromUs = pulseUs(channel) ?? toUs;
      const endMs = fromUs === toUs ? startMs : startMs + timeMs;
      travels.set(channel, { fromUs, toUs, startMs, endMs, stepMs });
    }
    watchForRest();
  }

  return {
    read: () => channels.map((channel) => ({ channel, pulseUs: pulseUs(channel) })),
    pulseUs,
    angleUs,
    turnByHand: (channel, toUs) => void limpAtUs.set(channel, toUs),
    renumber(from, to) {
      drive(new Map([[from, null]]), 0);
      limpAtUs.set(to, angleUs(from));
      channels[channels.indexOf(from)] = to;
      onChange();
    },
    isMoving: () => moving,
    drive,
    freeze(channel) {
      const frozen = channel === undefined ? channels : [channel];
      drive(new Map(frozen.map((each) => [each, pulseUs(each)])), 0);
    },
    release: () => drive(new Map(channels.map((channel) => [channel, null])), 0),
  };
}
