import { atom, createStore } from 'jotai/vanilla';
import type { StoredSettings } from '../model/settings';
import type { Ports } from '../ports';
import { channelsOf } from '../model/boards/board';
import { createJoints } from './library/createJoints';
import type { Command } from '../model/commands/command';
import { createConnection } from './connection/createConnection';
import { createHints } from './connection/createHints';
import { isAnythingMoving } from './context';
import { createDrive } from './drive/createDrive';
import { createCalibration } from './inputs/control/calibration';
import { createControl } from './inputs/control/createControl';
import { createRefits } from './inputs/control/refits';
import { createFiles } from './files/createFiles';
import { chooseSettings } from './library/chooseSettings';
import { createGroups } from './library/createGroups';
import { createPoses } from './library/poses/createPoses';
import { createRobots } from './library/robots/createRobots';
import { createLog } from './log/createLog';
import { createRuns } from './player/runs';
import { createMotion } from './motion/createMotion';
import { targetsIn } from '../model/poses/pose';
import { comesFrom, SCREENS } from './motion/inputs';
import { createLines } from './inputs/lines/createLines';
import { createBoardMemory } from './boardMemory/createBoardMemory';
import { createScreens } from './inputs/screens';
import { createRemote } from './inputs/udp/createRemote';
import { reportActivity } from './reportActivity';
import { createServos } from './servos/createServos';
import { createShows } from './shows/createShows';
import { createBeacon } from './sharing/beacon';
import { createSharing } from './sharing/createSharing';
import { createLaneTakes } from './takes/createLaneTakes';
import { createSounds } from './sound/createSounds';
import { createSpeaker } from './sound/createSpeaker';
import { createStepTakes } from './takes/createStepTakes';
import { createPreview } from './player/preview';
import { createTimeline } from './timeline/createTimeline';
import { createPlayheads } from './timeline/playheads';
import { createPlayer } from './player/createPlayer';
import { createSequences } from './library/sequences/createSequences';
import { createStepEdits } from './library/sequences/createStepEdits';
import { createLibrary, type Overrides } from './library/createLibrary';
import { DONE, type Result } from '../support/result';
import { createTemplates } from './templates/createTemplates';
import { createTerminal } from './terminal/createTerminal';

export type Startup = { phase: 'loading' | 'ready' } | { phase: 'refused'; reason: string };

export type Engine = ReturnType<typeof createEngine>;

export interface EngineOptions {
  ports: Ports;
  overrides?: Overrides;
  /** Nobody is there to press Reconnect. */
  unattended?: boolean;
  /** It is a phone, whose screens or notification always offer Stop. */
  hasOwnScreen?: boolean;
}

export function createEngine({ ports, overrides = {}, unattended, hasOwnScreen }: EngineOptions) {
  const { clock, serial } = ports;
  const atoms = createStore();
  const startupAtom = atom<Startup>({ phase: 'loading' });
  const library = createLibrary(ports.storage, atoms, overrides);
  const { settings } = library;
  const log = createLog(clock, () => settings.get().maxLogLines);
  const joints = createJoints(library, atoms);
  const basics = { clock, atoms, log, library, joints };
  const connection = createConnection(basics, serial);
  const motion = createMotion(basics, connection);
  const runs = createRuns(basics, motion);
  const context = { ...basics, connection, motion, runs };

  const robots = createRobots(library);
  const hints = createHints(context);
  const control = createControl(context);
  const groups = createGroups(context, control);
  const sequences = createSequences(context);
  const poses = createPoses(context, control, sequences);
  const player = createPlayer(context);
  const speaker = createSpeaker(context, ports.sound);
  player.conductWith(speaker.conductorOf);
  const preview = createPreview(context, speaker);
  const stepTakes = createStepTakes(context, sequences, control);
  const servos = createServos(context);
  const timeline = createTimeline(context, sequences);
  const shows = createShows(context, { player, poses, servos, speaker });
  const drive = createDrive(context, { player, poses, servos, shows, stop });
  const laneTakes = createLaneTakes(context, { sequences, player, drive });
  const lines = createLines(context, groups, servos);
  const remote = createRemote(
    context,
    ports,
    { lines, control, poses, player, shows, drive, servos },
    overrides.allowed,
  );
  const screens = createScreens(context, hasOwnScreen);
  const sharing = createSharing(context, ports.sharing, remote);
  const beacon = createBeacon(context, ports.beacon, remote);
  const terminal = createTerminal(context, ports, { check: lines.check, execute });
  const recordingAtoms = [
    atom((get) => get(stepTakes.stateAtom) !== null || get(laneTakes.stateAtom) !== null),
    terminal.recorder.isRecordingAtom,
  ];

  function stop(): Result {
    const stopped = motion.stop();
    remote.pause();
    return stopped;
  }

  function halt(): Promise<void> {
    if (motion.board.wasDriven() || isAnythingMoving(context)) motion.stop();
    else motion.releaseScreens();
    return motion.drained();
  }

  function leaveRobot(): void {
    // A script that is between two moves would go on, with the next robot's joints.
    const isScripted = targetsIn(motion.board.commandedPose()).some(({ channel }) =>
      comesFrom(motion.owners.of(channel), ({ peer }) => peer !== undefined),
    );
    if (remote.forgetDriving() || isScripted) remote.pause();
    if (isAnythingMoving(context) || atoms.get(motion.busyAtom)) stop();
    else motion.release(() => true);
    stepTakes.finish();
    laneTakes.finish();
    control.saveNow();
    motion.board.noteOtherServos();
  }

  function execute(command: Command, ending?: string, input = SCREENS): Result {
    return command.kind === 'stop' ? stop() : lines.execute(command, input, ending);
  }

  function matchVirtualBoard(): void {
    const { profile } = joints.wiring();
    ports.virtualBoard.setFirmware(profile.firmware, channelsOf(profile).length);
  }

  async function start(): Promise<Result> {
    const loaded = await library.load();
    if (!loaded.ok) {
      atoms.set(startupAtom, { phase: 'refused', reason: loaded.reason });
      return loaded;
    }
    library.robots.onLeaving(leaveRobot);
    atoms.sub(joints.wiringAtom, matchVirtualBoard);
    matchVirtualBoard();
    ports.background.onAction((action) =>
      action === 'stop' ? stop() : remote.configure({ enabled: false, shares: false }),
    );
    reportActivity(
      context,
      ports.background,
      { remote, screens },
      recordingAtoms,
      terminal.jobs.isBusyAtom,
    );
    if (unattended) connection.keepReconnecting();
    // The bridge may be reading the folder of an app that is still recording.
    else {
      for (const { recover } of [stepTakes, laneTakes]) {
        recover();
        atoms.sub(library.robots.openIdAtom, recover);
      }
    }
    atoms.set(startupAtom, { phase: 'ready' });
    await connection.start();
    await remote.start();
    await Promise.all([sharing.start(), beacon.start()]);
    return DONE;
  }

  return {
    ...context,
    ports,
    robots,
    hints,
    screens,
    sharing,
    control,
    boardMemory: createBoardMemory(context),
    calibration: createCalibration(context),
    refits: createRefits(context),
    choose: (choices: Partial<StoredSettings>): Result =>
      chooseSettings({ ...context, control, sequences, stepTakes, laneTakes }, choices),
    groups,
    poses,
    sequences,
    stepEdits: createStepEdits(context, { control, sequences, poses }),
    player,
    timeline,
    preview,
    playheads: createPlayheads(context, player, preview),
    laneTakes,
    stepTakes,
    servos,
    shows,
    speaker,
    sounds: createSounds(context, ports.sound, timeline),
    drive,
    remote,
    terminal,
    templates: createTemplates(context, robots, sequences),
    files: createFiles(context, control, robots),
    /** Until it is `ready`, nothing else may be used. `refused` means the stored data would not open. */
    startupAtom,
    /** Resolves when the phase is no longer `loading`. */
    loaded: new Promise<void>((resolve) => atoms.sub(startupAtom, resolve)),
    /** Loads, connects if a device is there, and starts the UDP server if it is on. Writes nothing. */
    start,
    /** The Stop of a person at this device, which also pauses remote control. */
    stop,
    /** Stops whatever was set moving, and resolves once that is written. */
    halt,
    /** Carries out a line typed at this device. */
    execute,

    /** Slider positions are saved after a pause, which an app that leaves the screen may not see out. */
    saveBeforeLeaving() {
      if (atoms.get(startupAtom).phase === 'ready') control.saveNow();
    },
    /** Stops whatever was set moving, saves, and lets go of the port and the socket. */
    async shutDown() {
      if (atoms.get(startupAtom).phase !== 'ready') return;
      await Promise.all([halt(), remote.close(), sharing.close(), beacon.close()]);
      control.saveNow();
      stepTakes.finish();
      laneTakes.finish();
      const leaving = terminal.recorder.stopAfterLastWords().then(connection.disconnect);
      await Promise.all([leaving, library.saver.flush()]);
    },
  };
}
