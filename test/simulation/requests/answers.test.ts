import { TEMPLATE_NAMES } from '../../../src/model/templates';
import { startNamedRobot } from '../../support/simulated/namedRobot';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { SCRIPT, step, valueOf } from '../../support/simulated/simulatedApp';

const OTHER = { host: '192.168.1.21', port: 50_000 };
const jsonOf = (answer: string) => JSON.parse(answer.slice(answer.indexOf(' ')));
const joined = (pages: string[], key: string) => pages.flatMap((page) => jsonOf(page)[key] ?? []);

describe('LIST', () => {
  test('names all that a request can', async () => {
    const app = await startNamedRobot();
    const pages = app.ask('LIST');
    expect(joined(pages, 'joints').filter(({ channel }) => [1, 3, 6].includes(channel))).toEqual([
      { name: 'Elbow', channel: 1, unit: 'degrees', min: -45, max: 63, home: 0 },
      { name: '3', channel: 3, unit: 'degrees', min: -90, max: 90, home: 0 },
      { name: 'Wheel', channel: 6, unit: 'percent', min: -92.3, max: 100, home: 0 },
    ]);
    expect(['mixes', 'poses', 'sequences', 'shows'].flatMap((key) => joined(pages, key))).toEqual([
      'Look',
      'Rest',
      'Big wave',
      'Night',
    ]);
    expect(joined(pages, 'controls')[0]).toEqual({ name: 'left-x', job: 'joint', springs: true });
  });

  test('comes in pages that fit a datagram, each of which can be asked for again', async () => {
    const app = await startNamedRobot();
    app.ask('LIST');
    const names = Array.from({ length: 60 }, (_, index) => `${'踊'.repeat(index)}"${index}`);
    for (const name of names) app.addSequence(name, [step({ 1: 1500 }, 100)]);
    const pages = app.ask('list');
    expect(Math.max(...pages.map((page) => Buffer.byteLength(page)))).toBeLessThanOrEqual(512);
    expect(joined(pages, 'sequences')).toEqual(['Big wave', ...names]);
    expect(jsonOf(pages[2])).toMatchObject({ page: 3, pages: pages.length });
    expect(app.ask('LIST 3')).toEqual([pages[2]]);
    expect(app.ask('LIST 0')).toEqual([`ERR page 0 is outside 1-${pages.length}`]);
  });

  test('a flood of it gets 50 pages a second, and takes no other answer away', async () => {
    const app = await startNamedRobot();
    expect(app.ask('LIST\n'.repeat(100))).toHaveLength(50);
    expect(app.ask('LIST\nPING')).toEqual(['PONG']);
  });

  test.each(TEMPLATE_NAMES)('SET takes every name and limit that it gives for %s', async (name) => {
    const app = await startNamedRobot();
    valueOf(app.engine.templates.createRobot(name, 'ssc-32'));
    await app.clock.advance(3000);
    const pages = app.ask('LIST');
    const settings = [
      ...joined(pages, 'joints').flatMap(({ name, min, max }) => [
        `"${name}"=${min}`,
        `"${name}"=${max}`,
      ]),
      ...joined(pages, 'mixes').map((name) => `"${name}"=1`),
    ];
    expect(settings.length).toBeGreaterThan(3);
    expect(settings.flatMap((setting) => app.ask(`SET ${setting}`))).toEqual([]);
  });
});

describe('WATCH', () => {
  test('sends where the joints are on their way, for five seconds', async () => {
    const app = await startNamedRobot();
    await app.place({ 1: 1500 });
    app.network.send('SET Elbow=45 T1000\nWATCH');
    await app.clock.advance(20_000);
    const frames = app.network.takeAnswers().map(jsonOf);
    expect(frames).toHaveLength(50);
    expect(frames[5].ms - frames[0].ms).toBe(500);
    expect(frames[5].pose.Elbow).toBeCloseTo(22.5, 0);
    expect(frames[49].pose).toEqual({ Elbow: 45 });
  });

  test('is renewed by asking, never doubled, and ends with 0 or with the right to command', async () => {
    const app = await startNamedRobot();
    const heard = [];
    for (let count = 0; count < 200; count++)
      heard.push(...(await app.outcome('WATCH 0\nWATCH 2', 49)));
    expect(heard).toHaveLength(20);
    expect(await app.outcome('WATCH 0', 2000)).toEqual([]);
    await app.outcome('WATCH 50');
    app.engine.remote.access.remove(SCRIPT.host);
    await app.clock.advance(1000);
    expect(app.network.sent).toEqual([]);
  });

  test('has a limit on its rate and on watchers', async () => {
    const app = await startNamedRobot();
    expect(app.ask('WATCH 1000')).toEqual(['ERR rate 1000 is outside 1-50']);
    const answers = [...new Array(9).keys()].flatMap((port) =>
      app.ask('WATCH', { ...SCRIPT, port }),
    );
    expect(answers).toEqual(['ERR 8 others are already watching']);
  });

  test('carries what bus servos measure', async () => {
    const app = await startOnVirtualBoard('feetech-sts');
    app.setUp(1, { name: 'Base' });
    await app.clock.advance(1000);
    await app.send('SET Base=30\nWATCH 1', 6000);
    expect(jsonOf(app.network.takeAnswers().at(-1)).feedback.Base).toMatchObject({
      position: 30,
      celsius: expect.any(Number),
      volts: expect.any(Number),
      relaxed: false,
    });
  });
});

test('asking makes nobody the first sender, and one that may not command learns no name', async () => {
  const app = await startNamedRobot();
  app.ask('LIST\nWATCH', OTHER);
  expect(app.ask('SET Elbow=0')).toEqual([]);
  for (const line of ['LIST', 'WATCH', 'POSE Rets']) app.network.send(line, OTHER);
  await app.clock.advance(1000);
  expect(app.network.takeAnswers()).toEqual(new Array(3).fill('ERR sender not approved'));
});
