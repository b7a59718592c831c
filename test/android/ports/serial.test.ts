import { createAndroidPorts } from '../../../src/platforms/android';
import { ATTACH_SETTLE_MS } from '../../../src/platforms/android/serial/createAndroidSerial';
import { READ_GAP_MS } from '../../../src/platforms/android/serial/openLink';
import { LINE_SETTINGS } from '../../contracts/serial';
import { createPhone } from '../phone';

const FTDI = { vendorId: 0x0403, productId: 0x6001, driverClass: 'FtdiSerialDriver' };
let phone, usb, serial, heard, onLost;

beforeEach(async () => {
  phone = createPhone();
  ({ usb } = phone);
  ({ serial } = createAndroidPorts());
  heard = [];
  onLost = jest.fn();
  await phone.advance(0);
});

const open = (device = usb.attach(), settings = LINE_SETTINGS) =>
  serial.open(device.id, settings, {
    onData: (bytes) => heard.push(Buffer.from(bytes).toString()),
    onLost,
  });

describe('devices', () => {
  it('prefers the chips that open the app, offers other serial chips, and hides the rest', async () => {
    for (const productId of [0x7523, 0x7522, 0x5523]) usb.attach({ productId });
    usb.attach({ productId: 0x55d4, driverClass: 'CdcAcmSerialDriver', productName: 'USB Single' });
    usb.attach(FTDI);
    usb.attach({ vendorId: 0x05e3, productId: 0x0608, driverClass: null });
    expect((await serial.list()).map(({ name, isPreferred }) => [name, isPreferred])).toEqual([
      ['CH340', true],
      ['CH340K', true],
      ['CH341', true],
      ['USB Single', false],
      ['FTDI', true],
    ]);
  });

  it.each([
    [true, {}, 'WCH vendor driver'],
    [true, FTDI, 'usb-serial-for-android'],
    [false, {}, 'usb-serial-for-android'],
  ])('with vendor jar %s, opens %j by %s', async (hasJar, chip, driver) => {
    usb.hasVendorDriver = hasJar;
    await open(usb.attach(chip));
    expect(await serial.list()).toMatchObject([{ driver }]);
    expect(usb.line.vendorDriver).toBe(driver === 'WCH vendor driver');
  });

  it("announces an attach only once Android's own dialog has had time to show", async () => {
    const onChange = jest.fn();
    serial.onDevicesChanged(onChange);
    usb.attach();
    await phone.advance(ATTACH_SETTLE_MS - 1);
    expect(onChange).not.toHaveBeenCalled();
    await phone.advance(1);
    expect(onChange).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  async function ask() {
    const device = usb.attach({ hasPermission: false });
    const answer = serial.requestPermission(device.id);
    await phone.advance(5000);
    return { device, answer };
  }

  it("does not ask on top of Android's dialog, and takes its grant", async () => {
    phone.setInFront(false);
    const { device, answer } = await ask();
    usb.launch(device);
    expect(await answer).toBe(true);
    expect(usb.dialogCount).toBe(0);
  });

  it("asks once Android's dialog has been cancelled", async () => {
    phone.setInFront(false);
    const { answer } = await ask();
    phone.setInFront(true);
    await phone.advance(0);
    usb.answerDialog(false);
    expect(await answer).toBe(false);
    expect(usb.dialogCount).toBe(1);
  });

  it.each([true, false])('ends on an unplug, in front: %s', async (inFront) => {
    phone.setInFront(inFront);
    const { answer } = await ask();
    usb.detach();
    expect(await answer).toBe(false);
  });
});

describe('a link', () => {
  it('passes on line settings and signals in the numbers that the drivers use', async () => {
    const link = await open(usb.attach(), {
      baud: 74880,
      dataBits: 7,
      parity: 'even',
      stopBits: 2,
    });
    await link.setSignals({ dtr: true, rts: false, break: true });
    expect(usb.line).toMatchObject({ baud: 74880, dataBits: 7, parity: 2, stopBits: 2 });
    expect(usb.signals).toMatchObject([{ dtr: true, rts: false, lineBreak: true }]);
  });

  it('says why an open failed, and leaves nothing open', async () => {
    usb.openFault = 'Could not claim data interface';
    await expect(open()).rejects.toThrow(/CH340: Could not claim data interface/);
    expect(usb.sessions.size).toBe(0);
  });

  it('delivers a first read at once, and a torrent in few batches', async () => {
    await open();
    usb.say('>');
    await phone.advance(0);
    expect(heard).toEqual(['>']);
    for (let packet = 0; packet < 400; packet++) {
      usb.say('x');
      await phone.advance(0.25);
    }
    await phone.advance(READ_GAP_MS);
    expect(heard.join('')).toBe(`>${'x'.repeat(400)}`);
    expect(usb.readCount).toBeLessThanOrEqual(2 + 100 / READ_GAP_MS);
  });

  it('fails the write under way, and delivers the last bytes, when the session ends', async () => {
    const link = await open();
    usb.holdsWrites = true;
    const written = link.write(new Uint8Array([1]));
    usb.say('a');
    await phone.advance(0);
    usb.say('brownout');
    usb.fail('The write timed out after 500 ms');
    await expect(written).rejects.toThrow('timed out');
    expect(heard).toEqual(['a', 'brownout']);
    expect(onLost.mock.calls).toEqual([['error', 'The write timed out after 500 ms']]);
    expect(usb.sessions.size).toBe(0);
  });

  it("is not ended by an earlier session's late event", async () => {
    const device = usb.attach();
    const first = await open(device);
    const [session] = usb.sessions.keys();
    await first.close();
    const second = await open(device);
    phone.modules.NativeUsbSerial.onEnded.emit({ session, detached: false, message: 'stale' });
    await second.write(new Uint8Array([65]));
    expect([usb.written, onLost.mock.calls]).toEqual(['A', []]);
  });
});
