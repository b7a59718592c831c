import { createBirpc } from 'birpc';
import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import type { Guest } from '../engine/sharing/createSharing';
import { RPC_OPTIONS, type Pipe } from '../support/rpc';
import type { Deliver } from './feed';
import { openSession, type Session } from './session';
import { refusingStale } from './staleCommands';

/** What the engine's end of a pipe can call. */
export interface ClientFunctions {
  deliver: Deliver;
  ping(): void;
}

const NameSchema = v.pipe(v.string(), v.maxLength(4096));
const request = (name: string, args: v.GenericSchema[]) =>
  v.looseObject({ t: v.literal('q'), m: v.literal(name), a: v.strictTuple(args) });

/** birpc's messages: an answer, or a request for a function and its arguments. */
const MessageSchema = v.union([
  v.looseObject({ t: v.literal('s') }),
  request('call', [NameSchema, v.unknown()]),
  request('follow', [NameSchema, NameSchema, v.unknown()]),
  request('unfollow', [NameSchema]),
]);

/** Gives a client in another process its session, for as long as it speaks the protocol. */
export function serveClient(engine: Engine, pipe: Pipe, guest?: Guest): void {
  let messageCount = 0;
  const ping = (): Promise<void> => client.ping();
  const deliver: Deliver = (changes) => client.deliver(changes).catch(() => {});
  const session = refusingStale(openSession(engine, deliver, guest), engine, ping);
  const client = createBirpc<ClientFunctions, Session>(session, {
    ...RPC_OPTIONS,
    deserialize: (data) => v.parse(MessageSchema, RPC_OPTIONS.deserialize(data)),
    post: pipe.send,
    on(listener) {
      const hear = async (message: Uint8Array): Promise<void> => {
        messageCount++;
        return listener(message);
      };
      pipe.onMessage((message) => void hear(message).catch(pipe.close));
    },
  });
  if (guest?.isScreen !== false) {
    pipe.onClosed(engine.screens.join(ping, session.release, () => messageCount));
  }
  pipe.onClosed(session.close);
}

/** Call it before the engine starts. */
export const serveGuests = (engine: Engine): void =>
  engine.sharing.onGuest((pipe, guest) => serveClient(engine, pipe, guest));
