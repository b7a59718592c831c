import type { Plot } from '../../model/log';
import type { Work } from '../../support/work';
import { LINES_PER_STEP, type LogLine } from './logLine';

export const PLOT_SAMPLES = 200;
export const MAX_SERIES = 8;
/** Bounds the work on a log that holds no numbers. */
const MAX_LINES_READ = 2000;

const NUMBER = /^[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?$/i;
// What Arduino's print() gives for a float that it cannot show.
const NOT_A_NUMBER = /^-?(?:nan|inf|ovf)$/i;

type Sample = ReadonlyMap<string, number>;

function splitFields(text: string): string[] {
  const parts = text.replace(/: +/g, ':').split(/[,\t]/);
  // Between commas or tabs, a label may hold spaces.
  const isOneField = (part: string): boolean => parts.length > 1 && part.split(':').length === 2;
  return parts
    .flatMap((part) => (isOneField(part) ? part.trim() : part.split(' ')))
    .filter((field) => field !== '');
}

/** Reads `a:1 b:2` or `1,2`, as the Arduino Serial Plotter does. Null for a line of prose. */
export function parseSample(text: string): Sample | null {
  const sample = new Map<string, number>();
  for (const [column, field] of splitFields(text).entries()) {
    const colon = field.indexOf(':');
    const value = field.slice(colon + 1);
    if (NUMBER.test(value) && Number.isFinite(Number(value))) {
      sample.set(colon > 0 ? field.slice(0, colon) : `value ${column + 1}`, Number(value));
    } else if (colon < 0 && !NOT_A_NUMBER.test(value)) {
      return null;
    }
  }
  return sample.size > 0 ? sample : null;
}

const parsed = new WeakMap<LogLine, Sample | null>();

function sampleOf(line: LogLine): Sample | null {
  // Part of a line may hold part of a number.
  if (line.dir !== 'in' || !line.isEnded || line.isContinuation) return null;
  if (!parsed.has(line)) parsed.set(line, parseSample(line.text));
  return parsed.get(line) ?? null;
}

function* newestSamplesFirst(lines: readonly LogLine[]): Work<Sample[]> {
  const samples: Sample[] = [];
  const oldest = Math.max(0, lines.length - MAX_LINES_READ);
  for (let index = lines.length - 1; index >= oldest && samples.length < PLOT_SAMPLES; index--) {
    const sample = sampleOf(lines[index] as LogLine);
    if (sample) samples.push(sample);
    if (index % LINES_PER_STEP === 0) yield;
  }
  return samples;
}

/** The newest numbers that the device printed, or null if there are none. */
export function* plotLines(lines: readonly LogLine[]): Work<Plot | null> {
  const samples = yield* newestSamplesFirst(lines);
  const byLabel = new Map<string, Plot['series'][number]>();
  let min = Infinity;
  let max = -Infinity;
  for (const [age, sample] of samples.entries()) {
    for (const [label, value] of sample) {
      if (!byLabel.has(label) && byLabel.size < MAX_SERIES) {
        byLabel.set(label, { label, values: samples.map(() => null), latest: value });
      }
      const series = byLabel.get(label);
      if (!series) continue;
      series.values[samples.length - 1 - age] = value;
      min = Math.min(min, value);
      max = Math.max(max, value);
    }
  }
  // Sorted, so that a series keeps its colour when labels take turns on separate lines.
  const series = [...byLabel.values()].sort((a, b) => (a.label < b.label ? -1 : 1));
  return series.length > 0 ? { series, min, max } : null;
}
