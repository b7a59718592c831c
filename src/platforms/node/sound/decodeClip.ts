import { decoder as createMp3Decoder } from '@audio/decode-mp3';
import { decoder as createWavDecoder } from '@audio/decode-wav';
import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_SOUND_MINUTES, type SoundFile } from '../../../ports/sound';
import { clamp, isWithin, outside } from '../../../support/range';
import { createLevelMeter, type LevelMeter } from '../../../support/levels';

/** Small enough that a sound which plays meanwhile never runs dry. */
const BITE_BYTES = { mp3: 4096, wav: 65_536 };
const RATE_RANGE = { min: 4000, max: 192_000 };
const CHANNEL_RANGE = { min: 1, max: 8 };
const FULL_SCALE = { min: -1, max: 1 };

/** A decoded sound. Its samples are 16-bit, and on disk, where a song's 40 MB burden nobody. */
export interface Clip {
  samples: FileHandle;
  sizeBytes: number;
  sampleRate: number;
  channelCount: number;
  levels: Uint8Array;
}

function interleave(channels: Float32Array[], meter: LevelMeter): Int16Array {
  const samples = new Int16Array(channels.length * channels[0]!.length);
  for (let index = 0, frame = 0; index < samples.length; frame++) {
    for (const channel of channels) {
      const sample = clamp(channel[frame] || 0, FULL_SCALE);
      meter.add(sample);
      samples[index++] = Math.round(sample * 0x7fff);
    }
  }
  return samples;
}

function begin(sampleRate: number, channelCount: number) {
  if (!isWithin(sampleRate, RATE_RANGE))
    throw new Error(outside('its sample rate', sampleRate, RATE_RANGE));
  if (!isWithin(channelCount, CHANNEL_RANGE))
    throw new Error(outside('its channel count', channelCount, CHANNEL_RANGE));
  return { sampleRate, channelCount, meter: createLevelMeter(sampleRate, channelCount) };
}

async function fill(
  samples: FileHandle,
  bytes: Buffer,
  format: SoundFile['format'],
): Promise<Clip> {
  const decoder = format === 'mp3' ? await createMp3Decoder() : createWavDecoder();
  let begun: ReturnType<typeof begin> | undefined;
  let sizeBytes = 0;
  try {
    for (let at = 0; at < bytes.length; at += BITE_BYTES[format]) {
      const { channelData, sampleRate } = decoder.decode(
        bytes.subarray(at, at + BITE_BYTES[format]),
      );
      if (!channelData[0]?.length) continue;
      begun ??= begin(sampleRate, channelData.length);
      if (sampleRate !== begun.sampleRate) throw new Error('its sample rate changes part-way');
      const decoded = interleave(channelData, begun.meter);
      if (begun.meter.measuredMs() > MAX_SOUND_MINUTES * 60_000)
        throw new Error(`it is longer than ${MAX_SOUND_MINUTES} minutes`);
      await samples.appendFile(new Uint8Array(decoded.buffer));
      sizeBytes += decoded.byteLength;
    }
  } finally {
    decoder.free();
  }
  if (!begun) throw new Error('it is damaged, or holds no sound');
  const { meter, ...layout } = begun;
  return { samples, sizeBytes, ...layout, levels: meter.finish() };
}

export async function decodeClip(bytes: Buffer, format: SoundFile['format']): Promise<Clip> {
  const path = join(tmpdir(), `servo-terminal-${randomUUID()}.pcm`);
  const samples = await open(path, 'wx+', 0o600);
  try {
    // With no name it goes when it is closed, even by a crash.
    await rm(path);
    return await fill(samples, bytes, format);
  } catch (error) {
    await samples.close();
    throw error;
  }
}
