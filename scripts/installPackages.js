// Installs and builds. With --if-absent it leaves an existing install alone.
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const { installSystemPrograms, missingOf } = require('./installPrograms');

/** better-sqlite3 is compiled wherever no ready-made binary can be downloaded. */
const COMPILERS = ['python3', 'make', 'c++'];

function npmInstall() {
  const args = ['install', '--include=dev', '--no-save', '--no-audit', '--no-fund'];
  const npm = spawnSync(process.execPath, [process.env.npm_execpath, ...args], {
    stdio: 'inherit',
  });
  return npm.status === 0;
}

function installPackages() {
  if (npmInstall()) return true;
  if (missingOf(COMPILERS).length === 0) return false;
  if (installSystemPrograms(COMPILERS, 'to compile SQLite').length === 0) return npmInstall();
  console.error(
    'If SQLite failed to compile, install the tools listed at',
    'https://github.com/nodejs/node-gyp#installation and try again.',
  );
  return false;
}

const isWanted = !process.argv.includes('--if-absent') || !existsSync('node_modules');
if (isWanted && !installPackages()) process.exitCode = 1;
