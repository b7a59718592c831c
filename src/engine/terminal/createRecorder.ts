import { atom, type Atom } from 'jotai/vanilla';
import type { Clock } from '../../ports/clock';
import type { RecordingFile, RecordingInfo, Recordings } from '../../ports/recordings';
import type { Log } from '../log/createLog';
import { attempt, ok, refuse, type Result } from '../../support/result';
import type { Atoms } from '../context';
import { createRecordingWriter } from './recordingWriter';

/** A USB chip holds bytes back for up to 16 ms, and the port's reader for a little longer. */
const LAST_WORDS_MS = 100;

export interface Recorder {
  /** The recording under way. Its name is empty until its file exists. */
  currentAtom: Atom<RecordingInfo | null>;
  isRecordingAtom: Atom<boolean>;
  /** Why the last recording ended unasked. */
  failureAtom: Atom<string | null>;
  dismissFailure(): void;
  start(): Promise<void>;
  /** Resolves once the file is whole and closed. */
  stop(): Promise<void>;
  /** Stops once what the device has already sent has had time to arrive. */
  stopAfterLastWords(): Promise<void>;
  /** Newest first. */
  list(): Promise<Result<RecordingInfo[]>>;
  /** Resolves once all that has come is in the file. */
  flush(): Promise<void>;
  remove(name: string): Promise<Result>;
}

/** `serial-2027-01-06-140359.log`, in local time. */
function freeName(wallMs: number, taken: readonly RecordingInfo[]): string {
  const local = new Date(wallMs - new Date(wallMs).getTimezoneOffset() * 60_000);
  const stem = `serial-${local.toISOString().slice(0, 19).replace(/:/g, '').replace('T', '-')}`;
  for (let copy = 1; ; copy++) {
    const name = copy === 1 ? `${stem}.log` : `${stem}_${copy}.log`;
    if (!taken.some((other) => other.name === name)) return name;
  }
}

/** Writes every byte from the device to a file. It listens to the log, so it outlives any one connection. */
export function createRecorder(clock: Clock, atoms: Atoms, log: Log, disk: Recordings): Recorder {
  const currentAtom = atom<RecordingInfo | null>(null);
  const failureAtom = atom<string | null>(null);
  let session: { flush(): Promise<void>; end(): Promise<void> } | null = null;

  async function start(): Promise<void> {
    if (session) return;
    let name = '';
    let ended: Promise<void> | null = null;
    let sizeBytes = 0;

    async function createFile(): Promise<RecordingFile> {
      const wanted = freeName(clock.wallMs(), await disk.listRecordings());
      const created = await disk.createRecording(wanted);
      name = wanted;
      atoms.set(currentAtom, { name, sizeBytes });
      return created;
    }

    async function append(bytes: Uint8Array): Promise<void> {
      await (await file).append(bytes);
      atoms.set(currentAtom, { name, sizeBytes: (sizeBytes += bytes.length) });
    }

    function fail(cause: string): void {
      if (atoms.get(failureAtom) !== null) return;
      const message =
        name === ''
          ? `Could not start recording: ${cause}`
          : `Recording stopped: ${cause.replace(/\.$/, '')}. What was written is kept in ${name}.`;
      log.note('error', message);
      atoms.set(failureAtom, message);
      ended ??= end();
    }

    async function end(): Promise<void> {
      stopListening();
      await writer.flush();
      const closed = await attempt(file.then((opened) => opened.close()));
      if (!closed.ok) fail(closed.reason);
      session = null;
      atoms.set(currentAtom, null);
    }

    const file = createFile();
    const writer = createRecordingWriter(clock, append, fail);
    const stopListening = log.onReceived(writer.write);
    session = { flush: writer.flush, end: () => (ended ??= end()) };
    atoms.set(failureAtom, null);
    atoms.set(currentAtom, { name, sizeBytes });
    const opened = await attempt(file);
    if (!opened.ok) fail(opened.reason);
    await ended;
  }

  return {
    currentAtom,
    isRecordingAtom: atom((get) => get(currentAtom) !== null),
    failureAtom,
    dismissFailure: () => atoms.set(failureAtom, null),
    start,
    stop: async () => session?.end(),
    async stopAfterLastWords() {
      if (session) await new Promise<void>((over) => clock.at(clock.nowMs() + LAST_WORDS_MS, over));
      await session?.end();
    },
    async list() {
      const listed = await attempt(disk.listRecordings());
      return listed.ok ? ok([...listed.value].sort((a, b) => (a.name < b.name ? 1 : -1))) : listed;
    },
    flush: async () => session?.flush(),
    async remove(name) {
      if (atoms.get(currentAtom)?.name === name) return refuse('stop the recording first');
      return attempt(disk.deleteRecording(name));
    },
  };
}
