import { createBirpc, type BirpcReturn } from 'birpc';
import { fork } from 'node:child_process';
import type { Clock } from '../../../ports/clock';
import type { Sound } from '../../../ports/sound';
import { createSoundElsewhere } from '../../shared/soundElsewhere';
import { machineMs, type SoundEvents, type SoundProcess } from './protocol';

const DIED = 'the program that plays sound has ended';

/**
 * The sound has a process of its own, started when it is first needed: an audio driver that hangs or
 * crashes must not take down the one that can stop the servos.
 */
export function createNodeSound(script: URL, clock: Clock): Sound {
  let running: BirpcReturn<SoundProcess, SoundEvents> | null = null;
  const { sound, onProgress, onEnded, endAll } = createSoundElsewhere({
    has: (id) => reach().has(id),
    append: (...piece) => reach().append(...piece),
    decode: (...file) => reach().decode(...file),
    readLevels: (id) => reach().readLevels(id),
    play: (...voice) => void reach().play.asEvent(...voice),
    stop: (voice) => void reach().stop.asEvent(voice),
  });

  function reach(): NonNullable<typeof running> {
    if (running) return running;
    const child = fork(script, {
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      execArgv: [],
      serialization: 'advanced',
    });
    const link = createBirpc<SoundProcess, SoundEvents>(
      {
        onProgress: (voice, positionMs, atMachineMs) =>
          onProgress(voice, positionMs, clock.nowMs() - (machineMs() - atMachineMs)),
        onEnded,
      },
      {
        post: (message) => child.send(message),
        on: (listener) => child.on('message', listener),
        timeout: -1,
      },
    );

    function onDeath(): void {
      if (running !== link) return;
      running = null;
      link.$close(new Error(DIED));
      endAll(DIED);
    }
    child.on('error', onDeath).on('exit', onDeath).unref();
    child.channel?.unref();
    return (running = link);
  }

  return { ...sound, findSpeakerFault: () => reach().findSpeakerFault() };
}
