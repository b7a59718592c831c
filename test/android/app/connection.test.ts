import { describeOnHermes, launchConnected, switchOn } from '../hermes';
import { passTo, poseCount, startRepeat, stateOf, switchRemoteOn } from './actions';
import { hotspot } from '../phone/network';

describeOnHermes('acceptance check 1: auto-launch and connect', () => {
  it('on a cold start, with the permission that came with the launch', async () => {
    const phone = await launchConnected();
    const { usb, service } = phone;
    expect(await phone.screen.has(/Connected 115200 baud/)).toBe(true);
    expect(await usb.line).toMatchObject({ baud: 115200, dataBits: 8, parity: 0, stopBits: 1 });
    expect([await usb.dialogCount, await usb.written, await service.notice]).toEqual([0, '', null]);

    await phone.tap(/^Settings:/);
    await phone.see('Driver: usb-serial-for-android');
  });

  it("with the app open, through Android's dialog alone", async () => {
    const phone = await switchOn();
    await phone.launch();
    await phone.see('No device');
    await phone.usb.attach({ hasPermission: false });
    await phone.setInFront(false);
    await phone.pass(3000);
    await phone.usb.launch();
    await phone.see('Connected');
    expect(await phone.usb.dialogCount).toBe(0);
  });
});

describeOnHermes('the connection', () => {
  it('acceptance check 2: permission denied, asked once, then Retry', async () => {
    const phone = await switchOn();
    const { usb } = phone;
    await usb.attach({ hasPermission: false });
    await phone.launch();
    await usb.answerDialog(false);
    await phone.pass(10_000);
    await phone.see('Permission needed');
    await phone.tap('Channel 1 enabled');
    const canSend = async () => !(await stateOf(phone, 'Send all')).disabled;
    expect([await canSend(), await usb.dialogCount]).toEqual([false, 1]);

    await phone.tap('Retry');
    await usb.answerDialog(true);
    await phone.see('Connected');
    expect([await canSend(), await usb.dialogCount]).toEqual([true, 2]);
  });

  it.each([
    ['the detach', null],
    ['a read error', 'USB get_status request failed'],
  ])('acceptance check 11: unplugged in a repeat, with %s first', async (_, readError) => {
    const phone = await launchConnected();
    await passTo(phone, (await startRepeat(phone, 99)) + 1100);
    expect(await poseCount(phone)).toBe(3);

    if (readError) await phone.usb.fail(readError);
    await phone.usb.detach();
    await phone.pass(2000);
    expect([await phone.shows('No device'), await phone.service.notice]).toEqual([true, null]);
    await phone.tap('Terminal');
    await phone.see('CH340 was unplugged');

    await phone.usb.attach();
    await phone.pass(5000);
    expect([await phone.shows('Connected'), await poseCount(phone)]).toEqual([true, 3]);
  });

  it('remote control waits for a network, finds the hotspot, and gives up a busy port', async () => {
    const phone = await switchOn();
    const { network, service } = phone;
    network.addresses = [];
    await phone.launch();
    await switchRemoteOn(phone);
    await phone.see('Not on a network');
    const waiting = { title: 'Waiting for a network', keepsCpuAwake: false };
    expect(await service.notice).toMatchObject(waiting);

    await network.portsInUse.add(6000);
    network.addresses = hotspot();
    await phone.see('192.168.43.1');
    await phone.see('Port in use');
    expect(await service.notice).toBeNull();
  });
});
