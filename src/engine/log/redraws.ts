import type { LogLine } from './logLine';

const PERCENTAGE = /(\d{1,3}(?:\.\d{1,4})?) ?%/;
// In brackets, or of Unicode's blocks.
const BAR = /[[|][#=>*.\- ]{4,}[\]|]|\xe2\x96[\x88-\x93]/;
/** A percentage that starts higher may be a reading, such as humidity. */
const HIGHEST_START_PERCENT = 10;

const percentOf = ({ raw }: LogLine): number => Number(PERCENTAGE.exec(raw)?.[1]);
const wordsOf = ({ raw }: LogLine): string | undefined => raw.match(/\b[a-z]+\b/gi)?.join();

/**
 * Tells a CR that draws a row again from one that ends a line. Where that is in doubt the row
 * stays, since a flood is a smaller harm than a hidden reading.
 */
export interface Redraws {
  /** Takes the device's newest row whenever it grows. As it ends, gives the row that it has drawn over. */
  noteGrowth(line: LogLine): LogLine | null;
  /** The row that the newest draws over so far. The rest of its line may yet change that. */
  covered(): LogLine | null;
  /** The next row draws over none: it answers a write, or the log was cleared. */
  startAfresh(): void;
}

export function watchRedraws(): Redraws {
  let newest: LogLine | null = null;
  let endedByCr: LogLine | null = null;
  let endsLinesWithLf = false;
  let lastRedrawer: LogLine | null = null;

  function drawsOver(before: LogLine, line: LogLine): boolean {
    if (BAR.test(before.raw) && BAR.test(line.raw)) return true;
    const [from, to] = [percentOf(before), percentOf(line)];
    const hasSameWords = wordsOf(before) === wordsOf(line);
    if (endsLinesWithLf) return hasSameWords || to >= from;
    return hasSameWords && to >= from && (before === lastRedrawer || from <= HIGHEST_START_PERCENT);
  }

  const covered = (): LogLine | null =>
    endedByCr && newest && drawsOver(endedByCr, newest) ? endedByCr : null;

  return {
    covered,
    startAfresh: () => void (newest = endedByCr = null),
    noteGrowth(line) {
      if (line !== newest) endedByCr = newest?.raw.endsWith('\r') ? newest : null;
      newest = line;
      endsLinesWithLf ||= line.raw.endsWith('\n');
      const before = line.isEnded && covered();
      if (!before) return null;
      endedByCr = null;
      lastRedrawer = line;
      return before;
    },
  };
}
