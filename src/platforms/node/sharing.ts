import { once } from 'node:events';
import type { Socket } from 'node:net';
import type { TLSSocket } from 'node:tls';
import {
  MAX_UNSENT_BYTES,
  type SecretFile,
  type SecureSocket,
  type Sharing,
  type SocketListener,
} from '../../ports/sharing';
import { createSecretFile } from './secretFile';

const MAX_CONNECTIONS = 32;
const HANDSHAKE_MS = 5000;

export const fingerprintOf = ({ fingerprint256 }: { fingerprint256: string }): Uint8Array =>
  Buffer.from(fingerprint256.replaceAll(':', ''), 'hex');

/** Hands a socket whose handshake is done to `accept`. */
export function adoptSocket(
  socket: TLSSocket,
  accept: (socket: SecureSocket) => SocketListener,
): void {
  // An error is followed by `close`.
  socket.setNoDelay().on('error', () => {});
  const { onBytes, onClosed } = accept({
    host: socket.remoteAddress ?? '',
    send: (bytes) =>
      void (socket.writableLength > MAX_UNSENT_BYTES ? socket.destroy() : socket.write(bytes)),
    close: () => void socket.destroy(),
  });
  socket.on('data', onBytes).on('close', onClosed);
}

async function loadIdentity(dataFolder: string): Promise<string> {
  const file = createSecretFile(dataFolder, 'identity.pem');
  const kept = await file.read();
  if (kept) return kept;
  const pem = await (await import('./makeIdentity')).makeIdentity();
  await file.write(pem);
  return pem;
}

export const pairingsFile = (dataFolder: string): SecretFile =>
  createSecretFile(dataFolder, 'computers.json');

export const createNodeSharing = (dataFolder: string, listenHost: string): Sharing => ({
  pairings: pairingsFile(dataFolder),

  async listen(port, accept) {
    // Most runs share nothing, and start sooner without these.
    const [{ createServer }, { X509Certificate }, pem] = await Promise.all([
      import('node:tls'),
      import('node:crypto'),
      loadIdentity(dataFolder),
    ]);
    const open = new Set<Socket>();
    const server = createServer({ key: pem, cert: pem, handshakeTimeout: HANDSHAKE_MS });
    server.maxConnections = MAX_CONNECTIONS;
    server.on('connection', (socket: Socket) =>
      open.add(socket.on('close', () => open.delete(socket))),
    );
    server.on('tlsClientError', (_, socket) => socket.destroy());
    server.on('secureConnection', (socket) => adoptSocket(socket, accept));
    await once(server.listen(port, listenHost), 'listening');
    // A connection that could not be accepted is tried again by its own end.
    server.on('error', () => {});
    return {
      fingerprint: fingerprintOf(new X509Certificate(pem)),
      async close() {
        for (const socket of open) socket.destroy();
        await once(server.close(), 'close');
      },
    };
  },
});
