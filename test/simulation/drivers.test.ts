import { DRIVERS } from '../../src/engine/drivers';
import type { Driver } from '../../src/engine/drivers/driver';
import { BOARD_PROFILES } from '../../src/model/boards/board';
import { driverContract } from '../contracts/driver';
import { startSimulatedApp } from '../support/simulated/simulatedApp';

describe.each(Object.entries(BOARD_PROFILES))('the driver of %s', (_, board) =>
  driverContract(board),
);

test.each([
  ['standard', '#1G#3G', '#1G#3G'],
  ['standard', '#1GC2', '#1GC2'],
  ['torobot-16', '#1G', '#1GC1'],
  ['rtrobot-32', '#1GC2', 'G1F2'],
  ['rtrobot-32', '#1G#2G', 'ERR RTrobot 32 runs one stored program at a time'],
  ['ssc-32', '#1G', 'PL0SQ1ONCE'],
  ['ssc-32', '#1GC2', 'ERR Lynxmotion SSC-32 cannot repeat a stored program'],
])('on %s, %s gives %s', async (board, text, outcome) => {
  const { line, network } = await startSimulatedApp({ board });
  network.send(text);
  expect([...line.lines(), ...network.takeAnswers()]).toEqual([outcome]);
});

describe('a board with a start-up exchange, a frame for each servo and no line endings', () => {
  function busDriver(): Driver {
    const frames = (...texts: string[]) => texts.map((text) => Buffer.from(text));
    let hasAnswered = false;
    return {
      startUp: () => (hasAnswered ? null : frames('hello')),
      move: ({ targets }) =>
        frames(...targets.map(({ channel, pulseUs }) => `<${channel}=${pulseUs}>`)),
      stop: () => frames('<halt>'),
      recovery: Buffer.from('>'),
      frameGapMs: 0,
      decode: () => ((hasAnswered = true), []),
      flush: () => [],
    };
  }
  beforeEach(() => void jest.spyOn(DRIVERS, 'standard').mockImplementation(busDriver));
  afterEach(() => void jest.restoreAllMocks());

  test('is greeted only once a move waits, and until it answers', async () => {
    const { clock, line, network } = await startSimulatedApp();
    await clock.advance(5000);
    network.send('#1P900#2P1000');
    await clock.advance(1500);
    line.say('hi');
    await clock.advance(5000);
    expect(line.lines()).toEqual(['hello', 'hello', '<1=900>', '<2=1000>']);
  });

  test('recovers after raw bytes, and takes Stop between two frames', async () => {
    const { engine, clock, line, network } = await startSimulatedApp({ baud: 10_000 });
    line.say('hi');
    engine.motion.raw(Buffer.from('<\r\n'));
    network.send('#1P900#2P1000#3P1100');
    await clock.advance(15);
    engine.stop();
    await clock.advance(1000);
    expect(line.lines()).toEqual(['<', '>', '<1=900>', '<2=1000>', '<halt>']);
  });
});
