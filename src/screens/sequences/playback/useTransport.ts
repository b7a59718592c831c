import { atom, useAtom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { PlaybackOptions, PlaybackState } from '../../../engine/player/playback';
import { report } from '../../../ui';
import { useEngine } from '../../useEngine';

const ONCE: PlaybackOptions = { passes: 1, speed: 1 };

/** Loop and speed as last chosen, by sequence id, so that the list and the editor agree. */
const chosenAtom = atom<Record<string, PlaybackOptions | undefined>>({});

/** One field of a run, so that a new step renders only what shows the step. */
export function usePlayback<Field extends keyof PlaybackState>(
  id: string,
  field: Field,
): PlaybackState[Field] | undefined {
  const { statesAtom } = useEngine().player;
  return useAtomValue(
    useMemo(() => atom((get) => get(statesAtom)[id]?.[field]), [statesAtom, id, field]),
  );
}

export interface Transport extends PlaybackOptions {
  status: PlaybackState['status'] | undefined;
  playOrPause(): void;
  playFrom(stepIndex: number): void;
  step(): void;
  end(): void;
  choose(options: Partial<PlaybackOptions>): void;
}

export function useTransport(id: string): Transport {
  const { player } = useEngine();
  const [chosen, setChosen] = useAtom(chosenAtom);
  const options = chosen[id] ?? ONCE;
  const status = usePlayback(id, 'status');
  return {
    status,
    // A run that UDP started has options of its own.
    passes: usePlayback(id, 'passes') ?? options.passes,
    speed: usePlayback(id, 'speed') ?? options.speed,
    playOrPause() {
      if (status === 'playing') player.pause(id);
      else report(status === 'paused' ? player.resume(id) : player.play(id, options));
    },
    playFrom: (fromStep) => report(player.play(id, { ...options, fromStep })),
    step: () => report(player.step(id, options)),
    end: () => player.end(id),
    choose(patch) {
      setChosen({ ...chosen, [id]: { ...options, ...patch } });
      player.setOptions(id, patch);
    },
  };
}
