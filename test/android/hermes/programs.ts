import { join } from 'node:path';
import { ROOT } from '../build/project';

const FOLDERS = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const machine = `${process.platform} ${process.arch}`;

export const BIN_FOLDER = FOLDERS[machine];

/** Why nothing can run on Hermes here, or null where it can. */
export const NO_HERMES = BIN_FOLDER ? null : `hermes-engine-cli has no Hermes for ${machine}`;

export const programPath = (name: 'hermes' | 'hermesc') =>
  join(ROOT, 'node_modules/hermes-engine-cli', BIN_FOLDER, name);

/** Makes `hermesc` compile a file as a module that a running program can load. */
export const AS_MODULE = ['-w', '-commonjs', '-emit-binary'];
