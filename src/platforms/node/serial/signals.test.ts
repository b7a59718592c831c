import { autoDetect } from '@serialport/bindings-cpp';
import { onCleanUp } from '../../../../test/support/cleanUp';
import { createPseudoTerminal } from '../../../../test/support/real/pseudoTerminal';
import { startSimulatedApp, valueOf } from '../../../../test/support/simulated/simulatedApp';
import { waitFor } from '../../../../test/support/waitFor';
import { createNodeSerial } from './createNodeSerial';

afterEach(() => jest.restoreAllMocks());

/** The engine on a real port. A pseudo-terminal has no control lines, so the binding's `set` is noted. */
async function start() {
  const calls = [];
  let nowMs = () => 0;
  const open = autoDetect().open.bind(autoDetect());
  jest.spyOn(autoDetect(), 'open').mockImplementation(async (options) =>
    Object.assign(await open(options), {
      async set(lines) {
        calls.push([nowMs(), ...['dtr', 'rts', 'brk'].filter((line) => lines[line])].join(' '));
      },
    }),
  );
  const board = createPseudoTerminal();
  const { engine, clock } = await startSimulatedApp({ serial: createNodeSerial(board.path) });
  onCleanUp(engine.connection.disconnect);
  nowMs = clock.nowMs;
  async function play(pulse) {
    await clock.advance(1000);
    valueOf(await pulse);
    return calls.splice(0);
  }
  return { ...engine, signals: engine.terminal.signals, calls, play };
}

test('a port opens with its lines off, and each switch leaves the other as it is', async () => {
  const { signals, calls } = await start();
  for (const change of [{ dtr: true }, { rts: true }, { dtr: false }])
    valueOf(await signals.set(change));
  expect(calls).toEqual(['0', '0 dtr', '0 dtr rts', '0 rts']);
});

test('Reset and Break reach the binding in order and on time, and put DTR back', async () => {
  const { signals, calls, play } = await start();
  valueOf(await signals.set({ dtr: true }));
  calls.length = 0;
  expect(await play(signals.reset())).toEqual(['0', '50 dtr', '100', '100 rts', '200', '400 dtr']);
  expect(await play(signals.sendBreak())).toEqual(['1000 dtr brk', '1250 dtr']);
});

test('the lines last through new framing, which reopens the port, but not into a new connection', async () => {
  const { signals, connection, calls } = await start();
  valueOf(await signals.set({ dtr: true }));
  valueOf(connection.setLine({ stopBits: 2 }));
  await waitFor(() => expect(calls).toEqual(['0', '0 dtr', '0 dtr']));
  await connection.disconnect();
  valueOf(await connection.connect());
  expect(calls.slice(3)).toEqual(['0']);
});
