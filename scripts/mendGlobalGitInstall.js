// To prepare `npm install --global <git URL>`, npm runs a second `npm install` in a temporary clone
// and lets it inherit --global. That one fetches no build tools, and swaps the half-made install
// for a link to the clone, which is about to be deleted. This undoes both. In any other install it
// does nothing. It is JavaScript because nothing is there yet to run TypeScript.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { join } = require('node:path');
const { name } = require('../package.json');

const { npm_config_global, npm_execpath, _PACOTE_NO_PREPARE_: preparedUrls } = process.env;

// It also passes on --include=dev, which would outrank --omit=dev, and --allow-scripts, which
// `npm ci` refuses.
const env = { ...process.env, npm_config_include: '', npm_config_allow_scripts: '' };

const npm = (...args) =>
  execFileSync(process.execPath, [npm_execpath, ...args], { env, encoding: 'utf8' }).trim();

const installInto = (folder, selection) =>
  npm('ci', '--global=false', `--prefix=${folder}`, selection, '--ignore-scripts');

function mend(clone, target) {
  fs.unlinkSync(target);
  fs.mkdirSync(target);
  installInto(clone, '--include=dev');
  // The first npm had unpacked these, and will still run their install scripts.
  for (const file of ['package.json', 'package-lock.json']) {
    fs.copyFileSync(join(clone, file), join(target, file));
  }
  installInto(target, '--omit=dev');
  fs.unlinkSync(join(target, 'package-lock.json'));
}

if (preparedUrls && npm_config_global === 'true') {
  const clone = fs.realpathSync('.');
  const target = join(npm('root', '--global'), name);
  if (fs.existsSync(target) && fs.realpathSync(target) === clone) mend(clone, target);
}
