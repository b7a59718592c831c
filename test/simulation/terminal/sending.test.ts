import {
  createMemoryStorage,
  startSimulatedApp,
  valueOf,
} from '../../support/simulated/simulatedApp';

async function start({ pace = {}, ...options } = {}) {
  const app = await startSimulatedApp(options);
  const { terminal, library } = app.engine;
  valueOf(library.settings.update({ pace: { ...library.settings.get().pace, ...pace } }));
  const wire = () => app.line.writes.map(({ text }) => text).join('');
  async function settled(sent) {
    await app.clock.advance(0);
    return sent;
  }
  return {
    ...app,
    terminal,
    after: (durationMs) => app.clock.advance(durationMs).then(wire),
    send: (...input) => settled(terminal.send(...input)),
    sendFile: (content, mode) =>
      settled(
        terminal.sendFile(
          {
            name: 'a.txt',
            pieces: [content].flat().map((piece) => new Uint8Array(Buffer.from(piece))),
          },
          mode,
        ),
      ),
    save(command) {
      valueOf(terminal.saved.save({ label: '', mode: 'raw', lineEnding: 'crlf', ...command }));
      return app.read(terminal.saved.atom).at(-1);
    },
    jobs: () => app.read(terminal.jobs.statusesAtom),
    outcome: () => app.read(terminal.jobs.outcomeAtom)?.message,
    /** From each write's last byte to the next write. */
    gapsMs: () =>
      app.line.writes
        .slice(1)
        .map(({ atMs }, at) => Math.round(atMs - app.line.writes[at].landsAtMs)),
  };
}

describe('pasted lines', () => {
  test.each([
    ['#1P1000\n#2P2000T500', 'servo', 'crlf', '#1P1000\r\n#2P2000T500\r\n'],
    ['; wave\r\n#1p1000 ; left\r\n\r\n#2P2000\r\n', 'servo', 'crlf', '#1P1000\r\n#2P2000\r\n'],
    ['if a:\n  b()\n\n', 'raw', 'cr', 'if a:\r  b()\r\r'],
    ['a\nb', 'raw', 'none', 'a\nb'],
    ['41 4\n2', 'hex', 'crlf', 'A\x04\x02'],
  ])('%j in %s mode, ending in %s', async (text, mode, ending, bytes) => {
    const { send, after, outcome } = await start();
    valueOf(await send(text, mode, ending));
    expect([await after(1000), outcome()]).toEqual([bytes, undefined]);
  });
});

describe('raw mode', () => {
  test.each(['#Stop', '#stop', ' #STOP', '#STOP'])(
    'sends %j as typed on any board',
    async (text) => {
      const { send, after } = await start({ board: 'ssc-32' });
      valueOf(await send(text, 'raw', 'lf'));
      expect(await after(1000)).toBe(`${text}\n`);
    },
  );

  test('sends #Stop as typed while a servo moves, and says that it is not Stop', async () => {
    const { terminal, send, after } = await start({ board: 'torobot-16' });
    valueOf(await send('#1P2000T900'));
    valueOf(await send('#Stop', 'raw'));
    expect(await after(2000)).toBe('#1P2000T900\r\n#Stop\r\n');
    expect(terminal.hintFor('#Stop', 'raw')).toContain('ends nothing');
  });
});

describe('a file', () => {
  test.each([
    ['#1P1000\n\n#2P2000\n#1P1900\n', 'servo', 'line 4: channel 1 pulse 1900 is outside 500-1800'],
    ['#1P1000\r#2G\r', 'servo', 'line 2: group 2 is empty'],
    ['55 AA\n5G\n', 'hex', 'line 2: "5G" is not hex, such as 55 AA 01'],
    ['\n; nothing\n', 'servo', 'there is nothing to send'],
    ['', 'raw', 'the file is empty'],
  ])('%j is refused before its first line is sent', async (content, mode, reason) => {
    const { sendFile, setUp, after, jobs } = await start({ groupRun: 'pose' });
    setUp(1, { maxUs: 1800 });
    expect(await sendFile(content, mode)).toEqual({ ok: false, reason });
    expect([await after(1000), jobs()]).toEqual(['', []]);
  });

  test('is read as Notepad saves it', async () => {
    const { sendFile, after } = await start();
    valueOf(await sendFile(Buffer.from('\ufeff#1P1000\r\n#2P900', 'utf16le'), 'servo'));
    expect(await after(1000)).toBe('#1P1000\r\n#2P900\r\n');
  });

  test('goes byte for byte in raw mode, past any limit of the queue, and fills the wire', async () => {
    const { sendFile, after, jobs, outcome, background } = await start();
    const bytes = Buffer.from(Array.from({ length: 115_200 }, (_, at) => (at * 7) % 256));
    valueOf(await sendFile([bytes.subarray(0, 1001), bytes.subarray(1001)], 'raw'));
    await after(5000);
    expect(jobs()).toMatchObject([{ title: 'a.txt', sentShare: expect.closeTo(0.5, 1) }]);
    expect(background.reports.at(-1).playing).toBe(true);
    expect((await after(5050)) === bytes.toString('latin1')).toBe(true);
    expect([jobs(), outcome()]).toEqual([[], 'Sent a.txt']);
  });

  test('lets no typed line or repeat in, but Ctrl-C', async () => {
    const { terminal, sendFile, send, save, after } = await start({ pace: { lineDelayMs: 100 } });
    valueOf(await sendFile('a\nb\n', 'raw'));
    expect((await send('typed', 'raw')).reason).toContain('still being sent');
    valueOf(terminal.repeat(save({ text: '?', repeatMs: 1000 })));
    valueOf(terminal.sendKey(3));
    expect(await after(500)).toBe('a\n\x03b\n?\r\n');
  });

  test('ends when something else takes one of its joints, and its wheel stops', async () => {
    const { sendFile, setUp, network, after, outcome } = await start({
      pace: { lineDelayMs: 100 },
    });
    setUp(6, { continuous: true, homeUs: 1485 });
    valueOf(await sendFile('#6P1850#1P1000\n#1P1100\n', 'servo'));
    await after(50);
    network.send('#1P2000');
    const written = await after(1000);
    expect(written).toContain('#6P1485');
    expect(written).not.toContain('#1P1100');
    expect(outcome()).toBe('Sending a.txt ended early: something else moved channel 1');
  });
});

describe('the pace', () => {
  test('rests after each character and each line, from when it has crossed the wire', async () => {
    const pace = { characterDelayMs: 5, lineDelayMs: 100 };
    const { send, after, gapsMs, engine } = await start({ pace, baud: 300 });
    valueOf(await send('ab\nc', 'raw', 'lf'));
    expect(await after(1000)).toBe('ab\nc\n');
    expect(gapsMs()).toEqual([5, 5, 105, 5]);
    expect(engine.log.lines().map(({ text }) => text)).toEqual(['ab', 'c']);
  });

  test('never splits a servo command', async () => {
    const { send, after, line } = await start({ pace: { characterDelayMs: 5 } });
    valueOf(await send('#1P1000\n#2P1000'));
    await after(1000);
    expect(line.lines()).toEqual(['#1P1000', '#2P1000']);
  });

  test('waits for a reply to each line, and gives up naming the line', async () => {
    const { sendFile, after, line, jobs, outcome } = await start({ pace: { waitFor: 'reply' } });
    line.say('stale\n');
    valueOf(await sendFile(['G1\r', '\nG2\r\nG3\r\n'], 'raw'));
    expect(await after(3000)).toBe('G1\r\n');
    expect(jobs()).toMatchObject([{ isWaiting: true }]);
    line.say('ok\n');
    expect(await after(1)).toBe('G1\r\nG2\r\n');
    expect(await after(20_000)).toBe('G1\r\nG2\r\n');
    expect(outcome()).toBe('Sending a.txt ended early: line 2: no reply came in 10 s');
  });

  test('waits for the whole prompt, however it is split', async () => {
    const { send, after, line } = await start({ pace: { waitFor: 'prompt', prompt: '>>> ' } });
    valueOf(await send('a\nb', 'raw', 'cr'));
    line.say('a\r\n1\r\n>>');
    expect(await after(1000)).toBe('a\r');
    line.say('> ');
    expect(await after(1)).toBe('a\rb\r');
  });
});

describe('a saved command', () => {
  test('keeps its mode, its ending and its place through a restart', async () => {
    const storage = createMemoryStorage();
    const { terminal, save, after } = await start({ storage });
    save({ text: 'AT', lineEnding: 'cr' });
    terminal.saved.move(save({ text: '55', mode: 'hex' }).id, -1);
    save({ text: 'last' });
    await after(1000);
    const again = await start({ storage });
    expect(again.read(again.terminal.saved.atom)).toMatchObject([
      { text: '55', mode: 'hex' },
      { text: 'AT', mode: 'raw', lineEnding: 'cr' },
      { text: 'last' },
    ]);
  });

  test('repeats without drift, skips the beats that it missed, and ends when deleted', async () => {
    const { terminal, save, after, line, clock } = await start();
    const command = save({ text: 'T?', repeatMs: 100 });
    valueOf(terminal.repeat(command));
    await after(250);
    clock.stall(420);
    await after(150);
    terminal.saved.remove(command);
    await after(1000);
    expect(line.writes.map(({ atMs }) => atMs)).toEqual([0, 100, 200, 670, 700, 800]);
  });

  test('that outruns the wire builds no backlog', async () => {
    const { terminal, save, send, after } = await start({ baud: 300 });
    valueOf(terminal.repeat(save({ text: 'status', repeatMs: 10 })));
    await after(10_000);
    valueOf(await send('mine', 'raw'));
    expect(await after(600)).toContain('mine');
  });
});

describe.each([
  ['a file', {}, (app) => app.sendFile('xx\r\n'.repeat(9000), 'raw')],
  ['a character delay', { characterDelayMs: 90 }, (app) => app.send('xxxxxxxxxx', 'raw')],
  ['a line delay', { lineDelayMs: 400 }, (app) => app.send('x\nx\nx', 'raw')],
  ['a wait', { waitFor: 'reply' }, (app) => app.send('x\nx', 'raw')],
  ['a repeat', {}, (app) => app.terminal.repeat(app.save({ text: 'x', repeatMs: 70 }))],
])('%s', (_, pace, begin) => {
  test.each([
    ['Stop', (app) => app.engine.stop()],
    ["a script's Stop", (app) => app.network.send('#STOP')],
    ['a typed Stop', (app) => app.send('#STOP', 'raw')],
    ['Cancel', (app) => app.terminal.jobs.cancel(app.jobs()[0].id)],
    ['the last page going', (app) => app.engine.motion.releaseScreens()],
    ['a replug', (app) => (app.line.unplug(), app.line.plug())],
    ['shutting down', (app) => void app.engine.shutDown()],
  ])('ends at %s', async (_, end) => {
    const app = await start({ pace });
    const sentCount = async (durationMs) => (await app.after(durationMs)).split('x').length - 1;
    valueOf(await begin(app));
    expect(await sentCount(200)).toBeGreaterThan(0);
    await end(app);
    const countAtEnd = await sentCount(0);
    app.line.say('ok\n');
    expect([await sentCount(5000), app.jobs()]).toEqual([countAtEnd, []]);
  });
});

test('a Stop while a file is being checked keeps it from starting', async () => {
  const { sendFile, engine, after } = await start();
  const sent = sendFile('#1P1000\n'.repeat(100), 'servo');
  engine.stop();
  await sent;
  expect(await after(1000)).toBe('#STOP\r\n');
});
