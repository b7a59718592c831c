// patch-package refuses a library that holds an earlier version of its patches, as after `git pull`.
// This removes it, so that npm installs it afresh. It runs before there is anything to run TypeScript.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');

const LIBRARY = 'node_modules/react-native-unistyles';
const RECORD = join(LIBRARY, '.patch-package.json');

function isCurrent({ patchFilename, patchContentHash }) {
  const path = join('patches', patchFilename);
  if (!fs.existsSync(path)) return false;
  return createHash('sha256').update(fs.readFileSync(path)).digest('hex') === patchContentHash;
}

if (fs.existsSync(RECORD) && !JSON.parse(fs.readFileSync(RECORD)).patches.every(isCurrent)) {
  fs.rmSync(LIBRARY, { recursive: true });
}
