import { toBase64 } from '@exodus/bytes/base64.js';
import { v4 as uuid } from 'uuid';
import { createLevelMeter } from '../../support/levels';
import { PieceList } from './pieceList';
import { soundtrackOf, type Soundtrack } from './soundtrack';
import { wavOf } from './wav';

const SAMPLE_RATE = 8000;
const BLOCK_MS = 5;
const BLOCK_LENGTH = (SAMPLE_RATE * BLOCK_MS) / 1000;
/** How much of the way to the next phone the mouth goes in one block. */
const GLIDE = 0.16;
const RINGING = Math.exp((-Math.PI * 100) / SAMPLE_RATE);
const PEAK = 24_000;

/** Three resonances in hertz, then how loud the voice and the breath are. */
const PHONES = {
  h: [560, 1500, 2500, 0, 0.03],
  e: [540, 1800, 2500, 0.9, 0],
  a: [720, 1150, 2450, 0.8, 0],
  o: [520, 900, 2400, 1, 0],
  u: [330, 880, 2250, 1, 0],
  l: [340, 1100, 2700, 0.3, 0],
  r: [380, 1100, 1500, 0.3, 0],
  w: [320, 700, 2250, 0.3, 0],
  y: [270, 2200, 2950, 0.3, 0],
} as const;

/** Null is a pause. */
export type Speech = readonly (readonly [
  phone: keyof typeof PHONES | null,
  lastsMs: number,
  pitchHz: number,
])[];

function resonate(block: Float32Array, frequencyHz: number, past: number[]): void {
  const ofLast = 2 * RINGING * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  const ofEarlier = -RINGING * RINGING;
  let [last = 0, earlier = 0] = past;
  for (let index = 0; index < BLOCK_LENGTH; index++) {
    const sample = (1 - ofLast - ofEarlier) * block[index]! + ofLast * last + ofEarlier * earlier;
    earlier = last;
    block[index] = last = sample;
  }
  past.splice(0, 2, last, earlier);
}

/** A buzz through three resonances, which is enough for vowels and the sounds that are like them. */
function synthesise(speech: Speech): Float32Array {
  const totalMs = speech.reduce((sumMs, [, lastsMs]) => sumMs + lastsMs, 0);
  const samples = new Float32Array((totalMs / BLOCK_MS) * BLOCK_LENGTH);
  const pasts: number[][] = [[], [], []];
  let mouth = [...PHONES.h.slice(0, 3), 0, 0, speech[0]![2]];
  let [offset, phase, noise] = [0, 0, 1];
  for (const [phone, lastsMs, pitchHz] of speech) {
    const aim = [...(phone ? PHONES[phone] : [...mouth.slice(0, 3), 0, 0]), pitchHz];
    for (let ms = 0; ms < lastsMs; ms += BLOCK_MS) {
      mouth = mouth.map((now, index) => now + GLIDE * (aim[index]! - now));
      const [voice = 0, breath = 0, nowHz = 0] = mouth.slice(3);
      const block = samples.subarray(offset, (offset += BLOCK_LENGTH));
      for (let index = 0; index < BLOCK_LENGTH; index++) {
        phase = (phase + nowHz / SAMPLE_RATE) % 1;
        noise = (75 * noise) % 65_537;
        block[index] = voice * (phase - 0.5) + breath * (noise / 32_768 - 1);
      }
      pasts.forEach((past, index) => resonate(block, mouth[index]!, past));
    }
  }
  return samples;
}

/** A robot's voice, made on the spot, so that a template carries no recording. */
export function voiceOf(name: string, speech: Speech): Soundtrack {
  const raw = synthesise(speech);
  const gain = PEAK / raw.reduce((most, sample) => Math.max(most, Math.abs(sample)));
  const samples = new Int16Array(raw.length);
  const meter = createLevelMeter(SAMPLE_RATE, 1);
  raw.forEach((sample, index) => meter.add((samples[index] = gain * sample) / 0x8000));
  const pieces = PieceList.of([toBase64(wavOf(samples, SAMPLE_RATE))]);
  return soundtrackOf(
    `${name}.wav`,
    { id: uuid(), format: 'wav', pieces },
    toBase64(meter.finish()),
  );
}
