import { describeOnHermes, launchConnected } from '../hermes';
import { switchRemoteOn } from './actions';

// Every view here is 360 dp wide, so 90 dp are 500 µs.
describeOnHermes('sliders', () => {
  it('each follow a finger of their own, until a third lands on Stop', async () => {
    const phone = await launchConnected();
    const { screen, usb } = phone;
    async function slide(finger, ...xs: number[]) {
      for (const x of xs) await screen.slide(finger, x, 24);
      await phone.pass(300);
    }
    await phone.tap('Live');

    const first = await screen.land('Channel 1 pulse', 100, 24);
    await slide(first, 110, 200);
    const second = await screen.land('Channel 2 pulse', 200, 24);
    await slide(second, 190, 100);
    await screen.lift(second);
    await slide(first, 290);
    expect((await screen.find('Channel 1 value')).props.text).toBe('2500');

    await phone.tap('Stop');
    await slide(first, 150);
    expect(await usb.written).toBe('#1P2000T500\r\n#2P1000T500\r\n#1P2500T500\r\n#STOP\r\n');
  });

  it('leave buttons working for another finger, unless that slides off', async () => {
    const phone = await launchConnected();
    const { screen } = phone;
    await phone.tap('Live');
    const dragging = await screen.land('Channel 1 pulse', 100, 24);
    await screen.slide(dragging, 110, 24);
    await phone.tap('Centre channel 2');
    const sliding = await screen.land('Centre channel 3', 10, 10);
    await screen.slide(sliding, 10, 70);
    await screen.lift(sliding);
    await screen.slide(dragging, 200, 24);
    await phone.pass(300);
    expect(await phone.usb.written).toBe('#2P1500T500\r\n#1P2000T500\r\n');
  });

  it('a finger that was on Centre when another hit Stop does nothing as it lifts', async () => {
    const phone = await launchConnected();
    await phone.tap('Live');
    const first = await phone.screen.land('Centre channel 1');
    await phone.tap('Stop');
    await phone.screen.lift(first);
    await phone.tap('Centre channel 2');
    expect(await phone.usb.written).toBe('#STOP\r\n#2P1500T500\r\n');
  });

  it("answer a screen reader's steps, and Stop its click", async () => {
    const phone = await launchConnected();
    await phone.tap('Live');
    for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
      await phone.screen.emit('Channel 1 pulse', 'topAccessibilityAction', { actionName });
    }
    await phone.pass(300);
    await phone.screen.emit('Stop', 'topClick');
    await phone.pass(100);
    expect(await phone.usb.written).toBe('#1P1510T500\r\n#1P1520T500\r\n#STOP\r\n');
  });
});

describeOnHermes("Control's rows", () => {
  const shownOf = async ({ screen }, channel: number) => [
    (await screen.find(`Channel ${channel} value`)).props.text,
    (await screen.find(`Channel ${channel} pulse`)).props.accessibilityValue.text,
  ];

  it('follow a stream, for the eye and a screen reader, and stay right once it rests', async () => {
    const phone = await launchConnected();
    await switchRemoteOn(phone);
    await phone.tap('Control');
    const lines = Array.from(
      { length: 50 },
      (_, n) => `#1P${1010 + 10 * n}#2P${1490 - 10 * n}T100`,
    );
    await phone.stream('udp', lines, 20);
    await phone.pass(500);
    expect(await shownOf(phone, 1)).toEqual([
      expect.stringMatching(/^1[0-2]\d0$/),
      expect.stringMatching(/^1[0-2]\d0 microseconds$/),
    ]);
    for (const waitMs of [700, 2000]) {
      await phone.pass(waitMs);
      expect(await shownOf(phone, 1)).toEqual(['1500', '1500 microseconds']);
      expect(await shownOf(phone, 2)).toEqual(['1000', '1000 microseconds']);
    }
  });

  it('go on from a move that came from elsewhere, and leave a field alone while it is typed in', async () => {
    const phone = await launchConnected();
    await switchRemoteOn(phone);
    for (const name of ['Control', 'Live']) await phone.tap(name);
    async function send(line: string) {
      await phone.network.peer.send(line);
      await phone.pass(200);
    }
    for (const pulseUs of [800, 900]) await send(`#1P${pulseUs}T100`);
    await phone.screen.emit('Channel 1 pulse', 'topAccessibilityAction', {
      actionName: 'increment',
    });
    await phone.pass(200);
    await phone.screen.emit('Channel 1 value', 'topFocus');
    await send('#1P2000T100');
    expect(await shownOf(phone, 1)).toEqual(['910', '2000 microseconds']);
    await phone.screen.emit('Channel 1 value', 'topBlur');
    await phone.pass(100);
    expect(await shownOf(phone, 1)).toEqual(['2000', '2000 microseconds']);
  });
});
