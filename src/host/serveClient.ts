import { createBirpc } from 'birpc';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import { openSession, type Session } from '../api/session';
import { RPC_OPTIONS, type ClientFunctions } from '../client/protocol';
import type { Engine } from '../engine/createEngine';

const PROTOCOL_ERROR = 1002;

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

/** Gives a socket its session, for as long as it speaks the protocol. */
export function serveClient(socket: WebSocket, engine: Engine): void {
  const session: Session = openSession(engine, (changes) => client.deliver(changes));
  const client = createBirpc<ClientFunctions, Session>(session, {
    ...RPC_OPTIONS,
    deserialize: (data) => v.parse(MessageSchema, RPC_OPTIONS.deserialize(data)),
    post: (data) => socket.send(data),
    on(listener) {
      const hear = async (data: unknown): Promise<void> => listener(data);
      socket.on('message', (data) => void hear(data).catch(() => socket.close(PROTOCOL_ERROR)));
    },
  });
  const leave = engine.screens.join(() => client.ping(), session.release);

  // An error is followed by `close`.
  socket.on('error', () => {});
  socket.on('close', () => {
    session.close();
    leave();
  });
}
