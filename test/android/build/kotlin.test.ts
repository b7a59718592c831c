import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { serveGuests } from '../../../src/api/serveClient';
import { createEngine } from '../../../src/engine/createEngine';
import { createAndroidSharing } from '../../../src/platforms/android/network/createAndroidSharing';
import { createNodePorts } from '../../../src/platforms/node/createNodePorts';
import { onCleanUp } from '../../support/cleanUp';
import { describeWithProgram } from '../../support/real/programs';
import { createPseudoTerminal } from '../../support/real/pseudoTerminal';
import { connectComputer } from '../../support/real/sharedRobot';
import { temporaryFolder } from '../../support/real/temporaryFolder';
import { APP_HOST, freeUdpPort } from '../../support/real/udpPeer';
import { createMemoryStorage } from '../../support/simulated/simulatedApp';
import { waitFor } from '../../support/waitFor';
import { createJvmSharing } from './jvmSharing';
import { CALLS, JVM_TESTS, lintKotlin, runJvmTests, typeErrors } from './kotlinTools';
import { captures, filesIn, kotlinFiles, read, SLOW_MS } from './project';
import { judgeLines } from './uncheckedLines';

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

  it('carries the api to the real `app --connect`, with the engine behind it', async () => {
    const [board, dataFolder, port] = [
      createPseudoTerminal(),
      temporaryFolder(),
      await freeUdpPort(),
    ];
    const engine = createEngine({
      ports: {
        ...createNodePorts(
          { serialPath: board.path, listenHost: APP_HOST, dataFolder },
          createMemoryStorage(),
          pathToFileURL('dist/soundProcess.js'),
        ),
        sharing: createAndroidSharing((await createJvmSharing(dataFolder)) as never),
      },
      overrides: { remote: { shares: true, port } },
    });
    serveGuests(engine);
    await engine.start();
    onCleanUp(engine.shutDown);
    const { codeAtom, allAtom, revoke } = engine.sharing.pairings;

    const { page } = await connectComputer(`${APP_HOST}:${port}`, engine.atoms.get(codeAtom));
    const file = Buffer.from('#1P1500T100\n'.repeat(5000));
    await waitFor(async () => {
      const opened = await page.api.files.open('long.txt', file.length);
      expect(await page.api.files.addPiece(opened.ok && opened.value, file)).toEqual({ ok: true });
      expect(await page.api.app.stop()).toEqual({ ok: true });
    });
    await board.waitForText('#STOP');

    await revoke(engine.atoms.get(allAtom)[0].id);
    await waitFor(() =>
      expect(page.states.at(-1)).toMatchObject({
        reason: expect.stringContaining('no longer paired'),
      }),
    );
  });
});

describeWithProgram('kotlinc', 'kotlinc, with no class of Android,', () => {
  // The rest is compiled whole, and run, above.
  const files = kotlinFiles().filter((path) => !path.includes('/jvm/'));
  let errors, plantedErrors, lines;

  beforeAll(async () => {
    ({ errors, plantedErrors } = await typeErrors(files));
    lines = judgeLines(Object.fromEntries(files.map((path) => [path, read(path)])), errors);
  }, SLOW_MS);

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

  it(`leaves at most ${MOST_UNCHECKED_LINES} lines unchecked, as many as the docs say`, () => {
    const { length } = lines.filter(({ isChecked }) => !isChecked);
    expect(length).toBeLessThanOrEqual(MOST_UNCHECKED_LINES);
    expect(captures(read('docs/contributing/android.md'), /(\d+)\slines/g)).toEqual([`${length}`]);
  });

  it('finds a mistake planted in any call on a line that counts as checked', () => {
    const missed = lines.filter(({ path, number, code }) => {
      const found = plantedErrors.filter(
        (one) => one.path === path && one.line === number && one.message.includes("'planted'"),
      );
      return found.length < (code.match(CALLS)?.length ?? 0);
    });
    expect(missed.filter(({ isChecked }) => isChecked)).toEqual([]);
    expect(missed.map(({ code }) => code)).toContain('player.prepare()');
  });
});

describeWithProgram('ktlint', 'ktlint', () => {
  it('parses and passes all the Kotlin', lintKotlin, SLOW_MS);
});
