import { refuse, type Refusal } from '../support/result';

const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1_000_000;
export const MAX_SEQUENCES_PER_FILE = 1000;

export const findSizeFault = (sizeBytes: number): Refusal | null =>
  sizeBytes > MAX_FILE_BYTES ? refuse(`the file is larger than ${MAX_FILE_MB} MB`) : null;

/** More than any real file within the size limit has. */
const MAX_NODES = 2_000_000;

/** Millions of empty tags or objects would take gigabytes to parse, so `opener` is counted first. */
export function findNodeCountFault(text: string, opener: RegExp): Refusal | null {
  const next = new RegExp(opener, 'g');
  for (let count = 1; next.test(text); count++) {
    if (count > MAX_NODES) return refuse(`the file has more than ${MAX_NODES} tags or objects`);
  }
  return null;
}
