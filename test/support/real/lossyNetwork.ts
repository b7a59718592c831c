import { APP_HOST, createUdpPeer } from './udpPeer';

/** Stands between a client and the app, and loses what `drops` picks on the way to the app. */
export async function createLossyNetwork(appPort: number) {
  const front = await createUdpPeer(appPort, { host: APP_HOST });
  const backs = new Map<number, ReturnType<typeof createUdpPeer>>();
  const network = {
    address: `${APP_HOST}:${front.port}`,
    /** All that the client sent, lost or not. */
    sent: front.received,
    drops: (text: string): boolean => text === '',
  };

  async function openBack(clientPort: number) {
    const back = await createUdpPeer(appPort);
    back.socket.on('message', (bytes) => front.socket.send(bytes, clientPort, APP_HOST));
    return back;
  }

  let inOrder = Promise.resolve();
  front.socket.on('message', (bytes, { port }) => {
    if (network.drops(bytes.toString())) return;
    if (!backs.has(port)) backs.set(port, openBack(port));
    inOrder = inOrder.then(async () => (await backs.get(port)).send(bytes));
  });
  return network;
}
