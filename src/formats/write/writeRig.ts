import * as v from 'valibot';
import { RIG_FORMAT, RIG_VERSION, RigFileSchema, type RigFile } from '../rigFile';

/** One section a line: short enough to send, and a changed section shows in a diff. */
export function writeRig(rig: RigFile): string {
  // The schema fixes the order of the keys, so equal rigs give equal bytes.
  const document = { format: RIG_FORMAT, version: RIG_VERSION, ...v.parse(RigFileSchema, rig) };
  const sections = Object.entries(document).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)}`,
  );
  return `{\n${sections.join(',\n')}\n}\n`;
}
