import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { FIND, FoundSchema, type Found } from '../../model/sharing';
import { broadcastAddresses } from '../../platforms/node/broadcast';
import { readJson } from '../../support/check';

/** Wi-Fi does not repeat a lost broadcast, and a dozing phone listens only a few times a second. */
const ASKINGS = 8;
const GAP_MS = 100;

export type Nearby = Required<Found>;

/** Asks each network that this computer is on, or only that of one of its addresses. */
export async function searchNearby(ownHost?: string): Promise<Nearby[]> {
  const found = new Map<string, Nearby>();
  const socket = createSocket('udp4');
  await once(socket.bind(0, ownHost), 'listening');
  socket.setBroadcast(true);
  // A network that takes no broadcast has no answer to give.
  socket.on('error', () => {});
  socket.on('message', (bytes, { address }) => {
    const answer = readJson(FoundSchema, bytes.toString());
    if (!answer.ok) return;
    const { id, host = address } = answer.value;
    // One on this computer answers on each network. Others can use any address of it but loopback.
    if (found.get(id)?.host.startsWith('127.') !== false) found.set(id, { ...answer.value, host });
  });
  for (let asked = 0; asked < ASKINGS; asked++) {
    for (const host of broadcastAddresses(ownHost))
      socket.send(FIND.question, FIND.port, host, () => {});
    await sleep(GAP_MS);
  }
  socket.close();
  return [...found.values()].sort((a, b) => a.robot.localeCompare(b.robot) || a.port - b.port);
}
