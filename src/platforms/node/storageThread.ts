import { createBirpc } from 'birpc';
import { parentPort, Worker, workerData, type MessagePort } from 'node:worker_threads';
import type { Storage } from '../../ports/storage';

const channelTo = (port: Worker | MessagePort) => ({
  post: (message: unknown) => port.postMessage(message),
  on: (listener: (message: unknown) => void) => port.on('message', listener),
  timeout: -1,
});

/** SQLite blocks its thread until the disk answers, and a move must never wait for that. */
export function startStorageThread(script: URL, dataFolder: string): Storage {
  return createBirpc<Storage>({}, channelTo(new Worker(script, { workerData: dataFolder })));
}

/** The whole work of that script. */
export function serveStorage(open: (dataFolder: string) => Storage): void {
  if (parentPort) createBirpc(open(String(workerData)), channelTo(parentPort));
}
