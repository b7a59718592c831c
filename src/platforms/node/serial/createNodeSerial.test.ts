import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LINE_SETTINGS, MOVE } from '../../../../test/contracts/serial';
import { onCleanUp } from '../../../../test/support/cleanUp';
import { createPseudoTerminal } from '../../../../test/support/real/pseudoTerminal';
import { temporaryFolder } from '../../../../test/support/real/temporaryFolder';
import { waitFor } from '../../../../test/support/waitFor';
import { createNodeSerial } from './createNodeSerial';

async function open(path: string, extras = {}) {
  const serial = createNodeSerial(path);
  const listener = { onData: jest.fn(), onLost: jest.fn(), ...extras };
  const [device] = await serial.list();
  const link = await serial.open(device.id, LINE_SETTINGS, listener);
  onCleanUp(link.close);
  return { serial, device, link, listener };
}

const settingsOf = (path: string) => execFileSync('stty', ['-aF', path], { encoding: 'utf8' });

it('says that a port is busy', async () => {
  const { path } = createPseudoTerminal();
  await open(path);
  await expect(open(path)).rejects.toThrow(`${path} is in use by another program`);
});

it("leaves a busy port's settings as its other user set them", async () => {
  const { path } = createPseudoTerminal();
  const { link } = await open(path);
  await link.configure({ ...LINE_SETTINGS, baud: 9600, stopBits: 2 });
  await expect(open(path)).rejects.toThrow('in use');
  expect(settingsOf(path)).toMatch(/speed 9600 baud[^]* cstopb/);
});

it('says that a file is no port', async () => {
  const path = join(temporaryFolder(), 'notes.txt');
  writeFileSync(path, '');
  await expect(open(path)).rejects.toThrow('is not a serial port');
});

it('applies new line settings, and keeps the old ones when they are refused', async () => {
  const board = createPseudoTerminal();
  const { link, listener } = await open(board.path);
  await link.configure({ ...LINE_SETTINGS, baud: 9600, stopBits: 2 });
  await expect(link.configure({ ...LINE_SETTINGS, parity: 'mark' })).rejects.toThrow('parity');
  expect(settingsOf(board.path)).toMatch(/speed 9600 baud[^]* cstopb/);
  await board.write('OK');
  await waitFor(() => expect(listener.onData).toHaveBeenCalled());
  expect(listener.onLost).not.toHaveBeenCalled();
});

it('notices a device that died while nothing was reading', async () => {
  const board = createPseudoTerminal();
  const { listener } = await open(board.path, { onData: () => board.unplug() });
  await board.write('bye');
  await waitFor(() =>
    expect(listener.onLost.mock.calls).toEqual([['detached', expect.any(String)]]),
  );
});

it('gives a new id to a device that was replugged between two looks', async () => {
  const board = createPseudoTerminal();
  const { serial, device } = await open(board.path);
  await board.unplug();
  board.replug();
  await waitFor(async () => expect((await serial.list())[0].id).not.toBe(device.id));
});

it('keeps reading during a stuck write, then times it out and never sends the rest', async () => {
  const board = createPseudoTerminal();
  const { link, listener } = await open(board.path);
  board.pause();
  const stuck = link.write(Buffer.from(`${'x'.repeat(1_000_000)}END`));
  await board.write('OK');
  await expect(stuck).rejects.toThrow('500 ms');
  await waitFor(() => expect(listener.onData).toHaveBeenCalled());

  board.resume();
  await link.write(Buffer.from(MOVE));
  await board.waitForText(MOVE);
  expect(board.text().replaceAll('x', '')).toBe(MOVE);
});
