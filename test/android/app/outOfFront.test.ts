import { describeOnHermes, launchConnected } from '../hermes';
import {
  passTo,
  POSE,
  poseCount,
  saveGroup,
  startRepeat,
  stateOf,
  switchRemoteOn,
} from './actions';

describeOnHermes('out of front, with JavaScript timers frozen', () => {
  let phone, usb, service;
  beforeEach(async () => {
    phone = await launchConnected();
    ({ usb, service } = phone);
  });

  it('a repeat keeps time under a wake lock, which ends with it', async () => {
    const startMs = await startRepeat(phone, 10);
    await phone.swipeAway();
    expect(await service.notice).toMatchObject({ keepsCpuAwake: true });
    await passTo(phone, startMs + 4499);
    expect(await poseCount(phone)).toBe(9);
    await phone.pass(2);
    expect(await poseCount(phone)).toBe(10);
    await phone.pass(2000);
    expect([await usb.written, await service.notice]).toEqual([POSE.repeat(10), null]);
  });

  it('UDP drives the board and hears its reply, until the notification says otherwise', async () => {
    const { peer, sockets } = phone.network;
    await saveGroup(phone);
    await switchRemoteOn(phone);
    await phone.swipeAway();
    expect(await service.notice.title).toBe('Listening on 192.168.1.20:6000');

    await peer.send('#2P900T100');
    expect(await usb.written).toBe('#2P900T100\r\n');
    await usb.say('OK');
    await phone.pass(99);
    expect(await peer.received).toEqual([]);
    await phone.pass(1);
    expect(await peer.received).toEqual(['OK']);

    await peer.send('#1GC99');
    await phone.pass(1100);
    await service.tap('stop');
    await phone.pass(5000);
    await peer.send('#2P2000T100');
    await phone.pass(100);
    expect(await poseCount(phone)).toBe(3);
    expect(await usb.written).toMatch(/#STOP\r\n$/);
    expect((await peer.received).at(-1)).toBe('ERR stopped');

    await service.tap('remote-off');
    expect([await service.notice, await sockets.size]).toEqual([null, 0]);
    await phone.reopen();
    await phone.see('Connected');
  });

  it('the screens render nothing, and catch up on the return', async () => {
    await phone.tap('Terminal');
    await phone.setInFront(false);
    await usb.say('in the dark\r\n');
    await phone.pass(1000);
    expect(await phone.shows('in the dark')).toBe(false);
    await phone.setInFront(true);
    await phone.see('in the dark');
  });

  it('a change made just before leaving is there after the process is killed', async () => {
    await phone.tap('Channel 3 enabled');
    await phone.swipeAway();
    const restarted = await launchConnected(phone.dataFolder);
    expect((await stateOf(restarted, 'Channel 3 enabled')).checked).toBe(true);
  });
});
