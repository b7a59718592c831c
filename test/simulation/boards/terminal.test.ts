import { hexOf, startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { valueOf } from '../../support/simulated/simulatedApp';

test.each([
  ['feetech-sts', 'FF FF 01 02 01 FB', 'FF FF 09 02 01 F3'],
  ['maestro-6', '90 00', '84 00 70 2E'],
] as const)(
  'on %s, waiting for a reply takes the answer to %s, and none that polling gets',
  async (board, answered, unanswered) => {
    const { engine, clock, writes, read } = await startOnVirtualBoard(board);
    const { settings } = engine.library;
    valueOf(settings.update({ pace: { ...settings.get().pace, waitFor: 'reply', patienceS: 2 } }));
    const typed = () =>
      writes.map(({ bytes }) => hexOf(bytes)).filter((hex) => [answered, unanswered].includes(hex));
    await clock.advance(50);

    void engine.terminal.send([answered, unanswered, answered].join('\n'), 'hex');
    await clock.advance(150);
    expect(typed()).toEqual([answered, unanswered]);
    await clock.advance(2000);
    expect(typed()).toEqual([answered, unanswered]);
    expect(read(engine.terminal.jobs.outcomeAtom)?.message).toMatch(/line 2: no reply came/);
  },
);

test('a line typed for bus servos is in their steps, and so are its refusal, its hint and STATUS', async () => {
  const { engine, clock, setUp, value, send, network } = await startOnVirtualBoard('feetech-sts');
  setUp(1, { maxUs: 2000 });
  await engine.terminal.send('#1P300T100');
  await clock.advance(1000);
  expect(value(1)).toBe(300);

  const outside = expect.stringMatching(/3500 is outside 0-3071/);
  expect(await engine.terminal.send('#1P3500T100')).toMatchObject({ reason: outside });
  expect(engine.terminal.hintFor('#1P3500T100', 'raw')).toEqual(outside);
  await send('STATUS');
  expect(network.takeAnswers()).toEqual([expect.stringContaining('{"1":300}')]);
});
