import type { Plot } from '../../../model/terminal/log';

/** Keeps a trace at its highest or lowest clear of the frame. */
const INSET_DP = 6;

/** An SVG path through the values. It runs on across gaps, since labels may take turns on separate lines. */
export function tracePath(
  values: readonly (number | null)[],
  { min, max }: Pick<Plot, 'min' | 'max'>,
  { width, height }: { width: number; height: number },
): string {
  // Halved, so that the widest range of doubles does not overflow.
  const halfRange = max / 2 - min / 2;
  const points: string[] = [];
  for (const [index, value] of values.entries()) {
    if (value === null) continue;
    const fraction = halfRange > 0 ? (max / 2 - value / 2) / halfRange : 0.5;
    const x = (index / Math.max(1, values.length - 1)) * width;
    const y = INSET_DP + fraction * (height - 2 * INSET_DP);
    points.push(`${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
  }
  // The last stroke makes a lone point visible.
  return `M${points.join('L')}h2`;
}
