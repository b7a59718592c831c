import { atom, type Atom } from 'jotai/vanilla';
import type { Cancel } from '../../support/cancel';
import { refuse, type Result } from '../../support/result';
import type { Context } from '../context';
import { comesFrom, SCREENS, type Input } from '../motion/inputs';
import { createDeferred } from '../timing/throttle';

/** A job that is over sooner, such as two pasted lines, never shows. */
const SHOW_DELAY_MS = 100;

/** Yields the time by which to be asked again. It is also asked whenever the wire or the device stirs. */
export type Steps<Value = Result> = Generator<number, Value>;

export interface JobStatus {
  id: string;
  /** Text is as deliberate as one line: a wheel that it starts goes on turning once it is all sent. */
  kind: 'text' | 'file' | 'repeat';
  title: string;
  /** From 0 to 1. */
  sentShare: number;
  isWaiting: boolean;
}

export interface Job {
  input: Input;
  show(change: Partial<JobStatus>): void;
  /** Does nothing if the job has been ended meanwhile. */
  run(steps: Steps): void;
  isOpen(): boolean;
  abandon(): void;
}

/** What the Terminal sends over time. Each job is an input, so Stop and a lost device end it. */
export interface Jobs {
  statusesAtom: Atom<JobStatus[]>;
  isBusyAtom: Atom<boolean>;
  /** That a file is all sent, or why a job ended unasked. */
  outcomeAtom: Atom<{ message: string; isFailure: boolean } | null>;
  dismissOutcome(): void;
  has(id: string): boolean;
  open(job: Pick<JobStatus, 'id' | 'kind' | 'title'>): Job;
  cancel(id: string): void;
}

interface OpenJob {
  input: Input;
  status: JobStatus;
  wake?(): void;
  cancelTimer?: Cancel;
}

export function createJobs({ clock, atoms, log, connection, motion }: Context): Jobs {
  const jobs = new Map<string, OpenJob>();
  const statusesAtom = atom<JobStatus[]>([]);
  const isBusyAtom = atom(false);
  const outcomeAtom = atom<{ message: string; isFailure: boolean } | null>(null);

  const publish = (): void =>
    atoms.set(
      statusesAtom,
      [...jobs.values()].map(({ status }) => status),
    );
  const publishSoon = createDeferred(clock, SHOW_DELAY_MS, publish);
  const isOpen = (job: OpenJob): boolean => jobs.get(job.status.id) === job;

  /** With no outcome, someone has ended it on purpose. */
  function end(job: OpenJob, outcome?: Result): void {
    if (!isOpen(job)) return;
    const { id, kind, title } = job.status;
    jobs.delete(id);
    job.cancelTimer?.();
    publish();
    atoms.set(isBusyAtom, jobs.size > 0);
    if (!outcome || (outcome.ok && kind === 'text')) return;
    motion.releaseWheels(job.input);
    const message = outcome.ok
      ? `Sent ${title}`
      : `Sending ${title} ended early: ${outcome.reason}`;
    if (!outcome.ok) log.note('error', message);
    atoms.set(outcomeAtom, { message, isFailure: !outcome.ok });
  }

  function run(job: OpenJob, steps: Steps): void {
    // What a step sends may stir the wire, and a generator cannot be entered twice.
    job.wake = undefined;
    if (!isOpen(job)) return;
    job.cancelTimer?.();
    const step = steps.next();
    if (step.done) return end(job, step.value);
    job.wake = () => run(job, steps);
    if (isOpen(job) && step.value < Infinity) job.cancelTimer = clock.at(step.value, job.wake);
  }

  const wakeAll = (): void => jobs.forEach((job) => job.wake?.());
  motion.events.on('progressed', wakeAll);
  motion.events.on('halted', () => {
    const outcome = connection.isConnected() ? undefined : refuse('the device was disconnected');
    jobs.forEach((job) => end(job, outcome));
  });
  motion.events.on('released', (isGone) => jobs.forEach((job) => isGone(job.input) && end(job)));
  motion.events.on('heard', wakeAll);
  connection.events.on('data', wakeAll);

  return {
    statusesAtom,
    isBusyAtom,
    outcomeAtom,
    dismissOutcome: () => atoms.set(outcomeAtom, null),
    has: (id) => jobs.has(id),
    cancel(id) {
      const job = jobs.get(id);
      if (job) motion.release((input) => input === job.input);
    },
    open(wanted) {
      const input: Input = {
        parent: SCREENS,
        onTaken(channel) {
          if (comesFrom(motion.owners.of(channel), (owner) => owner === input)) return;
          end(job, refuse(`something else moved channel ${channel}`));
        },
      };
      const job: OpenJob = { input, status: { ...wanted, sentShare: 0, isWaiting: false } };
      jobs.set(wanted.id, job);
      atoms.set(isBusyAtom, true);
      atoms.set(outcomeAtom, null);
      publishSoon.request();
      return {
        input,
        run: (steps) => run(job, steps),
        isOpen: () => isOpen(job),
        abandon: () => end(job),
        show(change) {
          job.status = { ...job.status, ...change };
          publishSoon.request();
        },
      };
    },
  };
}
