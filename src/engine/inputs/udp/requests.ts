import { leastGlideMs } from '../../../model/boards/board';
import { targetsNamedBy, type Command } from '../../../model/commands/command';
import { targetOn } from '../../../model/poses/pose';
import type { Peer } from '../../../ports/udp';
import { DONE, refuse, type Result } from '../../../support/result';
import { NO_DEVICE } from '../../connection/createConnection';
import type { Context } from '../../context';
import type { Drive } from '../../drive/createDrive';
import type { Poses } from '../../library/poses/createPoses';
import type { Player } from '../../player/createPlayer';
import type { Servos } from '../../servos/createServos';
import type { Shows } from '../../shows/createShows';
import type { Control } from '../control/createControl';
import type { Lines } from '../lines/createLines';
import { describeLimits } from './answers/limits';
import { createLister } from './answers/list';
import { describeStatus } from './answers/status';
import { createWatcher } from './answers/watch';
import type { RemoteParts } from './createRemote';
import { createOscSources } from './oscSources';
import { createRemoteRuns } from './remoteRuns';
import type { Kind, Request, SetRequest } from './request';
import { createSenders, type Sender } from './senders';

const PAUSED = refuse('stopped');
const ENDED = refuse('ended by a Stop');
const ANSWERS: Partial<Record<Kind, string>> = {
  ping: 'PONG',
  stop: 'OK stopped',
  play: 'OK playing',
  show: 'OK playing',
  pose: 'OK moving',
  home: 'OK moving',
  'relax-joint': 'OK relaxed',
  speed: 'OK changed',
  end: 'OK ended',
};

export interface Features {
  lines: Lines;
  control: Control;
  poses: Poses;
  player: Player;
  shows: Shows;
  drive: Drive;
  servos: Servos;
}

export type Requests = ReturnType<typeof createRequests>;

export function createRequests(context: Context, parts: RemoteParts, features: Features) {
  const { library, connection, motion } = context;
  const { lines, control, poses, player, shows, drive, servos } = features;
  const { traffic } = parts;
  const senders = createSenders(context, drive);
  const runs = createRemoteRuns(context, parts, features);
  const list = createLister(context, parts);
  const watch = createWatcher(context, parts, servos);
  const hearSource = createOscSources(context, drive);

  /** Drive owns the joints of mixes and controls, so their owner does not tell of a sender. */
  let wasDriven = false;

  function noteDriven(outcome: Result): Result {
    wasDriven ||= outcome.ok;
    return outcome;
  }

  function execute(command: Command, sender: Sender): Result {
    const sent = lines.execute(command, sender);
    const targets = targetsNamedBy(command);
    if (sent.ok && targets.length > 0) sender.noteMove(traffic.state.rxCount, targets);
    return sent;
  }

  function set({ targets, mixes, timeMs }: SetRequest, sender: Sender): Result {
    const { profile, jointOf, neutrals } = motion.wiring();
    if (targets.length > 0) {
      const move = { targets, timeMs: Math.max(timeMs ?? 0, leastGlideMs(profile)) };
      const sent = motion.move(move, { input: sender });
      if (!sent.ok) return sent;
      sender.noteMove(traffic.state.rxCount, targets);
    }
    for (const { mix, value } of mixes) {
      const moved = Object.keys(mix.low).map(Number).map(jointOf);
      const hasWheel = neutrals.some(({ channel }) => targetOn(moved, channel));
      const input = hasWheel ? sender.mixHand() : sender;
      const sent = noteDriven(drive.mixes.set(mix.id, value, { input, timeMs: timeMs ?? 0 }));
      if (!sent.ok) return sent;
      sender.noteMove(traffic.state.rxCount, moved);
    }
    return DONE;
  }

  return {
    /** Says whether a sender has worked a mix or a control since the last call. */
    forgetDriving(): boolean {
      const was = wasDriven;
      wasDriven = false;
      return was;
    },

    carryOut(request: Request, peer: Peer): Result {
      switch (request.kind) {
        case 'ping':
        case 'status':
        case 'limits':
          return DONE;
        case 'list':
          return list(peer, request.page);
        case 'watch':
          return watch(peer, request.hz);
        case 'stop':
          return motion.stop();
        case 'query':
          return lines.execute(request, { peer });
      }

      if (library.remote.get().paused) return PAUSED;
      const sender = senders.at(peer);
      if (request.kind === 'alive') sender.noteAlive();
      if (sender.wasStopped()) return connection.isConnected() ? ENDED : NO_DEVICE;

      switch (request.kind) {
        case 'alive':
          return DONE;
        case 'set':
          return set(request, sender);
        case 'home':
          return control.homeAll(sender);
        case 'relax-joint':
          return servos.relax(request.channel, sender);
        case 'drive':
          return noteDriven(drive.work(request.values, sender.driveHand()));
        case 'source':
          return noteDriven(hearSource(request.address, request.values, sender));
        case 'pose':
          return runs.start(sender, request.pose, (options) =>
            poses.goTo(request.pose.id, { ...options, timeMs: request.timeMs }),
          );
        case 'play':
          return runs.start(sender, request.sequence, (options) =>
            player.play(request.sequence.id, { ...options, passes: request.passes }),
          );
        case 'show':
          return runs.start(sender, request.show, (options) =>
            shows.start(request.show.id, options),
          );
        case 'speed':
          return runs.setSpeed(request.speed, request.sequence);
        case 'end':
          return runs.end(request.name);
        default:
          return execute(request, sender);
      }
    },

    /** For a request that succeeded. What goes to the board gets none. */
    answerTo(kind: Kind, peer: Peer): string | null {
      if (kind === 'limits') return `LIMITS ${describeLimits(context)}`;
      if (kind !== 'status') return ANSWERS[kind] ?? null;
      const started = senders.find(peer)?.started;
      return `STATUS ${JSON.stringify({
        ...describeStatus(context, servos, traffic),
        running: runs.describe(),
        started: started?.size ? Object.fromEntries(started) : undefined,
      })}`;
    },
  };
}
