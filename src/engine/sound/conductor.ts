import type { Soundtrack } from '../../model/sound/soundtrack';
import type { Clock } from '../../ports/clock';
import type { Sound } from '../../ports/sound';
import type { Cancel } from '../../support/cancel';
import { attempt } from '../../support/result';
import type { Conductor } from '../player/curvePlayback';

/** The motion runs this far past the last word from the sound, and then waits for it. */
const COAST_MS = 250;
/** Long enough for a wireless speaker to wake. */
const PATIENCE_MS = 2000;

interface Setup {
  clock: Clock;
  port: Sound;
  sound: Soundtrack;
  /** It can be tuned while the sound plays. */
  offsetMs(): number;
  /** The motion goes on without the sound, on the engine's clock. */
  onFault(fault: string): void;
}

/** Plays the sound of one run, and gives the run its time. */
export function createConductor({ clock, port, sound, offsetMs, onFault }: Setup): Conductor {
  let status: 'loading' | 'loaded' | 'unplayable' = 'loading';
  let cancel: Cancel | undefined;
  /** `atMs` is null until the sound is under way. */
  let heard: { positionMs: number; atMs: number | null; speed: number } | null = null;
  let waitedMs = 0;
  let askedAtMs = 0;

  void attempt(port.load(sound)).then((loaded) => {
    status = loaded.ok ? 'loaded' : 'unplayable';
    if (!loaded.ok) onFault(loaded.reason);
  });

  function stop(): void {
    cancel?.();
    heard = null;
  }

  function play(fromMs: number, speed: number): void {
    function onProgress(positionMs: number, atMs: number | null): void {
      heard = { positionMs, atMs, speed };
      [waitedMs, askedAtMs] = [0, clock.nowMs()];
    }
    function onEnded(fault: string | null): void {
      heard = null;
      if (fault) onFault(fault);
    }
    onProgress(fromMs, null);
    cancel = port.play(sound.id, { fromMs, speed }, { onProgress, onEnded });
  }

  return {
    isReady: () => status !== 'loading',
    stop,
    start(motionMs, speed) {
      stop();
      const fromMs = motionMs + Math.min(0, offsetMs()) * speed;
      if (status !== 'loaded' || fromMs >= sound.durationMs) return;
      if (fromMs >= 0) play(fromMs, speed);
      else cancel = clock.at(clock.nowMs() - fromMs / speed, () => play(0, speed));
    },
    positionMs() {
      if (!heard) return null;
      const nowMs = clock.nowMs();
      // A stall of the engine's own must not be blamed on the speaker.
      waitedMs += Math.min(nowMs - askedAtMs, COAST_MS);
      askedAtMs = nowMs;
      if (waitedMs > PATIENCE_MS) {
        stop();
        onFault('the speaker does not answer');
        return null;
      }
      const sinceMs = Math.min(nowMs - (heard.atMs ?? nowMs), COAST_MS);
      return heard.positionMs + (sinceMs - offsetMs()) * heard.speed;
    },
  };
}
