import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import type { BlenderLink } from '../engine/inputs/blender';
import { toPulseUs, type PositionUnit } from '../formats/read/positionUnits';
import { readBlenderPosition } from '../formats/read/blenderPosition';
import { isOwnRequest } from '../host/isOwnRequest';
import { watchBacklog } from '../platforms/node/watchBacklog';
import type { Cancel } from '../support/cancel';
import { messageOf } from '../support/result';
import type { RunOptions } from './runOptions';

/** Blender sends a frame as one message for each servo, with nothing to mark its end. */
const GATHER_MS = 2;
const FAULT_EVERY_MS = 2000;

/**
 * The add-on gives this listener itself as its Origin, as would a page that some other program once
 * served from this port. Only a browser adds a User-Agent.
 */
const isFromAddOn = (request: IncomingMessage): boolean =>
  isOwnRequest(request) && request.headers['user-agent'] === undefined;

function follow(socket: WebSocket, unit: PositionUnit, link: BlenderLink): Cancel {
  const backlog = watchBacklog();
  let waiting: Record<string, number> | null = null;
  let isSending = false;
  let isOver = false;
  let toldAtMs = -Infinity;

  function end(reason?: string): void {
    if (isOver) return;
    isOver = true;
    socket.terminate();
    backlog.end();
    link.end();
    console.error(
      reason ? `Blender's live mode ended: ${reason}. Connect again there.` : 'Blender has left',
    );
  }

  /** One call at a time, so that a slow link gets the newest positions and no backlog. */
  async function sendAll(): Promise<void> {
    isSending = true;
    await sleep(GATHER_MS);
    while (waiting && !isOver) {
      const positions = waiting;
      waiting = null;
      const moved = await link.move(positions);
      if (!moved.ok) return end(moved.reason);
      if (moved.value.length === 0 || performance.now() - toldAtMs < FAULT_EVERY_MS) continue;
      toldAtMs = performance.now();
      console.error(`Left out of Blender's move: ${moved.value[0]}`);
    }
    isSending = false;
  }

  console.error('Blender is connected');
  socket.on('message', (bytes: Buffer) => {
    const read = readBlenderPosition(bytes);
    if (!read) return end('it sent something that is not a servo position');
    if (backlog.isStale()) return end('this program was suspended');
    (waiting ??= {})[read.id] = toPulseUs(read.position, unit);
    if (!isSending) void sendAll();
  });
  socket.on('error', (error) => end(error.message));
  // The last positions may still be gathering.
  socket.on('close', () => void sleep(2 * GATHER_MS).then(() => end()));
  return () => end();
}

/** Takes the Servo Animation add-on's live mode, if `--blender` asks for it. */
export async function listenForBlender(
  { blender: unit, blenderPort }: Pick<RunOptions, 'blender' | 'blenderPort'>,
  link: BlenderLink,
): Promise<Cancel> {
  if (!unit) return () => {};
  const { WebSocketServer } = await import('ws');
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: blenderPort,
    maxPayload: 1024,
    verifyClient: ({ req }: { req: IncomingMessage }) => isFromAddOn(req),
  });
  await once(server, 'listening').catch((error) => {
    throw new Error(`Blender's port: ${messageOf(error)}. Choose another with --blender-port.`);
  });

  // The newest takes over, since a Blender that crashed may never have said goodbye.
  let leave: Cancel | undefined;
  server.on('connection', (socket) => {
    leave?.();
    leave = follow(socket, unit, link);
  });
  const { address, port } = server.address() as AddressInfo;
  console.error(`Blender's live mode can connect to host ${address}, port ${port}`);
  return () => {
    leave?.();
    server.close();
  };
}
