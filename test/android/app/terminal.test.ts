import { describeOnHermes, launchConnected } from '../hermes';

describeOnHermes('the Terminal', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchConnected();
    await phone.tap('Terminal');
    await phone.tap('Tools');
  });

  /** What the native module was asked for, timed from the first of it. */
  async function signalsAfter(name) {
    await phone.tap(name);
    await phone.pass(1000);
    const calls = await phone.usb.signals.splice(0);
    return calls.map(({ atMs, ...lines }) =>
      [Math.round(atMs - calls[0].atMs), ...Object.keys(lines).filter((line) => lines[line])].join(
        ' ',
      ),
    );
  }

  it('passes DTR, RTS, Reset and Break to the USB module', async () => {
    await phone.tap(/^Keys and control lines/);
    expect(await signalsAfter('DTR')).toEqual(['0 dtr']);
    expect(await signalsAfter('RTS')).toEqual(['0 dtr rts']);
    expect(await signalsAfter('Reset')).toEqual([
      '0',
      '50 dtr',
      '100',
      '100 rts',
      '200',
      '400 dtr rts',
    ]);
    await phone.tap('Tools');
    await phone.tap(/^Keys and control lines/);
    expect(await signalsAfter('Break')).toEqual(['0 dtr rts lineBreak', '250 dtr rts']);
  });

  it('goes on sending a file with the app out of front', async () => {
    await phone.files.offer('wave.txt', '#1P1000\n#1P2000\n#1P1500\n');
    await phone.tap('Send a file');
    await phone.tap('Choose file');
    await phone.see('wave.txt');
    await phone.tap(/^Delays/);
    await phone.type('After a line, ms', '5000');
    await phone.tap('Send file');
    await phone.see('Sending wave.txt');
    await phone.setInFront(false);
    expect(await phone.service.notice).toMatchObject({ keepsCpuAwake: true });
    await phone.pass(11_000);
    expect(await phone.usb.written).toBe('#1P1000\r\n#1P2000\r\n#1P1500\r\n');
  });
});
