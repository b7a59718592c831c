import { WebSocket } from 'ws';
import { connectBySocket, type LinkState } from '../../../src/client/connectBySocket';
import { SOCKET_PATH } from '../../../src/client/protocol';
import { onCleanUp } from '../cleanUp';
import { waitFor } from '../waitFor';

/** A page's client of the host at `url`, with no browser around it. */
export async function connectPage(url: string, createConnection?) {
  const { origin } = new URL(url);
  const states: LinkState[] = [];
  let socket: WebSocket;
  // Ending a socket that has yet to open counts as an error.
  const open = () =>
    (socket = new WebSocket(origin + SOCKET_PATH, { origin, createConnection }).on(
      'error',
      () => {},
    ));
  const client = connectBySocket(open as never, (state) => states.push(state));
  onCleanUp(() => socket.terminate());
  await waitFor(() => {
    if (!client.read('app.startup')) throw new Error('The host has sent no state');
  });
  return { ...client, socket, states };
}
