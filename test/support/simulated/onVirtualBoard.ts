import type { BoardName } from '../../../src/model/boards/board';
import { startSimulatedApp } from './simulatedApp';

export const hexOf = (bytes: Uint8Array) =>
  Buffer.from(bytes)
    .toString('hex')
    .toUpperCase()
    .replace(/..(?=.)/g, '$& ');
export const bytesOf = (hex: string) => new Uint8Array(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

/** The whole engine, connected to the virtual board of that profile. */
export async function startOnVirtualBoard(
  board: BoardName,
  options: Parameters<typeof startSimulatedApp>[0] = {},
) {
  const app = await startSimulatedApp({ ...options, board, devices: [] });
  const { connection, joints, ports } = app.engine;
  const writes: { bytes: Uint8Array; atMs: number; landsAtMs: number }[] = [];
  const { write } = connection;
  connection.write = (bytes, onWritten) => {
    const atMs = app.clock.nowMs();
    const wireMs = (bytes.length * 10_000) / app.engine.library.settings.get().baud;
    writes.push({ bytes, atMs, landsAtMs: Math.max(atMs, writes.at(-1)?.landsAtMs ?? 0) + wireMs });
    write(bytes, onWritten);
  };
  ports.virtualBoard.setPluggedIn(true);
  await app.clock.advance(0);

  const pulseUs = (channel: number) =>
    ports.virtualBoard.horns().find((horn) => horn.channel === channel)?.pulseUs;
  return {
    ...app,
    writes,
    bench: ports.virtualBoard,
    pulseUs,
    /** In the board's own unit. Null while it is not driven. */
    value: (channel: number) => pulseUs(channel) && joints.wiring().scale.show(pulseUs(channel)!),
    /** Sends a datagram, and lets that long pass. */
    async send(text: string, thenMs = 0) {
      app.network.send(text);
      await app.clock.advance(thenMs);
    },
  };
}
