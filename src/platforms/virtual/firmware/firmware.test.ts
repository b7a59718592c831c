import { openVirtualBoard } from '../../../../test/support/simulated/virtualBench';

/** What the app writes to make a board abandon an unfinished line. */
const SPOIL = '\x1b\n\r\n';

/** Channels 1 and 2 are at 1000, and the board has nothing more to say. */
async function awake(firmware) {
  const board = await openVirtualBoard(firmware, 32);
  await board.send('#1P1000#2P1000T100\r\n');
  await board.replies();
  return board;
}

describe.each([
  ['standard', '#STOP\r\n'],
  ['torobot', '#STOP\r\n'],
  ['rtrobot', '~ST'],
  ['ssc-32', 'STOP 1\r'],
])('%s', (firmware, stop) => {
  test('the first move of a channel is at full speed', async () => {
    const board = await openVirtualBoard(firmware, 32);
    await board.send('#1P2000T1000\r\n');
    expect([board.pulse(1), board.pulse(2)]).toEqual([2000, null]);
  });

  test('later moves take T', async () => {
    const board = await awake(firmware);
    await board.send('#1P2000#2P500T1000\r\n');
    await board.clock.advance(500);
    expect(board.pulse(1)).toBeCloseTo(1500, -1);
    expect(board.pulse(2)).toBeCloseTo(750, -1);
    await board.clock.advance(500);
    expect([board.pulse(1), board.pulse(2)]).toEqual([2000, 500]);
  });

  test('its stop freezes a horn, even behind a spoiled line', async () => {
    const board = await awake(firmware);
    await board.send('#1P2000T1000\r\n');
    await board.clock.advance(485);
    await board.send(`#2P15${SPOIL}${stop}`);
    await board.replies();
    expect(board.pulse(1)).toBeCloseTo(1500, -1);
    expect(board.virtualBoard.status().moving).toBe(false);
  });

  test('a spoiled line moves nothing, wherever it was cut', async () => {
    const line = '#1P2000#2P2000T1000';
    for (let length = 1; length <= line.length; length++) {
      const board = await awake(firmware);
      await board.send(line.slice(0, length) + SPOIL);
      expect([await board.replies(), board.pulse(1), board.pulse(2)]).toEqual(['', 1000, 1000]);
    }
  });

  test('LF alone ends no move', async () => {
    const board = await awake(firmware);
    await board.send('#1P2000T100\n');
    await board.replies();
    expect(board.pulse(1)).toBe(1000);
  });

  test('an endless line is lost, and the next is heard', async () => {
    const board = await awake(firmware);
    await board.send(`${'#1P2000'.repeat(500)}T100\r\n#2P2000T100\r\n`);
    await board.replies();
    expect([board.pulse(1), board.pulse(2)]).toEqual([1000, 2000]);
  });
});

describe('standard', () => {
  test('a new move replaces the last, from where the horn is', async () => {
    const board = await awake('standard');
    await board.send('#1P2000T1000\r\n');
    await board.clock.advance(488);
    await board.send('#1P500T100\r\n');
    await board.clock.advance(50);
    expect(board.pulse(1)).toBe(1000);
    await board.replies();
    expect(board.pulse(1)).toBe(500);
  });

  test.each(['#1P1500T500', '#1P1500', '#1G#3GC2', '#STOP'])('%s gets OK', async (line) => {
    const board = await awake('standard');
    await board.send(`${line}\r\n`);
    expect(await board.replies()).toBe('OK\r\n');
  });

  test.each(['#1p1500t500', '#1P1500 T500', '#1P1500.0', 'hello'])(
    '%s is ignored',
    async (line) => {
      const board = await awake('standard');
      await board.send(`${line}\r\n`);
      expect([await board.replies(), board.pulse(1)]).toEqual(['', 1000]);
    },
  );
});

describe('torobot', () => {
  test.each([
    ['#1P1500 T100', 2500],
    ['#1P1500.0T100', 2500],
    ['#1 P1500T100', 1000],
    ['#1p1500t100', 1000],
    ['#1P1500', 1000],
    ['#1P300T100', 300],
    ['#1P1200#1P1300T100', 1300],
  ])('%s leaves channel 1 at %i, in silence', async (line, pulseUs) => {
    const board = await awake('torobot');
    await board.send(`${line}\r\n`);
    expect([board.pulse(1), await board.replies()]).toEqual([pulseUs, '']);
  });

  test('a D suffix corrupts the time', async () => {
    const board = await awake('torobot');
    await board.send('#1P2000T500D100\r\n');
    expect(await board.replies()).toBe('');
    expect(board.pulse(1)).toBeLessThan(1100);
  });

  test.each(['\r\n', SPOIL])('a pair left behind by %j joins the next move', async (end) => {
    const board = await awake('torobot');
    await board.send(`#1P2000#2P2000${end}`);
    expect(board.pulse(1)).toBe(1000);
    await board.send('#3P1500T100\r\n');
    expect([board.pulse(1), board.pulse(2)]).toEqual([2000, 1000]);
  });

  test('a move runs in 20 ms steps and answers at its end', async () => {
    const board = await awake('torobot');
    await board.send('#1P2000T200\r\n');
    await board.clock.advance(39);
    expect(board.pulse(1)).toBe(1100);
    await board.clock.advance(160);
    expect(board.reads).toEqual([]);
    expect(await board.replies()).toBe('#CC\r\n');
  });

  test('seven moves wait behind the running one, and more are dropped', async () => {
    const board = await awake('torobot');
    for (let move = 1; move <= 10; move++) await board.send(`#1P${1000 + move}T1000\r\n`);
    expect(await board.replies()).toBe('#CC\r\n'.repeat(8));
    expect(board.pulse(1)).toBe(1008);
  });

  test('moves queued before a stop resume with the next timed line', async () => {
    const board = await awake('torobot');
    await board.send('#1P2000T1000\r\n#2P2000T1000\r\n#STOP\r\n');
    expect([await board.replies(), board.pulse(2)]).toEqual(['', 1000]);
    await board.send('#3P1500T200\r\n');
    await board.replies();
    expect(board.pulse(2)).toBe(2000);
  });

  test('a servo frozen by a stop jumps to its old target with the next move of another', async () => {
    const board = await awake('torobot');
    await board.send('#1P2000T1000\r\n#STOP\r\n');
    expect(board.pulse(1)).toBe(1000);
    await board.send('#2P1500T100\r\n');
    expect(board.pulse(1)).toBe(2000);
  });

  test('in an upload, a step of 100 ms moves at once, unstored and unanswered', async () => {
    const board = await awake('torobot');
    await board.send('#Down\r\n#1P1200T100\r\n#1P1400T101\r\n#Stop\r\n#Flist\r\n');
    expect([await board.replies(), board.pulse(1)]).toEqual([
      'AA#Down+OK+0\r\n#Name:0.txt--Size:1--\r\n',
      1200,
    ]);
  });

  test.each(['#STOP', '#Flist', '#Veri+1'])('%s abandons an upload', async (line) => {
    const board = await awake('torobot');
    await board.send(`#Down\r\n#1P1200T200\r\n${line}\r\n#Stop\r\n#Read\r\n`);
    expect(await board.replies()).toMatch(/#R\+OK\+0\r\n$/);
  });

  test('it stores programs, and runs only the first named, given a count', async () => {
    const board = await awake('torobot');
    await board.send('#Down\r\n#1P1200T200\r\n#1P1400T200\r\n#Stop\r\n#0G\r\n#Read\r\n');
    expect([await board.replies(), board.pulse(1)]).toEqual(['AAA#Down+OK+0\r\n#R+OK+1\r\n', 1000]);
    await board.send('#0G#3GC2\r\n');
    expect(await board.replies()).toBe(
      `#OK\r\n#0G#3GC2\r\n#LP=0\r\n${'#CC\r\n'.repeat(4)}#AGF\r\n`,
    );
    expect(board.pulse(1)).toBe(1400);
    await board.send('#Clear\r\n#Read\r\n');
    expect(await board.replies()).toBe('#R+OK+0\r\n');
  });
});

describe('rtrobot', () => {
  test('a move waits for the last and its pause, and each ends in a bare OK', async () => {
    const board = await awake('rtrobot');
    await board.send('#1P2000T200D300\r\n');
    await board.write('#2P2000T0\r\n');
    await board.clock.advance(499);
    expect([board.pulse(1), board.pulse(2), board.reads]).toEqual([2000, 1000, []]);
    expect([await board.replies(), board.pulse(2)]).toEqual(['OKOK', 2000]);
  });

  test('~ST drops waiting moves, and ~RE forgets every pulse', async () => {
    const board = await awake('rtrobot');
    await board.send('#1P2000T1000\r\n#2P2000T1000\r\n~ST\r\n#3P1500T0\r\n');
    expect([await board.replies(), board.pulse(2)]).toEqual(['OK', 1000]);
    await board.send('~RE');
    expect(board.pulse(3)).toBeNull();
  });
});

describe('ssc-32', () => {
  test.each([
    ['#1 p 1500', 1500],
    ['#1P1500.0', 1500],
    ['#1P499', 500],
    ['#1P3000', 2500],
    ['#1P0', null],
    ['#2H#1L', null],
    ['#1 PO-50 ', 950],
    ['#1PO40\r#1P1500', 1540],
  ])('%s puts channel 1 at %p at once, in silence', async (line, pulseUs) => {
    const board = await awake('ssc-32');
    await board.send(`${line}\r`);
    expect([board.pulse(1), await board.replies()]).toEqual([pulseUs, '']);
  });

  test('a speed lengthens the whole move, and Q tells whether it is over', async () => {
    const board = await awake('ssc-32');
    await board.send('#1P2000S500#2P1400T100\r');
    await board.clock.advance(1000);
    expect([board.pulse(1), board.pulse(2)]).toEqual([1500, 1200]);
    await board.send('Q\r');
    expect(await board.replies()).toBe('+');
    await board.send('Q\r');
    expect(await board.replies()).toBe('.');
  });

  test('after STOP, Q answers + until the move would have ended', async () => {
    const board = await awake('ssc-32');
    await board.send('#1P2000T1000\rSTOP 1\rQ\r');
    await board.clock.advance(1000);
    await board.send('Q\r');
    expect(await board.replies()).toBe('+.');
  });

  test('QP answers a byte for each channel, and takes no move along', async () => {
    const board = await awake('ssc-32');
    await board.send('#0P1500\rQP0 QP1 #1P2000\r');
    expect([await board.replies(), board.pulse(1)]).toEqual(['\x96\x64', 1000]);
  });

  test('STOP halts one channel only', async () => {
    const board = await awake('ssc-32');
    await board.send('#1P2000#2P2000T1000\rSTOP1\r');
    await board.replies();
    expect([board.pulse(1), board.pulse(2)]).toEqual([1006, 2000]);
  });
});
