import { execFileSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeWithProgram } from '../support/real/programs';
import { temporaryFolder } from '../support/real/temporaryFolder';

const MEND = 'scripts/mendGlobalGitInstall.js';

describeWithProgram('git', 'a global install from a git URL', () => {
  // The real package takes minutes and the network. This one is built in the same way, from a tool
  // that only the build needs and a library that the command needs.
  it('is built with its tools, and keeps its libraries', () => {
    const ownSettings = Object.entries(process.env).filter(([name]) => !name.startsWith('npm_'));
    const env = {
      ...Object.fromEntries(ownSettings),
      npm_config_cache: temporaryFolder(),
      npm_config_offline: 'true',
    };
    const run = (cwd: string, program: string, ...args: string[]) =>
      execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' }).trim();

    function writePackage(manifest: object, files: Record<string, string>) {
      const folder = temporaryFolder();
      const all = { ...files, 'package.json': JSON.stringify({ version: '1.0.0', ...manifest }) };
      for (const [name, text] of Object.entries(all)) writeFileSync(join(folder, name), text);
      return folder;
    }

    function packed(name: string) {
      const folder = writePackage({ name }, { 'index.js': `module.exports = '${name}';` });
      return { [name]: `file:${join(folder, run(folder, 'npm', 'pack', '--silent'))}` };
    }

    const project = writePackage(
      {
        name: 'sample',
        bin: 'cli.js',
        scripts: { prepare: `node ${MEND} && node -p "require('tool')" > built.txt` },
        dependencies: packed('library'),
        devDependencies: packed('tool'),
      },
      {
        '.gitignore': 'node_modules',
        'cli.js': `#!/usr/bin/env node
        console.log(require('library'), require('fs').readFileSync(__dirname + '/built.txt', 'utf8'));`,
      },
    );
    cpSync(MEND, join(project, MEND));
    run(project, 'npm', 'install', '--ignore-scripts');
    run(project, 'git', 'init');
    run(project, 'git', 'add', '.');
    run(project, 'git', '-c', 'user.name=test', '-c', 'user.email=', 'commit', '-m', 'sample');

    const prefix = temporaryFolder();
    const flags = ['--global', `--prefix=${prefix}`, '--allow-scripts=sample'];
    run(prefix, 'npm', 'install', ...flags, `git+file://${project}`);

    expect(run(prefix, join(prefix, 'bin/sample'))).toBe('library tool');
  }, 180_000);
});
