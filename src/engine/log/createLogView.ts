import type { LogRequest, ShownLog, ShownRow } from '../../model/terminal/log';
import type { Clock } from '../../ports/clock';
import type { Cancel } from '../../support/cancel';
import type { Range } from '../../support/range';
import { ok, refuse, type Result } from '../../support/result';
import type { Work } from '../../support/work';
import { runInSlices } from '../timing/slices';
import type { Log } from './createLog';
import { formatLine, toRow } from './formatLine';
import { LINES_PER_STEP, type LogLine } from './logLine';
import { plotLines } from './plot';
import { search } from './search';

/** Android passes the clipboard through a buffer of 1 MB, at two bytes a character. */
export const MAX_COPY_LENGTH = 250_000;

type Copied = Result<{ text: string; count: number; isWhole: boolean }>;

/** One screen's view of the log. It does no work unless it is watched. */
export interface LogView {
  watch(request: LogRequest, onChange: () => void): Cancel;
  shown(): ShownLog | null;
  /** The newest rows that fit a clipboard, of those listed at these places or of all that are. */
  copy(places: Range | null): Promise<Copied>;
}

interface Look {
  request: LogRequest;
  /** The log as it was, which a paused view goes on reading. */
  held: { usual: LogLine[]; redrawn: LogLine[]; routine: LogLine[]; addedCount: number };
  listed: LogLine[];
  shown: ShownLog;
}

function* merge(some: LogLine[], others: LogLine[]): Work<LogLine[]> {
  const all: LogLine[] = [];
  for (let at = 0, otherAt = 0; ;) {
    const line = some[at];
    const other = others[otherAt];
    if (!line || !other) return all.concat(some.slice(at), others.slice(otherAt));
    if (line.id < other.id) at++;
    else otherAt++;
    if (all.push(line.id < other.id ? line : other) % LINES_PER_STEP === 0) yield;
  }
}

function* copy(lines: LogLine[], request: LogRequest): Work<Copied> {
  const texts: string[] = [];
  for (let length = 0; texts.length < lines.length;) {
    const text = formatLine(lines.at(-1 - texts.length)!, request);
    if ((length += text.length) > MAX_COPY_LENGTH) break;
    if (texts.push(text) % LINES_PER_STEP === 0) yield;
  }
  const count = texts.length;
  return ok({ text: texts.reverse().join(''), count, isWhole: count === lines.length });
}

export function createLogView(log: Log, clock: Clock): LogView {
  let last: Look | undefined;
  let watcher: { request: LogRequest; onChange(): void } | null = null;
  let isBusy = false;
  let isStale = false;

  const hold = (): Look['held'] => ({
    usual: log.lines(),
    redrawn: log.lines('redrawn'),
    routine: log.lines('routine'),
    addedCount: log.addedCount(),
  });

  function* look(request: LogRequest): Work<Look> {
    const { isPaused, isHex, hasRoutine, hasPlot, match, take } = request;
    const held = isPaused && last ? last.held : hold();
    let lines = held.usual;
    if (isHex) lines = yield* merge(lines, held.redrawn);
    if (hasRoutine) lines = yield* merge(lines, held.routine);
    const { found, marked } = yield* search(lines, request);

    const chosen = match === null ? undefined : found[match];
    const matchPlace = chosen ? lines.indexOf(chosen) : null;
    const listed = chosen ? lines : found;
    const count = listed.length;
    const skip = request.skip ?? Math.max(0, count - (matchPlace ?? count) - Math.ceil(take / 2));
    const rows: ShownRow[] = [];
    for (let age = skip; age < Math.min(skip + take, count); age++) {
      rows.push(toRow(listed.at(-1 - age)!, request, marked));
      yield;
    }
    const plot = hasPlot ? yield* plotLines(found) : null;
    const { addedCount } = held;
    const shown = { skip, rows, count, matchCount: found.length, matchPlace, addedCount, plot };
    return { request, held, listed, shown };
  }

  /** One look at a time, and always one after the last change. */
  async function refresh(): Promise<void> {
    isStale = true;
    if (isBusy) return;
    isBusy = true;
    while (isStale && watcher) {
      isStale = false;
      last = await runInSlices(clock, look(watcher.request));
      watcher?.onChange();
    }
    isBusy = false;
  }

  return {
    watch(request, onChange) {
      const own = (watcher = { request, onChange });
      const unwatch = request.isPaused ? null : log.onChange(() => void refresh());
      void refresh();
      return () => {
        unwatch?.();
        if (watcher === own) watcher = null;
      };
    },
    shown: () => last?.shown ?? null,
    async copy(places) {
      if (!last?.listed.length) return refuse('there is nothing to copy');
      const lines = places ? last.listed.slice(places.min, places.max + 1) : last.listed;
      return runInSlices(clock, copy(lines, last.request));
    },
  };
}
