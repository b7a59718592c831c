import openSpeaker from '@audio/speaker';
import { readSync } from 'node:fs';
import { promisify } from 'node:util';
import type { Clip } from './decodeClip';
import { machineMs } from './protocol';

const BITE_MS = 10;
const LEAST_BUFFER_MS = 300;
const BITES_A_REPORT = 4;
/** By then the device has filled its own buffer. */
const SETTLING_MS = 500;
/** Silence after the end, so that the device has played all of the sound when it is closed. */
const TAIL_MS = 100;

export interface Playing {
  fromMs: number;
  speed: number;
  isWanted(): boolean;
  onProgress(positionMs: number, atMachineMs: number): void;
}

/**
 * The device takes samples as fast as it plays them, so its taking is the sound's clock. How far that
 * runs ahead of what is heard differs between systems, and shows in how much it takes at the start.
 */
function followDevice({ fromMs, speed, onProgress }: Playing, leastAheadMs: number) {
  const startMs = machineMs();
  const originsMs: number[] = [];
  let aheadMs = leastAheadMs;

  return (takenMs: number): void => {
    const elapsedMs = machineMs() - startMs;
    if (elapsedMs < SETTLING_MS) aheadMs = Math.max(aheadMs, takenMs - elapsedMs);
    const playedMs = takenMs - aheadMs;
    // This process can only wake late, so the earliest of a few readings is the truest.
    if (playedMs > 0 && originsMs.push(startMs + elapsedMs - playedMs) === BITES_A_REPORT)
      onProgress(fromMs + playedMs * speed, Math.min(...originsMs.splice(0)) + playedMs);
  };
}

/** At another speed the samples are played at another rate, which changes the pitch. */
export async function playClip(clip: Clip, playing: Playing): Promise<void> {
  const sampleRate = Math.round(clip.sampleRate * playing.speed);
  const framesIn = (timeMs: number): number => Math.ceil((sampleRate * timeMs) / 1000);
  const msOf = (frames: number): number => (1000 * frames) / sampleRate;
  // The library rounds its buffer up to a power of two, and keeps it half full.
  const keptFrames = 2 ** Math.ceil(Math.log2(framesIn(LEAST_BUFFER_MS))) / 2;
  const speaker = openSpeaker({
    backend: 'miniaudio',
    sampleRate,
    channels: clip.channelCount,
    bufferSize: Math.floor(msOf(2 * keptFrames)),
  });
  const write = promisify(speaker);
  const frameBytes = 2 * clip.channelCount;
  const firstFrame = Math.round((playing.fromMs * clip.sampleRate) / 1000);
  const frameCount = clip.sizeBytes / frameBytes - firstFrame + 2 * keptFrames + framesIn(TAIL_MS);
  const noteTaken = followDevice(playing, msOf(keptFrames));

  try {
    for (let taken = 0; taken < frameCount && playing.isWanted(); noteTaken(msOf(taken))) {
      // The device starts with the first bite, and fills whatever that lacks with silence.
      const bite = Buffer.alloc((taken === 0 ? keptFrames : framesIn(BITE_MS)) * frameBytes);
      readSync(clip.samples.fd, bite, { position: (firstFrame + taken) * frameBytes });
      await write(bite);
      taken += bite.length / frameBytes;
    }
  } finally {
    speaker.close();
  }
}
