import { shuffle } from 'es-toolkit/array';
import { comesToRest, type Idle, type Show } from '../../model/sequences/show';

/** One thing that a show does. Each begins when the one before is due to end. */
export type Cue =
  | { kind: 'play'; sequenceId: string; number: number; count: number }
  | { kind: 'pause' | 'interval'; untilMs: number; idles: Idle[] }
  | { kind: 'park'; poseId: string }
  | { kind: 'relax' };

/** It is told when each cue was due to end. */
export type Cues = Generator<Cue, void, number>;

/** Shuffled, it does not begin with the sequence that has just played. */
function orderOf({ acts, shuffled }: Show, lastId?: string): Show['acts'] {
  if (!shuffled) return acts;
  const order = shuffle(acts);
  const first = order.findIndex(({ sequenceId }) => sequenceId !== lastId);
  return [...order.slice(first), ...order.slice(0, first)];
}

export function* closingCuesOf({ parkPoseId, relaxes }: Show): Generator<Cue, void> {
  if (parkPoseId !== null) yield { kind: 'park', poseId: parkPoseId };
  if (relaxes) yield { kind: 'relax' };
}

/** An edit to the list is taken up by the next pass, and any other as soon as it matters. */
export function* cuesOf(show: () => Show, startMs: number): Cues {
  let atMs = startMs;
  let lastId: string | undefined;
  while (show().acts.length > 0) {
    const passMs = atMs;
    const acts = orderOf(show(), lastId);
    for (const [index, { sequenceId, pauseMs }] of acts.entries()) {
      atMs = yield { kind: 'play', sequenceId, number: index + 1, count: acts.length };
      lastId = sequenceId;
      if (pauseMs > 0 && (index < acts.length - 1 || show().repeat === 'loop'))
        atMs = yield { kind: 'pause', untilMs: atMs + pauseMs, idles: show().idles };
    }
    if (show().repeat === 'once') break;
    if (show().repeat === 'loop') continue;

    for (const cue of closingCuesOf(show())) atMs = yield cue;
    const { intervalMs, idles } = show();
    const untilMs = passMs + Math.ceil((atMs - passMs) / intervalMs) * intervalMs;
    atMs = yield { kind: 'interval', untilMs, idles: comesToRest(show()) ? [] : idles };
    if (show().repeat === 'once') return;
  }
  yield* closingCuesOf(show());
}
