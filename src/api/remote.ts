import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { BACKLOG_LIMIT_MS } from '../engine/motion/overload';
import { SATURATED_LOAD } from '../engine/motion/wireMeter';
import { RemoteConfigSchema } from '../model/preferences';
import { command, patchOf, topic } from './define';

const ChoicesSchema = patchOf(RemoteConfigSchema, [
  'enabled',
  'port',
  'forwardReplies',
  'approvedOnly',
]);

export const remoteApi = ({ atoms, remote, motion }: Engine) => ({
  config: topic(remote.configAtom),
  server: topic(remote.serverAtom),
  traffic: topic(remote.trafficAtom),
  unapprovedHost: topic(remote.unapprovedHostAtom),
  wire: topic({
    read() {
      const status = atoms.get(motion.wireStatusAtom);
      const { load, lagMs } = status;
      return { ...status, isSaturated: load >= SATURATED_LOAD, isBehind: lagMs > BACKLOG_LIMIT_MS };
    },
    on: [motion.wireStatusAtom],
  }),

  configure: command([ChoicesSchema], remote.configure),
  approve: command([v.string()], remote.approve),
  unapprove: command([v.string()], remote.unapprove),
  resume: command([], remote.resume),
});
