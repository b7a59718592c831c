import type { Engine } from '../engine/createEngine';
import { appApi } from './app';
import type { Caller } from './caller';
import { connectionApi } from './connection';
import { filesApi } from './files';
import { jointsApi } from './joints';
import { logApi, recorderApi, terminalApi } from './terminal';
import { virtualBoardApi } from './virtualBoard';

/** All that a client can do and see, by area. It is made anew for each client. */
export const createApi = (engine: Engine, caller: Caller) => ({
  app: appApi(engine, caller),
  connection: connectionApi(engine),
  files: filesApi(engine, caller),
  joints: jointsApi(engine),
  log: logApi(engine),
  recorder: recorderApi(engine),
  terminal: terminalApi(engine),
  virtualBoard: virtualBoardApi(engine),
});

export type Api = ReturnType<typeof createApi>;
