import type { Connection } from '../connection/createConnection';
import type { Question, Reading } from '../drivers/driver';
import type { MotionParts } from './createMotion';

/** An FTDI adapter holds an answer back for 16 ms. One that comes later still counts. */
const PATIENCE_MS = 20;
const TURNAROUND_MS = 0.5;
const EVERY_MS = { moving: 20, still: 100, health: 500, silent: 1000 };
/** How long after each miss a servo is asked again. After one more it counts as silent. */
const RETRY_MS = [0, 0, 250];
/** After raw bytes, the bus and its answers are the Terminal's for this long. */
const TERMINAL_MS = 1000;
/** Once moves have filled the wire for this long, this share of it goes to watching for alarms. */
const STARVED_MS = 250;
const STARVED_SHARE = 0.05;

export interface PolledServo {
  channel: number;
  /** All that it has said. Null until it has answered. */
  reading: Reading | null;
  measuredAtMs: number;
  missCount: number;
  /** When it is next asked something by itself. */
  checkAtMs: number;
  /** Its health has been asked for, since it was found. */
  isChecked: boolean;
  /** Anything else that it says answers somebody's raw bytes. */
  wasAsked: boolean;
}

interface Ask extends Question {
  isForPosition: boolean;
  onEnded?(): void;
}

const longestDue = (servos: PolledServo[], byMs: number): PolledServo | undefined =>
  servos
    .filter(({ checkAtMs }) => checkAtMs <= byMs)
    .sort((a, b) => a.checkAtMs - b.checkAtMs || 0)[0];

export type Poller = ReturnType<typeof createPoller>;

/** Asks servos how they are, one question at a time, in the gaps between moves. */
export function createPoller(
  { clock, events, wiring, wire }: Pick<MotionParts, 'clock' | 'events' | 'wiring' | 'wire'>,
  connection: Connection,
) {
  const servos = new Map<number, PolledServo>();
  const errands: Ask[] = [];
  const round: Ask[] = [];
  let open: { ask: Ask; unheard: Set<number>; busFreeAtMs: number; endsAtMs: number } | null = null;
  let positionsAtMs = -Infinity;
  let hurriesUntilMs = -Infinity;
  let quietUntilMs = -Infinity;
  /** When a question may next go ahead of the moves. */
  let cutsInAtMs = Infinity;

  function servoOf(channel: number): PolledServo {
    const unasked = {
      measuredAtMs: -Infinity,
      checkAtMs: -Infinity,
      isChecked: false,
      wasAsked: false,
    };
    const servo = servos.get(channel) ?? { channel, reading: null, missCount: 0, ...unasked };
    servos.set(channel, servo);
    return servo;
  }

  const isAnswering = ({ reading, missCount }: PolledServo): boolean =>
    !!reading && missCount === 0;
  const isSilent = (servo?: PolledServo): boolean => (servo?.missCount ?? 0) > RETRY_MS.length;
  const isLost = (channel: number): boolean =>
    isSilent(servos.get(channel)) && !!servos.get(channel)?.reading;

  function positionsOf(channels: readonly number[]): Ask[] {
    const questions = channels.length > 0 ? wire.driver().askPositions?.(channels) : [];
    return (questions ?? []).map((question) => ({ ...question, isForPosition: true }));
  }

  function ending(asks: Ask[], onEnded: () => void): Ask[] {
    if (asks.length === 0) onEnded();
    return asks.map((ask, index) => (index === asks.length - 1 ? { ...ask, onEnded } : ask));
  }

  /** One that is in doubt is asked alone, since its silence may keep those after it from answering. */
  function checkOf(servo: PolledServo): Ask[] {
    servo.checkAtMs = clock.nowMs() + EVERY_MS.health;
    if (!isAnswering(servo)) return positionsOf([servo.channel]);
    const questions = wire.driver().askHealth?.(servo.channel) ?? [];
    const asks = questions.map((question) => ({ ...question, isForPosition: false }));
    return ending(asks, () => (servo.isChecked = true));
  }

  function endOpen(): void {
    if (!open) return;
    const { ask, unheard } = open;
    open = null;
    for (const servo of ask.isForPosition ? [...unheard].map(servoOf) : []) {
      servo.checkAtMs = clock.nowMs() + (RETRY_MS[servo.missCount++] ?? EVERY_MS.silent);
      if (servo.missCount === RETRY_MS.length + 1) events.emit('silent', servo.channel);
    }
    ask.onEnded?.();
  }

  /** Writes the next question, unless it would still hold the bus at `untilMs`. Says when to go on. */
  function askNext(plan: () => Ask[], untilMs = Infinity): number | undefined {
    const nowMs = clock.nowMs();
    if (open && nowMs < open.endsAtMs) return open.endsAtMs;
    endOpen();
    if (round.length === 0) round.push(...plan());
    const [ask] = round;
    if (!ask) return undefined;
    const answersMs = ask.answerLength && ask.answerLength * wire.byteMs() + TURNAROUND_MS;
    const crossedAtMs = wire.landsAtMs([ask.frame]) + answersMs;
    if (crossedAtMs > untilMs) return untilMs;
    round.shift();
    cutsInAtMs = nowMs + STARVED_MS;
    for (const channel of ask.channels) servoOf(channel).wasAsked = true;
    const busFreeAtMs = answersMs > 0 ? crossedAtMs : -Infinity;
    open = {
      ask,
      unheard: new Set(ask.channels),
      busFreeAtMs,
      endsAtMs: crossedAtMs + PATIENCE_MS,
    };
    wire.send([ask.frame], { isRoutine: ask.channels.length > 0 });
    events.emit('asked');
    return open.endsAtMs;
  }

  /** Those that are shown, and any other that has ever answered. */
  function polled(): PolledServo[] {
    wiring().shown.forEach(servoOf);
    return [...servos.values()].filter(
      ({ channel, reading }) => reading || wiring().channels.get(channel)?.joint.hidden === false,
    );
  }

  function planRound(): Ask[] {
    const asks = errands.splice(0, 1);
    if (!wiring().profile.hasFeedback) return asks;
    const nowMs = clock.nowMs();
    const all = polled();
    if (nowMs >= positionsAtMs) {
      positionsAtMs = nowMs + (nowMs < hurriesUntilMs ? EVERY_MS.moving : EVERY_MS.still);
      asks.push(...positionsOf(all.filter(isAnswering).map(({ channel }) => channel)));
    }
    const due = longestDue(all, nowMs);
    return due ? [...asks, ...checkOf(due)] : asks;
  }

  /** Only what an alarm needs. It is a missed position that shows silence. */
  function planWatch(): Ask[] {
    const found = wiring().profile.hasFeedback ? polled().filter(({ reading }) => reading) : [];
    const due = longestDue(found, clock.nowMs() - STARVED_MS);
    return due ? [...positionsOf(isAnswering(due) ? [due.channel] : []), ...checkOf(due)] : [];
  }

  const nextRoundMs = (): number =>
    wiring().profile.hasFeedback
      ? Math.min(positionsAtMs, ...polled().map(({ checkAtMs }) => checkAtMs))
      : Infinity;

  const runErrand = (asks: Ask[]): Promise<void> =>
    new Promise((resolve) => {
      errands.push(...ending(connection.isConnected() ? asks : [], resolve));
      events.emit('due');
    });

  events.on('reply', ({ reading }) => {
    const servo = reading && servos.get(reading.channel);
    if (!servo?.wasAsked) return;
    const isAwaited = open?.unheard.delete(servo.channel);
    if (reading?.pulseUs !== undefined || (isAwaited && open?.ask.isForPosition)) {
      if (!servo.reading || isSilent(servo))
        Object.assign(servo, { reading: null, checkAtMs: 0, isChecked: false });
      Object.assign(servo, { missCount: 0, measuredAtMs: clock.nowMs() });
    }
    servo.reading = { ...servo.reading, ...(reading as Reading) };
    if (isAwaited && open?.unheard.size === 0) endOpen();
    events.emit('read', reading as Reading);
  });
  // Right behind a move is where a question is least likely to be in the way of the next.
  events.on('written', () => (positionsAtMs = -Infinity));
  events.on('progressed', () => {
    if (!wire.isMidFrame()) return;
    quietUntilMs = clock.nowMs() + TERMINAL_MS;
    servos.forEach((servo) => (servo.wasAsked = open?.unheard.has(servo.channel) ?? false));
  });
  events.on('reset', () => {
    for (const ask of [open?.ask, ...round.splice(0), ...errands.splice(0)]) ask?.onEnded?.();
    open = null;
    cutsInAtMs = Infinity;
    servos.clear();
  });

  return {
    servos,
    isSilent,
    /** It used to answer, and has stopped. */
    isLost,
    /** Nothing may be written while servos are answering on the same wire. */
    busFreeAtMs: (): number => open?.busFreeAtMs ?? -Infinity,
    keepQuiet: (untilMs: number): void => void (quietUntilMs = untilMs),
    /** Something is moving, so positions are asked for more often. */
    hurry: (): void => void (hurriesUntilMs = clock.nowMs() + EVERY_MS.health),
    /** These resolve once the answers have come, or had their time. */
    measure: (channels: readonly number[]): Promise<void> => runErrand(positionsOf(channels)),
    tell: (frame: Uint8Array): Promise<void> =>
      runErrand([{ frame, channels: [], answerLength: frame.length, isForPosition: false }]),

    /** Uses the idle wire up to that time. Returns when to be called again. */
    fill(untilMs: number): number {
      if (!connection.isConnected() || !wire.driver().askPositions) return untilMs;
      if (clock.nowMs() < quietUntilMs && errands.length === 0)
        return Math.min(untilMs, quietUntilMs);
      return Math.min(untilMs, askNext(planRound, untilMs) ?? nextRoundMs());
    },

    /** Writes a question ahead of the moves, if they have long left no gap. Says whether it did. */
    cutIn(): boolean {
      const nowMs = clock.nowMs();
      if (nowMs < Math.max(cutsInAtMs, quietUntilMs, open?.endsAtMs ?? 0)) return false;
      askNext(planWatch);
      const takesMs = open && open.endsAtMs - PATIENCE_MS - nowMs;
      cutsInAtMs = nowMs + (takesMs ? takesMs / STARVED_SHARE : STARVED_MS);
      return open !== null;
    },

    /** For a move that must know where these are. Returns until when it waits, if it has to. */
    locate(channels: number[], sinceMs: number): number | undefined {
      const isStale = ({ measuredAtMs }: PolledServo): boolean => measuredAtMs < sinceMs;
      const unready = (): PolledServo[] =>
        channels
          .map(servoOf)
          .filter((one) => one.missCount < RETRY_MS.length && (isStale(one) || !one.isChecked));
      function plan(): Ask[] {
        const stale = unready().filter(isStale);
        const together = stale.filter(({ missCount }) => missCount === 0);
        if (stale.length === 0) return unready().flatMap(checkOf);
        return positionsOf(
          (together.length > 0 ? together : stale.slice(0, 1)).map(({ channel }) => channel),
        );
      }
      return unready().length > 0 ? askNext(plan) : undefined;
    },
  };
}
