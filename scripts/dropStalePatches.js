// patch-package refuses a library that holds an earlier version of its patches, as after `git pull`.
// This removes it, so that npm installs it afresh. It runs before there is anything to run TypeScript.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');

/** Those with several patches, of which patch-package keeps a record. */
const LIBRARIES = ['node_modules/@shopify/flash-list', 'node_modules/react-native-unistyles'];

function isCurrent({ patchFilename, patchContentHash }) {
  const path = join('patches', patchFilename);
  if (!fs.existsSync(path)) return false;
  return createHash('sha256').update(fs.readFileSync(path)).digest('hex') === patchContentHash;
}

for (const library of LIBRARIES) {
  const record = join(library, '.patch-package.json');
  if (fs.existsSync(record) && !JSON.parse(fs.readFileSync(record)).patches.every(isCurrent)) {
    fs.rmSync(library, { recursive: true });
  }
}
