import { atom } from 'jotai/vanilla';
import mitt from 'mitt';
import { DONE, messageOf, refuse, type Result } from '../../support/result';
import type { Serial, SerialDevice, SerialLink, Signals } from '../../ports/serial';
import { WRITE_TIMEOUT_MS } from '../../ports/serial';
import type { Basics } from '../context';
import { createDeferred } from '../timing/throttle';
import { matchAtomOf, preferredOf } from './deviceMatch';
import { changeLine, isSameLine, lineOf, recallLine, type ChosenLine } from './lineSettings';

export const NO_DEVICE = refuse('no device');
const TIMED_OUT = `no progress in ${WRITE_TIMEOUT_MS} ms`;
const RECONNECT_MS = 1000;
const SIGNALS_AT_OPEN: Signals = { dtr: false, rts: false, break: false };

export interface DeviceSession {
  state: 'none' | 'permission' | 'connecting' | 'connected' | 'error';
  /** Null in the state `none`. */
  device: SerialDevice | null;
  errorMessage: string | null;
  openedAt: number | null;
}

type ConnectionEvents = {
  opened: void;
  /** The user is giving up the device, and this is the last chance to write to it. */
  leaving: (lastWords: Promise<void>) => void;
  /** The line's settings are about to change, which would garble what is on its way. */
  retuning: (lastWords: Promise<void>) => void;
  closed: void;
  data: Uint8Array;
};

export type Connection = ReturnType<typeof createConnection>;

const NO_SESSION: DeviceSession = {
  state: 'none',
  device: null,
  errorMessage: null,
  openedAt: null,
};

/** The one device that the user must mean, if there is one. Real ones come first. */
function soleCandidate(devices: SerialDevice[]): SerialDevice | undefined {
  const real = devices.filter(({ isVirtual }) => !isVirtual);
  const candidates = real.length > 0 ? real : devices;
  return candidates.length === 1 ? candidates[0] : undefined;
}

export function createConnection({ clock, atoms, log, library }: Basics, serial: Serial) {
  const { settings } = library;
  const sessionAtom = atom(NO_SESSION);
  /** Everything that could be connected. */
  const devicesAtom = atom<SerialDevice[]>([]);
  const signalsAtom = atom(SIGNALS_AT_OPEN);
  const matchAtom = matchAtomOf(sessionAtom, settings.atom);
  const events = mitt<ConnectionEvents>();
  const session = (): DeviceSession => atoms.get(sessionAtom);

  let link: SerialLink | null = null;
  let linkLine = lineOf(settings.get());
  let linkBoard = settings.get().board;
  /** Rises whenever a link is given up, so that its late callbacks cannot touch the next one. */
  let generation = 0;
  /** The last open or close. A port must be free before it is opened again. */
  let portFree: Promise<unknown> = Promise.resolve();
  /** Auto-connect acts once for each attachment, so neither a refusal nor Disconnect can loop. */
  let seenIds = new Set<string>();
  let scanning = Promise.resolve();
  let autoConnecting = Promise.resolve(DONE);

  function leave(next: Partial<DeviceSession>): void {
    generation++;
    const closing = link;
    link = null;
    if (closing) {
      portFree = closing.close();
      events.emit('closed');
    }
    atoms.set(signalsAtom, SIGNALS_AT_OPEN);
    atoms.set(sessionAtom, { ...NO_SESSION, ...next });
  }

  function letFinish(before: 'leaving' | 'retuning' = 'leaving'): Promise<void> | null {
    let lastWords: Promise<void> | null = null;
    if (link) events.emit(before, (written) => void (lastWords = written));
    return lastWords;
  }

  function detach(): void {
    const { device } = session();
    leave({});
    if (!device) return;
    seenIds.delete(device.id);
    log.note('error', `${device.name} was unplugged`);
  }

  function fail(message: string): Result {
    leave({ state: 'error', device: session().device, errorMessage: message });
    log.note('error', message);
    // A pulled cable can show first as a failed read or write.
    void scan();
    return refuse(message);
  }

  async function open(device: SerialDevice): Promise<Result> {
    leave({ state: 'connecting', device });
    const mine = generation;
    const overtaken = refuse('the connection was cancelled');
    try {
      const permitted = device.hasPermission || (await serial.requestPermission(device.id));
      await portFree;
      if (mine !== generation) return overtaken;
      if (!permitted) {
        leave({ state: 'permission', device });
        return refuse('permission was refused');
      }
      recallLine(settings, device);
      linkLine = lineOf(settings.get());
      log.noteOpening();
      linkBoard = settings.get().board;
      const opening = serial.open(device.id, linkLine, {
        onData(bytes) {
          if (mine !== generation) return;
          log.received(bytes);
          events.emit('data', bytes);
        },
        onLost(cause, message) {
          if (mine !== generation) return;
          if (cause === 'error') fail(message);
          else {
            detach();
            void scan();
          }
        },
      });
      portFree = opening.then(
        (opened) => (mine === generation ? undefined : opened.close()),
        () => undefined,
      );
      const opened = await opening;
      if (mine !== generation) return overtaken;
      link = opened;
    } catch (error) {
      return mine === generation ? fail(messageOf(error)) : overtaken;
    }
    events.emit('opened');
    atoms.set(sessionAtom, { ...NO_SESSION, state: 'connected', device, openedAt: clock.wallMs() });
    applyLine();
    return DONE;
  }

  function react(devices: SerialDevice[]): void {
    atoms.set(devicesAtom, devices);
    const present = devices.find(({ id }) => id === session().device?.id);
    if (session().device && !present) detach();
    const arrived = preferredOf(
      devices.filter(({ id }) => !seenIds.has(id)),
      settings.get().board,
    );
    seenIds = new Set(devices.map(({ id }) => id));

    const { state, device } = session();
    const candidate = soleCandidate(arrived);
    if (state === 'none' && candidate && settings.get().autoConnect)
      autoConnecting = open(candidate);
    // The system's own dialog can grant what ours was refused.
    else if (state === 'permission' && present?.hasPermission && !device?.hasPermission) {
      void open(present);
    }
  }

  function scan(): Promise<void> {
    scanning = scanning
      .then(() => serial.list())
      .then(react, (error) => log.note('error', `Could not list devices: ${messageOf(error)}`));
    return scanning;
  }

  function applyLine(): void {
    if (isSameLine(linkLine, settings.get())) return;
    const { state, device } = session();
    // The error may have been about the old settings.
    if (state === 'error' && device) void open(device);
    if (!link) return;
    const mine = generation;
    linkLine = lineOf(settings.get());
    link.configure(linkLine).catch((error) => {
      if (mine === generation) fail(`The device refused these settings: ${messageOf(error)}`);
    });
  }

  /** A new board may bring its own rate, but the Stop that the change causes is for the old one. */
  async function followSettings(): Promise<void> {
    if (linkBoard !== settings.get().board) {
      linkBoard = settings.get().board;
      await Promise.resolve().then(() => letFinish('retuning'));
    }
    applyLine();
  }

  return {
    sessionAtom,
    devicesAtom,
    signalsAtom,
    matchAtom,
    events,
    /** The chosen board is right, whatever this kind of device's USB id suggests. */
    keepBoard(): Result {
      const { keptBoards } = settings.getStored();
      const usbName = atoms.get(matchAtom)?.usbName;
      return usbName
        ? settings.update({ keptBoards: { ...keptBoards, [usbName]: settings.get().board } })
        : DONE;
    },
    isConnected: (): boolean => link !== null,

    /** Also Retry and Reconnect. With no id: the device in the session, or the only candidate. */
    async connect(deviceId = session().device?.id): Promise<Result> {
      await scan();
      const devices = atoms.get(devicesAtom);
      const device =
        deviceId === undefined
          ? (soleCandidate(preferredOf(devices, settings.get().board)) ?? soleCandidate(devices))
          : devices.find(({ id }) => id === deviceId);
      if (!device) {
        return deviceId === undefined && devices.length > 1 ? refuse('choose a device') : NO_DEVICE;
      }
      const { state, device: current } = session();
      const underWay = current?.id === device.id && ['connecting', 'connected'].includes(state);
      if (underWay) return DONE;
      const finishing = letFinish();
      return finishing ? finishing.then(() => open(device)) : open(device);
    },

    async disconnect(): Promise<void> {
      const finishing = letFinish();
      if (finishing) await finishing;
      leave({});
      await portFree;
    },

    /** Remembered for this kind of device, and applied at once. */
    setLine: (patch: Partial<ChosenLine>): Result => changeLine(settings, session().device, patch),

    async setSignals(patch: Partial<Signals>): Promise<Result> {
      if (!link) return NO_DEVICE;
      const mine = generation;
      const signals = { ...atoms.get(signalsAtom), ...patch };
      try {
        await link.setSignals(signals);
      } catch (error) {
        return refuse(messageOf(error));
      }
      if (mine === generation) atoms.set(signalsAtom, signals);
      return DONE;
    },

    dropStalled: (): boolean => link?.dropStalled?.() ?? false,

    /** For the motion path alone. A failure closes the connection, and `onWritten` is not called. */
    write(bytes: Uint8Array, onWritten: () => void): void {
      if (!link) return;
      const mine = generation;
      function giveUp(cause: unknown): void {
        if (mine === generation) fail(`Write failed: ${messageOf(cause)}`);
        cancelTimeout();
      }
      link.write(bytes).then(() => {
        if (mine === generation) onWritten();
        // Last, so that the platform's alarm is not disarmed only to be armed again.
        cancelTimeout();
      }, giveUp);
      // If the app itself stalled, the port's answer is waiting to be heard, so it gets a turn.
      let cancelTimeout = clock.at(clock.nowMs() + WRITE_TIMEOUT_MS, () => {
        cancelTimeout = clock.at(clock.nowMs(), () => giveUp(TIMED_OUT));
      });
    },

    /** Presses Reconnect from now on, where there is nobody to do it. */
    keepReconnecting(): void {
      const retry = createDeferred(clock, RECONNECT_MS, () => void this.connect());
      atoms.sub(sessionAtom, () =>
        session().state === 'error' ? retry.request() : retry.cancel(),
      );
    },

    /** Resolves once a device that needs no permission has been tried. */
    async start(): Promise<void> {
      atoms.sub(settings.atom, followSettings);
      serial.onDevicesChanged(() => void scan());
      await scan();
      if (session().device?.hasPermission) await autoConnecting;
    },
  };
}
