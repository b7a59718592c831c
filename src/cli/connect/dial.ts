import { once } from 'node:events';
import { connect, type TLSSocket } from 'node:tls';
import { hostname } from 'node:os';
import { openSecurePipe } from '../../engine/sharing/securePipe';
import { RELEASE, WelcomeSchema, type Hello } from '../../model/sharing';
import { createNodeClock } from '../../platforms/node/clock';
import { adoptSocket, fingerprintOf } from '../../platforms/node/sharing';
import { MAX_UNSENT_BYTES } from '../../ports/sharing';
import { readJson } from '../../support/check';
import type { Pipe } from '../../support/rpc';
import { decodeText, encodeJson } from '../../support/text';
import type { Address } from '../remote/address';

export const REFUSALS = {
  unpaired: 'This computer is no longer paired. Run the command again, with a new code.',
  code: 'That is not the code that the robot shows now.',
  guesses: 'Too many wrong codes were tried. Wait a minute.',
  release: `The robot's app is not release ${RELEASE}. Update both ends to one release.`,
  storage: 'The robot could not read or save its list of paired computers.',
};

const clock = createNodeClock();

/** A connection on which nothing has been said yet. */
export interface Line {
  socket: TLSSocket;
  fingerprint: Uint8Array;
}

export async function dial({ host, port }: Address, patienceMs: number): Promise<Line> {
  // No authority signs a robot's certificate. The caller checks its fingerprint before it speaks.
  const socket = connect({ host, port, rejectUnauthorized: false });
  try {
    await once(socket, 'secureConnect', { signal: AbortSignal.timeout(patienceMs) });
  } catch (error) {
    socket.destroy();
    throw new Error(`No answer from ${host}:${port}. Check that sharing is on there.`, {
      cause: error,
    });
  } finally {
    socket.on('error', () => {});
  }
  return { socket, fingerprint: fingerprintOf(socket.getPeerCertificate()) };
}

/** Resolves with this computer's key. `use` gets the pipe before any of the api's messages comes. */
export function greet(
  { socket }: Line,
  hello: Omit<Hello, 'release' | 'computer'>,
  use: (pipe: Pipe) => void,
): Promise<string> {
  return new Promise((resolve, reject) => {
    adoptSocket(socket, (secure) => {
      const pipe = openSecurePipe(clock, secure);
      pipe.onClosed(() => reject(new Error('The robot ended the connection.')));
      pipe.onMessage((message) => {
        const welcome = readJson(WelcomeSchema, decodeText(message));
        if (welcome.ok && 'key' in welcome.value) {
          resolve(welcome.value.key);
          pipe.establish(MAX_UNSENT_BYTES);
          return use(pipe);
        }
        if (welcome.ok && 'refusal' in welcome.value)
          reject(new Error(REFUSALS[welcome.value.refusal]));
        pipe.close();
      });
      pipe.send(encodeJson({ ...hello, release: RELEASE, computer: hostname() } satisfies Hello));
      return pipe.listener;
    });
  });
}
