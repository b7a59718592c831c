import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { BACKLOG_LIMIT_MS } from '../engine/motion/overload';
import { SATURATED_LOAD } from '../engine/motion/wireMeter';
import { RemoteConfigSchema } from '../model/remoteConfig';
import type { Caller } from './caller';
import { command, patchOf, topic } from './define';

const ChoicesSchema = patchOf(RemoteConfigSchema, [
  'enabled',
  'port',
  'forwardReplies',
  'approvedOnly',
  'anyoneNearby',
]);

export const remoteApi = ({ atoms, remote, motion }: Engine, caller: Caller) => ({
  config: topic(remote.configAtom),
  server: topic(remote.serverAtom),
  traffic: topic(remote.trafficAtom),
  access: topic(remote.access.stateAtom),
  /** The address that commanded last, while it still may. */
  inControl: topic({
    read() {
      const host = atoms.get(remote.trafficAtom).commander?.host;
      return host && remote.access.mayCommand(host) ? host : null;
    },
    on: [remote.trafficAtom, remote.access.stateAtom],
  }),
  wire: topic({
    read() {
      const status = atoms.get(motion.wireStatusAtom);
      const { load, lagMs } = status;
      return { ...status, isSaturated: load >= SATURATED_LOAD, isBehind: lagMs > BACKLOG_LIMIT_MS };
    },
    on: [motion.wireStatusAtom],
  }),

  configure: command([ChoicesSchema], remote.configure),
  approve: command([v.string()], (host) => caller.undoable(remote.access.approve(host))),
  remove: command([v.string()], (host) => caller.undoable(remote.access.remove(host))),
  resume: command([], remote.resume),
});
