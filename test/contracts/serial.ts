import type { LineSettings, Serial, SerialLink } from '../../src/ports/serial';
import { createPseudoTerminal } from '../support/real/pseudoTerminal';
import { waitFor } from '../support/waitFor';

/** One device, plugged in and permitted, and the hands at its far end. */
export interface SerialRig {
  serial: Serial;
  unplug(): unknown;
  replug(): unknown;
  /** Proves that `MOVE` reached the device: it throws until then. */
  expectMoveArrived(): unknown;
  /** Makes the device talk, and gives the text that it sends. */
  provoke(link: SerialLink): string | Promise<string>;
  /** For a clock that moves only when told to: lets some milliseconds pass. */
  tick?(): unknown;
}

export const MOVE = '#1P1200T100\r\n';
export const LINE_SETTINGS: LineSettings = {
  baud: 115200,
  dataBits: 8,
  parity: 'none',
  stopBits: 1,
};

/** The rig for an implementation that opens a path. */
export async function pseudoTerminalRig(
  createSerial: (path: string) => Serial | Promise<Serial>,
): Promise<SerialRig> {
  const board = createPseudoTerminal();
  let replyCount = 0;
  return {
    serial: await createSerial(board.path),
    unplug: board.unplug,
    replug: board.replug,
    expectMoveArrived: () => expect(board.text()).toBe(MOVE),
    async provoke() {
      const reply = `é ${++replyCount}\r\n\0`;
      await board.write(reply);
      return reply;
    },
  };
}

export function describeSerialContract(name: string, setUp: () => SerialRig | Promise<SerialRig>) {
  describe(`Serial contract: ${name}`, () => {
    const move = new Uint8Array(Buffer.from(MOVE));
    let rig: SerialRig;
    let link: SerialLink;
    let chunks: Uint8Array[];
    let onLost: jest.Mock;

    const eventually = (check: () => unknown) =>
      waitFor(async () => {
        await rig.tick?.();
        await check();
      });

    async function open() {
      const [device] = await rig.serial.list();
      const onData = (bytes) => chunks.push(bytes);
      link = await rig.serial.open(device.id, LINE_SETTINGS, { onData, onLost });
    }

    async function expectWriteArrives() {
      const written = link.write(move);
      await eventually(rig.expectMoveArrived);
      await written;
    }

    beforeEach(async () => {
      chunks = [];
      onLost = jest.fn();
      rig = await setUp();
      await open();
    });

    afterEach(() => link.close());

    it('lists the device under a stable id', async () => {
      const devices = await rig.serial.list();
      expect(devices).toEqual([expect.objectContaining({ hasPermission: true })]);
      expect(await rig.serial.list()).toEqual(devices);
      expect(await rig.serial.requestPermission(devices[0].id)).toBe(true);
    });

    it('writes to the device', expectWriteArrives);

    it('delivers reads in order, in arrays that the listener may keep', async () => {
      let expected = '';
      for (let round = 0; round < 2; round++) {
        expected += await rig.provoke(link);
        await eventually(() => expect(Buffer.concat(chunks).toString()).toBe(expected));
      }
      expect(expected).not.toBe('');
    });

    it('stays usable after a change of settings, and after signals that it may lack', async () => {
      await link.configure({ ...LINE_SETTINGS, baud: 9600, stopBits: 2 });
      await link.configure({ ...LINE_SETTINGS, baud: 9600 });
      await link.configure(LINE_SETTINGS);
      await link.setSignals({ dtr: false, rts: false, break: false }).catch(() => {});
      await expectWriteArrives();
      expect(onLost).not.toHaveBeenCalled();
    });

    it('closes twice, then refuses writes, and opens again', async () => {
      await Promise.all([link.close(), link.close()]);
      await expect(link.write(move)).rejects.toThrow();
      await open();
      await expectWriteArrives();
    });

    it('refuses a device that is not there', async () => {
      const listener = { onData: jest.fn(), onLost: jest.fn() };
      await expect(rig.serial.open('absent', LINE_SETTINGS, listener)).rejects.toThrow(/\w/);
    });

    it('reports an unplug once, and works again after a replug', async () => {
      const onChange = jest.fn();
      const cancel = rig.serial.onDevicesChanged(onChange);
      await rig.unplug();
      await eventually(() => expect(onLost).toHaveBeenCalled());
      await eventually(async () => expect(await rig.serial.list()).toEqual([]));
      await eventually(() => expect(onChange).toHaveBeenCalled());
      await expect(link.write(move)).rejects.toThrow();
      await link.close();

      onChange.mockClear();
      await rig.replug();
      await eventually(() => expect(onChange).toHaveBeenCalled());
      await eventually(async () => expect(await rig.serial.list()).toHaveLength(1));
      await open();
      await expectWriteArrives();
      expect(onLost).toHaveBeenCalledTimes(1);
      cancel();
    });

    it('reports no loss after close', async () => {
      await link.close();
      await rig.unplug();
      await eventually(async () => expect(await rig.serial.list()).toEqual([]));
      expect(onLost).not.toHaveBeenCalled();
    });
  });
}
