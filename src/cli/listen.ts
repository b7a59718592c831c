import { Command } from 'commander';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { HostSchema } from '../model/remoteConfig';
import { ALL_ADDRESSES } from '../platforms/node/udp';
import { parserFor } from './arguments';
import { onShutdown } from './onShutdown';
import { HOST_HELP, locate, portOption, type Address } from './remote/address';
import { isRefusal, openLink } from './remote/link';
import { explainRefusal, printable } from './remote/refusals';

/** Null when the port is taken. */
async function bind(port: number, host: string): Promise<Socket | null> {
  const socket = createSocket('udp4').bind(port, host);
  try {
    await once(socket, 'listening');
    return socket;
  } catch (error) {
    socket.close();
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') return null;
    if (code !== 'EADDRNOTAVAIL') throw error;
    throw new Error(`${host} is not an address of this computer.`, { cause: error });
  }
}

const print = (text: string): void => console.log(printable(text));

async function listenToAll(port: number, ownHost: string): Promise<void> {
  const socket = await bind(port, ownHost);
  if (!socket) {
    throw new Error(
      `UDP port ${port} is in use. If the app or the bridge runs on this computer, ` +
        'name it: servo-terminal listen 127.0.0.1',
    );
  }
  socket.on('message', (bytes) => print(bytes.toString()));
  console.error(`Listening on port ${port}. Replies go to the computer that last commanded.`);
}

async function listenTo(address: Address, ownHost: string): Promise<void> {
  const socket = (await bind(address.port, ownHost)) ?? createSocket('udp4').bind(0, ownHost);
  const link = await openLink(address, socket);
  socket.ref();
  link.onMessage((text) => text !== 'PONG' && print(text));
  // A PING asks for the replies, takes them from no one, and moves nothing.
  const answer = await link.ask('PING', 'PONG');
  if (isRefusal(answer)) throw new Error(explainRefusal(link.name, answer));
  console.error(`Listening to ${link.name}, until another program asks it with a PING.`);
}

export default new Command('listen')
  .argument('[host]', `${HOST_HELP}; it is asked to send its replies here`)
  .addOption(portOption())
  .option('--listen <address>', 'IPv4 address to listen on', parserFor(HostSchema), ALL_ADDRESSES)
  .action(async (host: string | undefined, { port, listen }: { port: number; listen: string }) => {
    onShutdown(async () => {});
    // As in `listen | head -1`.
    process.stdout.on('error', () => process.exit());
    await (host ? listenTo(await locate(host, port), listen) : listenToAll(port, listen));
  });
