import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { OffsetSchema } from '../model/sound/soundtrack';
import { LaneIdSchema } from '../model/timeline/track';

import type { Caller } from './caller';
import { command, Id, topic, topicFor } from './define';

/** A sound comes in as any file does, and `files.useAsSound` attaches it. */
export function soundsApi({ library, sounds, speaker }: Engine, caller: Caller) {
  return {
    /** Null for a sequence that has none. */
    of: topicFor(Id, (sequenceId) => ({
      read() {
        const sound = library.sequences.find(sequenceId)?.sound;
        if (!sound) return null;
        const { id, name, durationMs, offsetMs } = sound;
        return { id, name, durationMs, offsetMs };
      },
      on: [library.sequences.atom],
    })),
    fault: topic(speaker.faultAtom),

    dismissFault: command([], speaker.dismissFault),
    checkSize: command([Id, v.number()], sounds.checkSize),
    /** Whoever looks at a sound is about to play it. */
    waveform: command([Id], (id) => sounds.waveform(id).finally(() => speaker.prepare(id))),
    setOffset: command([Id, OffsetSchema], sounds.setOffset),
    remove: command([Id], (id) => caller.undoable(sounds.remove(id))),
    writeJaw: command(
      [Id, LaneIdSchema, v.object({ closed: v.number(), open: v.number() })],
      sounds.writeJaw,
    ),
  };
}
