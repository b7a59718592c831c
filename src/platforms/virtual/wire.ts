import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import type { LineSettings } from '../../ports/serial';

/** One direction of a serial cable. */
export interface Wire {
  /** The piece arrives whole, once its last bit has crossed, behind all that was sent before. */
  send(piece: Uint8Array, settings: LineSettings): void;
  /** Pulls the cable: the bytes that have crossed arrive, and the rest are lost. */
  cut(): void;
}

interface Piece {
  bytes: Uint8Array;
  startMs: number;
  endMs: number;
}

function byteTimeMs({ baud, dataBits, parity, stopBits }: LineSettings): number {
  const bits = 1 + dataBits + (parity === 'none' ? 0 : 1) + stopBits;
  return (bits * 1000) / baud;
}

export function createWire(clock: Clock, deliver: (bytes: Uint8Array) => void): Wire {
  const pieces: Piece[] = [];
  let cancelArrival: Cancel | null = null;

  function awaitFirst(): void {
    if (cancelArrival || !pieces[0]) return;
    cancelArrival = clock.at(pieces[0].endMs, () => {
      cancelArrival = null;
      while (pieces[0] && pieces[0].endMs <= clock.nowMs()) deliver(pieces.shift()!.bytes);
      awaitFirst();
    });
  }

  return {
    send(bytes, settings) {
      const startMs = Math.max(clock.nowMs(), pieces[pieces.length - 1]?.endMs ?? -Infinity);
      pieces.push({ bytes, startMs, endMs: startMs + bytes.length * byteTimeMs(settings) });
      awaitFirst();
    },
    cut() {
      cancelArrival?.();
      cancelArrival = null;
      for (const { bytes, startMs, endMs } of pieces.splice(0)) {
        const crossed = Math.floor((bytes.length * (clock.nowMs() - startMs)) / (endMs - startMs));
        if (crossed > 0) deliver(bytes.subarray(0, crossed));
      }
    },
  };
}
