import { refuse, type Refusal } from '../support/result';

const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1_000_000;
export const MAX_SEQUENCES_PER_FILE = 1000;

export const findSizeFault = (sizeBytes: number): Refusal | null =>
  sizeBytes > MAX_FILE_BYTES ? refuse(`the file is larger than ${MAX_FILE_MB} MB`) : null;
