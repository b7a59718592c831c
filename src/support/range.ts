export interface Range {
  min: number;
  max: number;
}

export const isWithin = (value: number, range: Range): boolean =>
  value >= range.min && value <= range.max;

export function clamp(value: number, { min, max }: Range): number {
  const raised = value <= min ? min : value;
  return raised > max ? max : raised;
}

export function toward(from: number, to: number, mostStep: number): number {
  if (to - from > mostStep) return from + mostStep;
  return from - to > mostStep ? from - mostStep : to;
}

export const outside = (subject: string, value: unknown, range: Range): string =>
  `${subject} ${String(value)} is outside ${range.min}${range.min < 0 ? ' to ' : '-'}${range.max}`;
