// The programs from outside npm that the install and the tests run. This file and those that set
// things up are JavaScript, because they run before there is anything to run TypeScript.
const { existsSync } = require('node:fs');
const { homedir } = require('node:os');
const { delimiter, join } = require('node:path');

/** One line for each, with its package wherever that is not named like the program. */
const SYSTEM_PROGRAMS = {
  python3: { pacman: 'python' },
  make: {},
  'c++': { apt: 'g++', dnf: 'gcc-c++', pacman: 'gcc' },
  chromium: {},
  git: {},
  nc: { apt: 'netcat-openbsd', dnf: 'netcat', pacman: 'openbsd-netcat' },
  oscsend: { apt: 'liblo-tools', dnf: 'liblo', pacman: 'liblo' },
  ip: { apt: 'iproute2', dnf: 'iproute', pacman: 'iproute2' },
};

/** From conda-forge, since Debian has these too old or not at all. */
const CONDA_PROGRAMS = {
  kotlinc: 'kotlin=2.3',
  ktlint: 'ktlint=1.8',
  actionlint: 'actionlint=1.7',
};

/** Named for its contents, so that a change of version fetches them anew. */
const CONDA_FOLDER = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'servo-terminal',
  Object.values(CONDA_PROGRAMS).join('_').replaceAll('=', '-'),
);
const CONDA_COMPLETE = join(CONDA_FOLDER, '.complete');

/** In CI, a check that lacks its program fails, where elsewhere it is skipped. */
const MAY_SKIP = !process.env.CI;

// Debian keeps these two off an ordinary user's PATH.
const onPath = (name) =>
  [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin', '/sbin']
    .map((folder) => join(folder, name))
    .find(existsSync);

function findChromium() {
  if (process.env.CHROMIUM) return process.env.CHROMIUM;
  const installed = ['chromium', 'chromium-browser', 'google-chrome'].map(onPath);
  // A snap has a /tmp of its own, where the tests cannot find what it downloads.
  const isSnap = (path) => existsSync('/snap/chromium') && path.includes('chromium');
  return (
    installed.find((path) => path && !isSnap(path)) ??
    [require('playwright-core').chromium.executablePath()].find(existsSync)
  );
}

/** The program's path, or undefined. */
function findProgram(name) {
  if (name === 'chromium') return findChromium();
  const isFromConda = name in CONDA_PROGRAMS && existsSync(CONDA_COMPLETE);
  return isFromConda ? join(CONDA_FOLDER, 'bin', name) : onPath(name);
}

/** The words that start one of conda's programs, which fail outside their environment. */
const inConda = (name) =>
  existsSync(CONDA_COMPLETE) ? ['micromamba', 'run', '--prefix', CONDA_FOLDER, name] : [name];

module.exports = {
  CONDA_COMPLETE,
  CONDA_FOLDER,
  CONDA_PROGRAMS,
  MAY_SKIP,
  SYSTEM_PROGRAMS,
  findProgram,
  inConda,
};
