import { bytecode } from './bytecode';
import { NO_HERMES } from './programs';

/** Jest runs this before its workers start, which would otherwise each build the bundle. */
export default async function prebuild() {
  if (!NO_HERMES) await bytecode();
}
