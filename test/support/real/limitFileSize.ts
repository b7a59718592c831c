import { execFileSync } from 'node:child_process';

/** From now on the process finds the disk full for any file past this size. */
export function limitFileSize(processId: number, sizeBytes: number) {
  const limit = `prlimit(${processId}, RLIMIT_FSIZE, (${sizeBytes}, ${sizeBytes}))`;
  execFileSync('python3', ['-c', `from resource import *; ${limit}`]);
}
