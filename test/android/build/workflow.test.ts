import { spawnSync } from 'node:child_process';
import { dirname } from 'node:path';
import { inConda } from '../../../scripts/programs';
import { describeWithProgram } from '../../support/real/programs';
import { temporaryFile } from '../../support/real/temporaryFolder';
import { captures, filesIn, MAIN, read, ROOT, run } from './project';

const gradle = read('android/app/build.gradle');

/** Runs the workflow's step as a runner would, and gives the variable that it sets for Gradle. */
function chooseKey(refType: 'branch' | 'tag', keystore: string) {
  const [step] = captures(
    read('.github/workflows/android.yml'),
    /name: Choose the signing key\s+env:\s+.*\s+run: (.*)/g,
  );
  const variables = temporaryFile('');
  const env = {
    PATH: process.env.PATH,
    GITHUB_ENV: variables,
    GITHUB_REF_TYPE: refType,
    KEYSTORE_BASE64: btoa(keystore),
    RUNNER_TEMP: dirname(variables),
  };
  const { status } = spawnSync('bash', ['-c', step], { cwd: ROOT, env });
  const [name, value] = read(variables).trim().split('=');
  return { status, name, value };
}

it.each(['branch', 'tag'] as const)("signs a %s with the repository's key", (refType) => {
  const { status, name, value } = chooseKey(refType, 'a keystore');
  expect([status, read(value)]).toEqual([0, 'a keystore']);
  expect(gradle).toContain(`keystorePath = System.getenv("${name}")`);
});

it('with no key, builds a branch under another id and name', () => {
  const { status, name, value } = chooseKey('branch', '');
  expect(status).toBe(0);
  expect(gradle).toContain(`isTrial = System.getenv("${name}") == "${value}"`);
  expect(gradle).toMatch(/if \(isTrial\) applicationIdSuffix = "\.\w+"/);
  const [label] = captures(read(`${MAIN}/AndroidManifest.xml`), /android:label="\$\{(\w+)\}"/g);
  expect(gradle).toContain(`manifestPlaceholders["${label}"] = isTrial ?`);
});

it('with no key, refuses a release', () => {
  expect(chooseKey('tag', '')).toMatchObject({ status: 1, name: '' });
});

describeWithProgram('actionlint', 'actionlint', () => {
  it('passes the workflows', async () => {
    expect(await run(...inConda('actionlint'), ...filesIn('.github/workflows', /\.yml$/))).toBe('');
  });
});
