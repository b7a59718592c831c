import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import {
  BYTE_PER_MS,
  NO_DEVICES,
  openVirtualBoard,
} from '../../../test/support/simulated/virtualBench';
import { withVirtualBoard } from './index';

describe('the cable', () => {
  test('each line acts when its last byte has crossed, behind earlier writes', async () => {
    const board = await openVirtualBoard();
    await board.write('#1P1000\r\n#2P1100\r\n');
    await board.write('#3P1200\r\n');
    for (const channel of [1, 2, 3]) {
      await board.clock.advance(8.99);
      expect(board.pulse(channel)).toBeNull();
      await board.clock.advance(0.011);
      expect(board.pulse(channel)).toBe(900 + channel * 100);
    }
  });

  test('wire time counts parity and stop bits', async () => {
    const board = await openVirtualBoard();
    await board.link().configure({ baud: 1200, dataBits: 8, parity: 'even', stopBits: 2 });
    await board.write('#1P1000\r\n');
    await board.clock.advance(89);
    expect(board.pulse(1)).toBeNull();
    await board.clock.advance(1);
    expect(board.pulse(1)).toBe(1000);
  });

  test('a reply arrives in fragments', async () => {
    const board = await openVirtualBoard();
    await board.send('#1P1000\r\n');
    await board.clock.advance(4);
    expect(board.reads).toEqual(['OK\r', '\n']);
  });

  test('a write that overlaps another is refused, and none of it is sent', async () => {
    const board = await openVirtualBoard();
    const first = board.write('#1P1000\r\n');
    await expect(board.write('#2P1000\r\n')).rejects.toThrow('before the last one had ended');
    await first;
    expect(await board.replies()).toBe('OK\r\n');
    expect(board.pulse(2)).toBeNull();
  });

  test('a failed write leaves half its line, which swallows the next', async () => {
    const board = await openVirtualBoard();
    board.virtualBoard.setFailsNextWrite(true);
    await expect(board.write('#1P1000T100\r\n')).rejects.toThrow('set to fail');
    expect(board.virtualBoard.status().failsNextWrite).toBe(false);
    await board.send('#STOP#STOP\r\n#STOP\r\n');
    expect(await board.replies()).toBe('OK\r\n');
    expect(board.pulse(1)).toBeNull();
  });

  test('unplugging cuts a line at the byte, and the board keeps its start', async () => {
    const board = await openVirtualBoard();
    await board.write('#1P1999\r\n');
    await board.clock.advance(4.5);
    board.virtualBoard.setPluggedIn(false);
    expect(board.losses).toEqual(['detached']);
    await expect(board.write('x')).rejects.toThrow('not open');

    board.virtualBoard.setPluggedIn(true);
    await board.reopen();
    await board.send('200\r\n');
    expect(board.pulse(1)).toBe(1200);
  });

  test('a closed link hears nothing more, and cannot close its successor', async () => {
    const board = await openVirtualBoard();
    await expect(board.reopen()).rejects.toThrow('already open');
    const first = board.link();
    await board.send('#1P1000\r\n');
    await first.close();
    expect(await board.replies()).toBe('');
    await board.reopen();
    await first.close();
    await board.send('#STOP\r\n');
    expect(await board.replies()).toBe('OK\r\n');
  });
});

describe('the bench', () => {
  const listener = { onData() {}, onLost() {} };

  test('it is listed after real devices, as virtual, only while plugged in', async () => {
    const real = { ...NO_DEVICES, list: async () => [{ id: 'ch340', isVirtual: false }] };
    const { serial, virtualBoard } = withVirtualBoard(real, createFakeClock(), {
      pluggedIn: false,
    });
    const onChanged = jest.fn();
    serial.onDevicesChanged(onChanged);
    expect(await serial.list()).toHaveLength(1);
    await expect(serial.open('virtual', BYTE_PER_MS, listener)).rejects.toThrow('unplugged');

    virtualBoard.setPluggedIn(true);
    expect(onChanged).toHaveBeenCalledTimes(1);
    expect(await serial.list()).toMatchObject([
      { id: 'ch340' },
      { id: 'virtual', isVirtual: true },
    ]);
    await expect(serial.open('ch340', BYTE_PER_MS, listener)).rejects.toThrow('No such device');
  });

  test('it refuses permission until told otherwise', async () => {
    const { serial, virtualBoard, link, reopen } = await openVirtualBoard();
    await link().close();
    virtualBoard.setRefusesPermission(true);
    expect(await serial.list()).toMatchObject([{ hasPermission: false }]);
    expect(await serial.requestPermission('virtual')).toBe(false);
    await expect(reopen()).rejects.toThrow('refuse access');
    virtualBoard.setRefusesPermission(false);
    expect(await serial.requestPermission('virtual')).toBe(true);
  });

  test('it reports a jump, and the start and end of motion, but not each move', async () => {
    const board = await openVirtualBoard();
    const seen: boolean[] = [];
    board.virtualBoard.onChange(() => seen.push(board.virtualBoard.status().moving));
    await board.send('#1P1000T500\r\n#1P2000T500\r\n#1P1900T500\r\n');
    await board.clock.advance(499);
    expect(seen).toEqual([false, true]);
    await board.clock.advance(1);
    expect(seen).toEqual([false, true, false]);
  });

  test('other firmware starts afresh, and the same firmware carries on', async () => {
    const board = await openVirtualBoard('torobot', 24);
    await board.send('#24P1000T500\r\n');
    board.virtualBoard.setFirmware('torobot', 24);
    expect(board.pulse(24)).toBe(1000);
    board.virtualBoard.setFirmware('ssc-32', 32);
    expect([board.pulse(0), board.pulse(24), board.pulse(32)]).toEqual([null, null, undefined]);
    expect(await board.replies()).toBe('');
  });
});
