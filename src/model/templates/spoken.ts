import { runAtOnce } from '../../support/work';
import type { Sequence } from '../sequences/sequence';
import { jawSamples, jawToleranceOf, usualEndsOf } from '../sound/jaw';
import { voiceOf, type Speech } from '../sound/voice';
import { levelsOf } from '../sound/waveform';
import { traitsOf } from '../timeline/lanes';
import { createThinner } from '../timeline/thinning';
import type { Wiring } from '../joints/wiring';

/** What a template's sequence says, and the joint that says it. */
export interface Line {
  speech: Speech;
  jawId: number;
}

/** The sound, and the lane that "Jaw from sound" would write for it. */
export function spokenPartsOf(
  name: string,
  { speech, jawId }: Line,
  wiring: Wiring,
): Pick<Sequence, 'sound' | 'tracks'> {
  const sound = voiceOf(name, speech);
  const traits = traitsOf(jawId, { wiring });
  const jaw = { ...traits, ...usualEndsOf(traits) };
  const thinner = createThinner(jawToleranceOf(jaw));
  for (const { atMs, value } of jawSamples(runAtOnce(levelsOf(sound)), jaw))
    thinner.add(atMs, value);
  return { sound, tracks: [{ lane: jawId, keys: thinner.soFar() }] };
}
