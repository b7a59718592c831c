import { encodeText } from '../../support/text';

const HEADER_BYTES = 44;

/** One channel, as a file. */
export function wavOf(samples: Int16Array, sampleRate: number): Uint8Array {
  const file = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const view = new DataView(file.buffer);
  file.set(encodeText('RIFF....WAVEfmt ....................data'));
  view.setUint32(4, file.length - 8, true);
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, 2 * sampleRate, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  view.setUint32(40, samples.byteLength, true);
  new Int16Array(file.buffer, HEADER_BYTES).set(samples);
  return file;
}
