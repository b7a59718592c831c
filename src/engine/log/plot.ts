import type { Plot } from '../../model/terminal/log';
import type { Work } from '../../support/work';
import { LINES_PER_STEP, type LogLine } from './logLine';

export const PLOT_SAMPLES = 200;
export const MAX_SERIES = 8;
/** Bounds the work on a log that holds no numbers. */
const MAX_LINES_READ = 2000;

const NUMBER = /^[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?$/i;
// What Arduino's print() gives for a float that it cannot show.
const NOT_A_NUMBER = /^-?(?:nan|inf|ovf)$/i;
// An ESP's boot ROM and its system log, parts of which look like labelled numbers.
const BOOT_TEXT = /^(?:(?:rst|load):0x|configsip:|mode:\w+, clock div:|[EWIDV] \(\d+\) )/;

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
  if (BOOT_TEXT.test(text)) return null;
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

/** The newest labels that have come twice. A stray or half-received line makes its own only once. */
function* recurringLabels(samples: readonly Sample[]): Work<string[]> {
  const seen = new Set<string>();
  const recurring = new Set<string>();
  for (const sample of samples) {
    for (const label of sample.keys()) (seen.has(label) ? recurring : seen).add(label);
    yield;
  }
  // Sorted, so that a series keeps its colour when labels take turns on separate lines.
  return [...recurring].slice(0, MAX_SERIES).sort();
}

/** The newest numbers that the device printed, or null if there are none. */
export function* plotLines(lines: readonly LogLine[]): Work<Plot | null> {
  const all = yield* newestSamplesFirst(lines);
  const labels = yield* recurringLabels(all);
  const samples = all.filter((sample) => labels.some((label) => sample.has(label))).reverse();
  const plot: Plot = { series: [], min: Infinity, max: -Infinity };
  for (const label of labels) {
    const values = samples.map((sample) => sample.get(label) ?? null);
    const numbers = values.filter((value) => value !== null);
    plot.series.push({ label, values, latest: numbers.at(-1)! });
    plot.min = Math.min(plot.min, ...numbers);
    plot.max = Math.max(plot.max, ...numbers);
  }
  return labels.length > 0 ? plot : null;
}
