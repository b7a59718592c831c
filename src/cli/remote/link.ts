import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { messageOf } from '../../support/result';
import type { Address } from './address';

export interface Patience {
  timeoutMs?: number;
  retryMs?: number;
}

const ADVICE = 'Check the address, and that the UDP server is on in the Remote tab.';

export const isRefusal = (answer: string): boolean => /^ERR\b/.test(answer);

/** One socket, which hears only the device. */
export type Link = Awaited<ReturnType<typeof openLink>>;

/** It does not keep the process alive. */
export async function openLink({ host, port }: Address, socket: Socket = createSocket('udp4')) {
  const name = `${host}:${port}`;
  socket.unref().connect(port, host);
  await once(socket, 'connect').catch((error: unknown) => {
    throw new Error(`Cannot reach ${host} (${messageOf(error)}). ${ADVICE}`);
  });

  // A network error belongs to some earlier datagram, so it only explains a later silence.
  let lastFault = '';
  function noteFault(error: NodeJS.ErrnoException | null): void {
    if (error) lastFault = error.code === 'ECONNREFUSED' ? 'the port is closed' : error.message;
  }
  socket.on('error', noteFault);

  const send = (line: string): void => socket.send(line, noteFault);

  /**
   * Sends at once, and again until the answer starts with `expected` or is a refusal. UDP may lose
   * either datagram, so this is only for lines that are safe to repeat.
   */
  function ask(
    line: string,
    expected: string,
    { timeoutMs = 2000, retryMs = 200 }: Patience = {},
  ): Promise<string> {
    let triesLeft = Math.ceil(timeoutMs / retryMs);
    return new Promise((resolve, reject) => {
      const timer = setInterval(() => {
        if (--triesLeft > 0) return send(line);
        finish();
        reject(new Error(`No answer from ${name}${lastFault && `: ${lastFault}`}. ${ADVICE}`));
      }, retryMs);

      function hear(bytes: Buffer): void {
        const answer = bytes.toString();
        if (!answer.startsWith(expected) && !isRefusal(answer)) return;
        finish();
        lastFault = '';
        resolve(answer);
      }

      function finish(): void {
        clearInterval(timer);
        socket.off('message', hear);
      }

      socket.on('message', hear);
      send(line);
    });
  }

  return {
    name,
    send,
    ask,
    onMessage: (listener: (text: string) => void): void =>
      void socket.on('message', (bytes) => listener(bytes.toString())),
  };
}

export const askToStop = (link: Link, patience?: Patience): Promise<string> =>
  link.ask('#STOP', 'OK stopped', patience);
