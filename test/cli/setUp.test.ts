import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONDA_PROGRAMS, SYSTEM_PROGRAMS } from '../../scripts/programs';
import { temporaryFolder } from '../support/real/temporaryFolder';

const ALL = Object.keys({ ...SYSTEM_PROGRAMS, ...CONDA_PROGRAMS });

/** Runs what precedes `npm test`, with a PATH of empty scripts that lacks one program. */
function setUp(missing: string, scripts: Record<string, string>, env = {}) {
  const folder = temporaryFolder();
  for (const name of [...ALL.filter((one) => one !== missing), ...Object.keys(scripts)]) {
    writeFileSync(join(folder, name), `#!/bin/sh\n${scripts[name] ?? ''}`, { mode: 0o755 });
  }
  const { status, stdout, stderr } = spawnSync(process.execPath, ['scripts/installTestPrograms'], {
    env: { PATH: folder, XDG_CACHE_HOME: folder, ...env },
  });
  return [status, `${stdout}${stderr}`];
}

it('on Debian, installs what is missing and says so', () => {
  const installNc = 'case "$*" in *install*netcat-openbsd) : > "$PATH/nc";; esac';
  expect(setUp('nc', { apt: '', env: installNc, sudo: installNc })).toEqual([
    0,
    expect.stringMatching(/^Installing nc, .*\n.* update\n.* install .*netcat-openbsd\n$/),
  ]);
});

it.each([
  ['python3', 'pacman', {}, 1, /cannot run without python3.*\n +sudo pacman -S --needed python\n$/],
  ['nc', 'dnf', {}, 0, /skipped without nc.*\n +sudo dnf install netcat\n$/],
  ['nc', 'dnf', { CI: 'true' }, 1, /cannot run without nc/],
  ['ktlint', 'dnf', { CI: 'true' }, 1, /cannot run without ktlint. Install micromamba/],
])('without %s, with %s and %j, names the remedy', (missing, installer, env, status, words) => {
  expect(setUp(missing, { [installer]: '' }, env)).toEqual([status, expect.stringMatching(words)]);
});
