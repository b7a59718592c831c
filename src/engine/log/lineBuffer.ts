import type { LogLine } from './logLine';

/** The share of the log that old errors may hold on to. */
const ERROR_SHARE = 0.1;
/** Trimming waits for this much excess, so that adding a line costs a constant on average. */
const SLACK_SHARE = 0.125;

export interface LineBuffer {
  add(line: LogLine): void;
  /** Oldest first, and at most `maxLines`. */
  snapshot(): LogLine[];
  /** Removes a recent line. False if it has gone already. */
  takeBack(line: LogLine): boolean;
  addedCount(): number;
  errorCount(): number;
  clear(): void;
}

/** The newest lines, and before them the newest errors that those would have pushed out. */
export function createLineBuffer(maxLines: () => number): LineBuffer {
  let lines: LogLine[] = [];
  let oldErrors: LogLine[] = [];
  let trimAtLength = 0;
  let addedCount = 0;
  let newErrorCount = 0;

  function trim(): void {
    const limit = maxLines();
    const errorLimit = Math.ceil(limit * ERROR_SHARE);
    trimAtLength = limit * (1 + SLACK_SHARE);
    let dropped = 0;
    while (Math.min(oldErrors.length, errorLimit) + lines.length - dropped > limit) {
      const line = lines[dropped++] as LogLine;
      if (line.dir !== 'error') continue;
      oldErrors.push(line);
      newErrorCount--;
    }
    if (dropped > 0) lines = lines.slice(dropped);
    if (oldErrors.length > errorLimit) oldErrors = oldErrors.slice(-errorLimit);
  }

  return {
    addedCount: () => addedCount,
    add(line) {
      addedCount++;
      if (line.dir === 'error') newErrorCount++;
      if (lines.push(line) >= trimAtLength) trim();
    },
    takeBack(line) {
      const at = lines.lastIndexOf(line);
      if (at >= 0) addedCount -= lines.splice(at, 1).length;
      return at >= 0;
    },
    snapshot() {
      trim();
      return oldErrors.concat(lines);
    },
    errorCount() {
      trim();
      return oldErrors.length + newErrorCount;
    },
    clear() {
      lines = [];
      oldErrors = [];
      newErrorCount = 0;
    },
  };
}
