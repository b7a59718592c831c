import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { nativeEvent } from '../phone/nativeEvent';
import { jvmCommand } from './kotlinTools';

/** The sharing module, with the phone's own Kotlin listening on loopback in a JVM. */
export async function createJvmSharing(folder: string) {
  const [program, ...words] = await jvmCommand('SharingHost');
  const onSocketEvent = nativeEvent();
  let jvm;
  let pairings = null;
  const call =
    (name) =>
    (socket, text = '') =>
      jvm.stdin.write(`${name} ${socket} ${text}\n`);

  return {
    onSocketEvent,
    listen: (port) =>
      new Promise<string>((resolve, reject) => {
        jvm = spawn(program, [...words, folder, String(port)], {
          stdio: ['pipe', 'pipe', 'inherit'],
        });
        jvm.on('exit', () => reject(new Error('The JVM has ended'))).stdin.on('error', () => {});
        createInterface(jvm.stdout).on('line', (line) => {
          const [kind, socket, text] = line.split(' ');
          if (kind === 'listening') resolve(text);
          else onSocketEvent.emit({ socket: Number(socket), kind, text });
        });
      }),
    async stopListening() {
      jvm.stdin.end();
      await once(jvm, 'exit');
    },
    send: call('send'),
    readOn: call('readOn'),
    close: call('close'),
    readPairings: async () => pairings,
    writePairings: async (text) => void (pairings = text),
  };
}
