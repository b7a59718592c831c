import { FeetechServo } from 'feetech-servo-ts';
import bindFirmata from 'firmata-io';
import { EventEmitter } from 'node:events';
import type { Serial } from '../../../src/ports/serial';

/** The first device of a serial port, for a client that is not ours. */
async function openFor(serial: Serial, baud: number, onData: (bytes: Uint8Array) => void) {
  const [{ id }] = await serial.list();
  const link = await serial.open(
    id,
    { baud, dataBits: 8, parity: 'none', stopBits: 1 },
    { onData, onLost() {} },
  );
  const writes: Buffer[] = [];
  let written = Promise.resolve();
  function write(bytes: Uint8Array) {
    writes.push(Buffer.from(bytes));
    return (written = written.then(() => link.write(bytes)));
  }
  return { write, writes };
}

/** npm's firmata-io, which Johnny-Five is built on. It emits `ready` once time has passed. */
export async function openFirmataIo(serial: Serial) {
  const transport = new EventEmitter();
  const { write, writes } = await openFor(serial, 57600, (bytes) =>
    transport.emit('data', Buffer.from(bytes)),
  );
  Object.assign(transport, { write: (bytes: Buffer, done: () => void) => write(bytes).then(done) });
  const io = new (bindFirmata(EventEmitter))(transport);
  // It would ask for the version only after five real seconds.
  clearTimeout(io.reportVersionTimeoutId);
  return { io, writes };
}

/** npm's feetech-servo-ts, which wants a browser's Web Serial. */
export async function openFeetechServoTs(serial: Serial) {
  let incoming: ReadableStreamDefaultController<Uint8Array>;
  const readable = new ReadableStream<Uint8Array>({
    start: (controller) => void (incoming = controller),
  });
  const { write, writes } = await openFor(serial, 1_000_000, (bytes) => incoming.enqueue(bytes));
  const port = { readable, writable: new WritableStream({ write }), open: async () => {} };
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { serial: { requestPort: async () => port } },
  });
  const client = new FeetechServo();
  await client.connect();
  return { client, writes };
}
