import { findProgram, MAY_SKIP } from '../../../scripts/programs';

/** With an obstacle, these checks are skipped aloud. */
export function describeUnless(obstacle: string | null, title: string, checks: () => void) {
  if (!obstacle) return describe(title, checks);
  process.stderr.write(`Skipped "${title}": ${obstacle}.\n`);
  describe.skip(title, checks);
}

/** Checks that need one of the programs in scripts/programs.js. In CI they are never skipped. */
export function describeWithProgram(name: string, title: string, checks: () => void) {
  const isSkipped = MAY_SKIP && !findProgram(name);
  describeUnless(isSkipped ? `${name} is not installed` : null, title, checks);
}
