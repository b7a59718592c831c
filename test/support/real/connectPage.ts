import { WebSocket } from 'ws';
import { createClient } from '../../../src/client/createClient';
import { linkBySocket } from '../../../src/client/linkBySocket';
import { SOCKET_PATH } from '../../../src/client/protocol';
import { onCleanUp } from '../cleanUp';
import { waitFor } from '../waitFor';

/** A page's client of the host at `url`, with no browser around it. */
export async function connectPage(url: string) {
  const { origin } = new URL(url);
  const socket = new WebSocket(origin + SOCKET_PATH, { origin });
  // Ending a socket that has yet to open counts as an error.
  onCleanUp(() => socket.on('error', () => {}).terminate());
  const client = createClient((deliver) => linkBySocket(socket as never, deliver));
  await waitFor(() => {
    if (!client.read('app.startup')) throw new Error('The host has sent no state');
  });
  return { ...client, socket };
}
