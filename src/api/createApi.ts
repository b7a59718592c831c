import type { Engine } from '../engine/createEngine';
import { appApi } from './app';
import { blenderApi } from './blender';
import { boardMemoryApi } from './boardMemory';
import type { Caller } from './caller';
import { connectionApi } from './connection';
import { controlApi } from './control';
import { driveApi } from './drive';
import { drawingApi } from './drawing';
import { filesApi } from './files';
import { groupsApi } from './groups';
import { jointsApi } from './joints';
import { logApi, recorderApi, terminalApi } from './terminal';
import { posesApi } from './poses';
import { remoteApi } from './remote';
import { robotsApi } from './robots';
import { sequencesApi } from './sequences';
import { servosApi } from './servos';
import { templatesApi } from './templates';
import { showsApi } from './shows';
import { sharingApi } from './sharing';
import { timelineApi } from './timeline';
import { soundsApi } from './sounds';
import { virtualBoardApi } from './virtualBoard';

/** All that a client can do and see, by area. It is made anew for each client. */
export const createApi = (engine: Engine, caller: Caller) => ({
  app: appApi(engine, caller),
  blender: blenderApi(engine, caller),
  boardMemory: boardMemoryApi(engine),
  connection: connectionApi(engine),
  control: controlApi(engine),
  drive: driveApi(engine, caller),
  drawing: drawingApi(engine, caller),
  files: filesApi(engine, caller),
  groups: groupsApi(engine, caller),
  joints: jointsApi(engine, caller),
  log: logApi(engine),
  recorder: recorderApi(engine),
  terminal: terminalApi(engine),
  poses: posesApi(engine, caller),
  remote: remoteApi(engine, caller),
  robots: robotsApi(engine, caller),
  sequences: sequencesApi(engine, caller),
  servos: servosApi(engine),
  templates: templatesApi(engine, caller),
  shows: showsApi(engine, caller),
  sharing: sharingApi(engine, caller),
  sounds: soundsApi(engine, caller),
  timeline: timelineApi(engine, caller),
  virtualBoard: virtualBoardApi(engine),
});

export type Api = ReturnType<typeof createApi>;
