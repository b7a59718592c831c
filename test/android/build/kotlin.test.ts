import { basename } from 'node:path';
import { describeWithProgram } from '../../support/real/programs';
import { JVM_TESTS, lintKotlin, runJvmTests, typeErrors } from './kotlinTools';
import { captures, filesIn, MAIN, read, SLOW_MS } from './project';

const MOST_UNCHECKED_LINES = 199;

describeWithProgram('kotlinc', 'the Kotlin that needs only the JVM', () => {
  const tests = filesIn(JVM_TESTS, /Test\.kt$/).flatMap((path) =>
    captures(read(path), /@Test\s+fun `(.+?)`/g).map((name) => [basename(path, '.kt'), name]),
  );
  let outcomes: string[];

  beforeAll(async () => {
    const classNames = new Set(tests.map(([className]) => className));
    outcomes = (await runJvmTests([...classNames])).split('\n');
  }, SLOW_MS);

  it.each(tests)('%s: %s', (className, name) => {
    const prefix = `${className}\t${name}\t`;
    expect(outcomes.find((line) => line.startsWith(prefix))).toBe(`${prefix}passed`);
  });
});

describeWithProgram('kotlinc', 'kotlinc, with no class of Android,', () => {
  let errors, plantedErrors;

  beforeAll(async () => {
    const planted = read(`${MAIN}/java/app/servoterminal/modules/AlarmModule.kt`)
      .replace('class AlarmModule', 'class PlantedModule')
      .replace('emitOnRing()', 'emitOnRing(1)')
      .replace('nowMs(): Double', 'nowMs(): Any');
    const all = await typeErrors(planted);
    errors = all.filter(({ path }) => path.startsWith('android/'));
    plantedErrors = all.filter(({ path }) => basename(path) === 'Extra.kt');
  }, SLOW_MS);

  it('finds mistakes that were planted', () => {
    expect(plantedErrors.map(({ message }) => message)).toEqual([
      expect.stringMatching(/too many arguments.*emitOnRing/),
      expect.stringMatching(/return type.*nowMs/),
    ]);
  });

  it('passes all but the folder that calls Android, and the two classes that Android starts', () => {
    expect(errors.filter(({ path }) => !/\/system\/|\/Main\w+\.kt$/.test(path))).toEqual([]);
  });

  // After a change there, see that each new name is Android's or a driver's, and run Jest with -u.
  it('fails there only on the names that are listed', () => {
    const names = {};
    for (const { path, message } of errors) {
      const missing = /^(?:unresolved reference|cannot access(?: class)?) '(\w+)'/.exec(message);
      (names[basename(path)] ??= new Set()).add(missing?.[1] ?? `(${message.split(/[.:] /)[0]})`);
    }
    const list = Object.keys(names).map((file) => `${file}: ${[...names[file]].sort().join(' ')}`);
    expect(list.sort().join('\n\n')).toMatchSnapshot();
  });

  it(`leaves at most ${MOST_UNCHECKED_LINES} lines of code unchecked`, () => {
    const isImport = ({ path, line }) => read(path).split('\n')[line - 1].startsWith('import ');
    const places = errors.filter((one) => !isImport(one)).map(({ path, line }) => path + line);
    expect(new Set(places).size).toBeLessThanOrEqual(MOST_UNCHECKED_LINES);
  });
});

describeWithProgram('ktlint', 'ktlint', () => {
  it('parses and passes all the Kotlin', lintKotlin, SLOW_MS);
});
