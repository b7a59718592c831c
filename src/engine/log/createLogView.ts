import type { LogRequest, ShownLog, ShownRow } from '../../model/log';
import type { Clock } from '../../ports/clock';
import type { Cancel } from '../../support/cancel';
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
  /** The newest rows that pass the search and fit a clipboard. */
  copy(): Promise<Copied>;
}

export function createLogView(log: Log, clock: Clock): LogView {
  let last:
    { request: LogRequest; lines: LogLine[]; found: LogLine[]; shown: ShownLog } | undefined;
  let watcher: { request: LogRequest; onChange(): void } | null = null;
  let isBusy = false;
  let isStale = false;

  function* look(request: LogRequest): Work<typeof last> {
    const { isPaused, skip, take } = request;
    const lines = isPaused && last ? last.lines : log.lines();
    const { found, marked } = yield* search(lines, request);
    const rows: ShownRow[] = [];
    for (let age = skip; age < Math.min(skip + take, found.length); age++) {
      rows.push(toRow(found.at(-1 - age)!, request, marked));
      if (rows.length % LINES_PER_STEP === 0) yield;
    }
    const plot = request.hasPlot ? yield* plotLines(found) : null;
    const newestId = lines.at(-1)?.id ?? 0;
    const shown = { skip, rows, count: found.length, newestId, plot };
    return { request, lines, found, shown };
  }

  function* copy(): Work<Copied> {
    if (!last?.found.length) return refuse('there is nothing to copy');
    const { found, request } = last;
    const texts: string[] = [];
    for (let length = 0; texts.length < found.length;) {
      const text = formatLine(found.at(-1 - texts.length)!, request);
      if ((length += text.length) > MAX_COPY_LENGTH) break;
      if (texts.push(text) % LINES_PER_STEP === 0) yield;
    }
    const count = texts.length;
    return ok({ text: texts.reverse().join(''), count, isWhole: count === found.length });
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
    copy: () => runInSlices(clock, copy()),
  };
}
