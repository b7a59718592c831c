import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { inConda } from '../../../scripts/programs';
import { describeWithProgram } from '../../support/real/programs';
import { captures, filesIn, MAIN, read, run, SLOW_MS } from './project';

const JVM_SOURCES = `${MAIN}/java/app/servoterminal/jvm`;
const JVM_TESTS = 'test/android/kotlin';

describeWithProgram('kotlinc', 'the Kotlin that needs only the JVM', () => {
  const tests = filesIn(JVM_TESTS, /Test\.kt$/).flatMap((path) =>
    captures(read(path), /@Test\s+fun `(.+?)`/g).map((name) => [basename(path, '.kt'), name]),
  );
  let outcomes: string[];

  beforeAll(async () => {
    const folder = mkdtempSync(join(tmpdir(), 'servo-kotlin-'));
    const [, version] = read('android/build.gradle').match(/kotlinVersion = "(\d+\.\d+)/);
    try {
      // The script runner knows where this installation keeps its jars.
      const home = await run(...inConda('kotlin'), '-e', 'System.getProperty("kotlin.home")');
      const testJar = join(home.trim(), 'lib/kotlin-test.jar');
      const asInTheApp = ['-language-version', version, '-api-version', version];
      await run(
        ...inConda('kotlinc'),
        ...asInTheApp,
        '-cp',
        testJar,
        '-d',
        folder,
        JVM_SOURCES,
        JVM_TESTS,
      );
      const classes = new Set(tests.map(([className]) => className));
      const main = 'app.servoterminal.jvm.HarnessKt';
      outcomes = (
        await run(...inConda('kotlin'), '-cp', folder, '-cp', testJar, main, ...classes)
      ).split('\n');
    } finally {
      rmSync(folder, { recursive: true });
    }
  }, SLOW_MS);

  it.each(tests)('%s: %s', (className, name) => {
    const prefix = `${className}\t${name}\t`;
    expect(outcomes.find((line) => line.startsWith(prefix))).toBe(`${prefix}passed`);
  });
});

describeWithProgram('ktlint', 'ktlint', () => {
  it(
    'parses and passes all the Kotlin',
    async () => {
      const patterns = ['android/app/src/**/*.kt', `${JVM_TESTS}/*.kt`];
      expect(await run(...inConda('ktlint'), '--log-level=error', ...patterns)).toBe('');
    },
    SLOW_MS,
  );
});

describeWithProgram('actionlint', 'actionlint', () => {
  it('passes the workflows', async () => {
    expect(await run(...inConda('actionlint'), ...filesIn('.github/workflows', /\.yml$/))).toBe('');
  });
});
