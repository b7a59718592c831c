const BITS_PER_BYTE = 10;

/** What a UART at `heardBaud` makes of bytes that were sent at `sentBaud`. */
export function mishear(bytes: Uint8Array, sentBaud: number, heardBaud: number): Uint8Array {
  if (sentBaud === heardBaud) return bytes;
  /** Time is counted in the sender's bits. The line rests high. */
  function levelAt(time: number): number {
    const byte = bytes[Math.floor(time / BITS_PER_BYTE)];
    if (byte === undefined) return 1;
    const withStartAndStop = (byte << 1) | 0x200;
    return (withStartAndStop >> Math.floor(time % BITS_PER_BYTE)) & 1;
  }

  const bitTime = sentBaud / heardBaud;
  const heard: number[] = [];
  for (let time = 0; time < bytes.length * BITS_PER_BYTE; time++) {
    const sample = (bit: number): number => levelAt(time + (bit + 0.5) * bitTime);
    const startsByte = levelAt(time - 1) === 1 && levelAt(time) === 0 && sample(0) === 0;
    if (!startsByte) continue;
    let byte = 0;
    for (let bit = 0; bit < 8; bit++) byte |= sample(bit + 1) << bit;
    heard.push(byte);
    time += Math.floor((BITS_PER_BYTE - 0.5) * bitTime);
  }
  return new Uint8Array(heard);
}
