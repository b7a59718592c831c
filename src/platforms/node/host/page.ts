import type { BirpcReturn } from 'birpc';
import type { HostFunctions, PageFunctions } from '../../shared/hostProtocol';

export type Page = BirpcReturn<PageFunctions, HostFunctions>;

/** Finds what a handle stands for, or says that it is closed. */
export function opened<Value>(all: Map<number, Value>, handle: number, subject: string): Value {
  const value = all.get(handle);
  if (value === undefined) throw new Error(`The ${subject} is closed`);
  return value;
}
