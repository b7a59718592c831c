import { atom } from 'jotai/vanilla';
import type { Sequence } from '../../model/sequences/sequence';
import type { Sound } from '../../ports/sound';
import { attempt } from '../../support/result';
import type { Context } from '../context';
import type { Conductor } from '../player/curvePlayback';
import { createConductor } from './conductor';

export type Speaker = ReturnType<typeof createSpeaker>;

/** Plays the sounds of sequences, and says why one cannot be heard. */
export function createSpeaker({ clock, atoms, log, library }: Context, port: Sound) {
  const faultAtom = atom<string | null>(null);
  /** It is said once, and not again for each sequence of a show. */
  let speakerFault: string | null = null;

  function say(fault: string): void {
    if (fault !== atoms.get(faultAtom)) log.note('error', fault);
    atoms.set(faultAtom, fault);
  }

  async function checkSpeaker(): Promise<void> {
    const cause = await port.findSpeakerFault();
    const fault = cause && `The sound cannot be heard: ${cause}`;
    if (fault === speakerFault) return;
    if (fault) say(fault);
    else if (atoms.get(faultAtom) === speakerFault) atoms.set(faultAtom, null);
    speakerFault = fault;
  }

  function conductorOf({ id, sound }: Sequence): Conductor | null {
    if (!sound) return null;
    void attempt(checkSpeaker());
    return createConductor({
      clock,
      port,
      sound,
      offsetMs: () => library.sequences.find(id)?.sound?.offsetMs ?? 0,
      onFault: (cause) => say(`The sound "${sound.name}" cannot be played: ${cause}`),
    });
  }

  return {
    faultAtom,
    conductorOf,
    dismissFault: (): void => atoms.set(faultAtom, null),
    /** Decodes a sequence's sound ahead of its run, which is left to tell of any fault. */
    prepare(sequenceId: string): void {
      const sound = library.sequences.find(sequenceId)?.sound;
      if (sound) void attempt(port.load(sound));
    },
  };
}
