import { leastGlideMs } from '../../model/boards/board';
import type { Target } from '../../model/poses/pose';
import { AS_SHOWN, resolveTargets } from '../../model/joints/wiring';
import { DONE, ok, refuse, type Refusal, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';
import type { Input } from '../motion/inputs';
import { UNHURRIED_MS } from '../player/goToPose';

/** Blender's way to the robot: the engine itself, or an api client. */
export interface BlenderLink {
  /**
   * Takes the wire's microseconds by servo ID, as an imported animation does, and gives why any of
   * them was left out. A refusal means that live mode is over, and holds until `end`.
   */
  move(positions: Record<string, number>): Result<string[]> | Promise<Result<string[]>>;
  /** Blender has gone. The next move starts afresh. */
  end(): unknown;
}

export function createBlenderLink({ clock, joints, connection, motion }: Context, parent?: Input) {
  const stream = { isSteered: true };
  /** By channel: when it will have caught up with Blender. */
  const arrivalsMs = new Map<number, number>();
  let input: Input | null = null;
  let over: Refusal | null = null;

  function onHalted(): void {
    over = connection.isConnected() ? refuse('the robot was stopped') : NO_DEVICE;
  }

  function onReleased(isGone: (input: Input) => boolean): void {
    if (isGone(input!)) over = refuse('the link fell silent, or another robot was opened');
  }

  function open(): Input {
    motion.events.on('halted', onHalted);
    motion.events.on('released', onReleased);
    return { parent, stream };
  }

  /** A joint that Blender has just taken may be anywhere, so it is led in. */
  function send(targets: readonly Target[], input: Input): Result {
    const { profile, channels } = joints.wiring();
    const nowMs = clock.nowMs();
    const byTime = new Map<number, Target[]>();
    for (const target of targets) {
      const { channel } = target;
      if (motion.owners.of(channel) !== input && !channels.get(channel)!.isWheel)
        arrivalsMs.set(channel, nowMs + UNHURRIED_MS);
      const leftMs = Math.round((arrivalsMs.get(channel) ?? nowMs) - nowMs);
      const timeMs = Math.max(leastGlideMs(profile), leftMs);
      byTime.set(timeMs, [...(byTime.get(timeMs) ?? []), target]);
    }
    const sent = [...byTime].map(([timeMs, targets]) =>
      motion.move({ targets, timeMs }, { input }),
    );
    return sent.find(({ ok }) => !ok) ?? DONE;
  }

  return {
    move(positions: Record<string, number>): Result<string[]> {
      if (over) return over;
      const wiring = joints.wiring();
      const resolved = Object.entries(positions).map(([id, pulseUs]) =>
        resolveTargets(
          wiring,
          [{ channel: Number(id) + wiring.profile.channels.min, pulseUs }],
          AS_SHOWN,
        ),
      );
      const targets = resolved.flatMap((one) => (one.ok ? one.value.slice(0, 1) : []));
      const sent = send(targets, (input ??= open()));
      return sent.ok ? ok(resolved.flatMap((one) => (one.ok ? [] : one.reason))) : (over = sent);
    },

    end(): void {
      motion.events.off('halted', onHalted);
      motion.events.off('released', onReleased);
      if (input) motion.releaseWheels(input);
      input = over = null;
    },
  } satisfies BlenderLink;
}
