import { onCleanUp } from '../../support/cleanUp';
import { createPhone } from '../phone';
import { hotspot } from '../phone/network';
import { launch } from './launch';

const POSE = '#1P1500T500\r\n';
let phone, usb, service, network, app;

// The first launch compiles React Native and every screen.
jest.setTimeout(300_000);

beforeEach(() => {
  phone = createPhone();
  ({ usb, service, network } = phone);
});

const poseCount = () => usb.written.split(POSE).length - 1;

async function launchConnected() {
  usb.attach();
  app = await launch(phone);
}

async function saveGroup() {
  await app.press('Channel 1 enabled', 'switch');
  await app.press('Save as group 1');
}

async function startRepeat(count: number) {
  await saveGroup();
  await app.press('Groups', 'tab');
  await app.enter('Repeat group 1', `${count}`);
  await app.submit('Repeat group 1');
  await app.press('Run group 1');
  await app.press(/^Pose only/);
}

async function switchRemoteOn() {
  await app.press('Remote', 'tab');
  await app.press('UDP server', 'switch');
}

describe('acceptance check 1: auto-launch and connect', () => {
  it('on a cold start, with the permission that came with the launch', async () => {
    await launchConnected();
    expect(app.control('button', /Connected 115200 baud/)).toBeTruthy();
    expect(usb.line).toMatchObject({ baud: 115200, dataBits: 8, parity: 0, stopBits: 1 });
    expect([usb.dialogCount, usb.written, service.notice]).toEqual([0, '', null]);

    await app.press(/^Settings:/);
    expect(app.shows(/Driver: usb-serial-for-android/)).toBe(true);
  });

  it("with the app open, through Android's dialog alone", async () => {
    app = await launch(phone);
    expect(app.shows('No device')).toBe(true);
    const device = usb.attach({ hasPermission: false });
    await app.after(() => phone.setInFront(false), 3000);
    await app.after(() => {
      usb.launch(device);
      phone.setInFront(true);
    });
    expect(app.shows('Connected')).toBe(true);
    expect(usb.dialogCount).toBe(0);
  });
});

it('acceptance check 2: permission denied, asked once, then Retry', async () => {
  usb.attach({ hasPermission: false });
  app = await launch(phone);
  await app.after(() => usb.answerDialog(false), 10_000);
  expect(app.shows('Permission needed')).toBe(true);
  await app.press('Channel 1 enabled', 'switch');
  const canSend = () => !app.control('button', 'Send all').props.accessibilityState.disabled;
  expect([canSend(), usb.dialogCount]).toEqual([false, 1]);

  await app.press('Retry');
  await app.after(() => usb.answerDialog(true));
  expect([app.shows('Connected'), canSend(), usb.dialogCount]).toEqual([true, true, 2]);
});

it.each([
  ['the detach', () => usb.detach()],
  ['a read error', () => usb.fail('USB get_status request failed')],
])('acceptance check 11: unplugged in a repeat, with %s first', async (_, firstSign) => {
  await launchConnected();
  await startRepeat(99);
  await app.pass(1100);
  expect(poseCount()).toBe(3);

  await app.after(firstSign);
  if (usb.devices.length > 0) await app.after(() => usb.detach());
  await app.pass(2000);
  expect(app.shows('No device')).toBe(true);
  expect(service.notice).toBeNull();
  await app.press('Terminal', 'tab');
  expect(app.shows(/CH340 was unplugged/)).toBe(true);

  await app.after(() => usb.attach(), 5000);
  expect(app.shows('Connected')).toBe(true);
  expect(poseCount()).toBe(3);
});

describe('out of front, with JavaScript timers frozen', () => {
  it('a repeat keeps time under a wake lock, which ends with it', async () => {
    await launchConnected();
    await startRepeat(10);
    await app.swipeAway();
    expect(service.notice).toMatchObject({ keepsCpuAwake: true });
    await phone.advance(4400);
    expect(poseCount()).toBe(9);
    await phone.advance(200);
    expect(poseCount()).toBe(10);
    await phone.advance(2000);
    expect([usb.written, service.notice]).toEqual([POSE.repeat(10), null]);
  });

  it('UDP drives the board and hears its reply, until the notification says otherwise', async () => {
    await launchConnected();
    await saveGroup();
    await switchRemoteOn();
    await app.swipeAway();
    expect(service.notice.title).toBe('Listening on 192.168.1.20:6000');

    network.peer.send('#2P900T100');
    await phone.advance(0);
    expect(usb.written).toBe('#2P900T100\r\n');
    usb.say('OK');
    await phone.advance(99);
    expect(network.peer.received).toEqual([]);
    await phone.advance(1);
    expect(network.peer.received).toEqual(['OK']);

    network.peer.send('#1GC99');
    await phone.advance(1100);
    service.tap('stop');
    await phone.advance(5000);
    network.peer.send('#2P2000T100');
    await phone.advance(100);
    expect(poseCount()).toBe(3);
    expect(usb.written).toMatch(/#STOP\r\n$/);
    expect(network.peer.received.at(-1)).toBe('ERR stopped');

    service.tap('remote-off');
    await phone.advance(0);
    expect([service.notice, network.sockets.size]).toEqual([null, 0]);
    await app.reopen();
    expect(app.shows('Connected')).toBe(true);
  });

  it('the screens render nothing, and catch up on the return', async () => {
    await launchConnected();
    await app.press('Terminal', 'tab');
    await app.after(() => phone.setInFront(false));
    await app.after(() => usb.say('in the dark\r\n'), 1000);
    expect(app.shows('in the dark')).toBe(false);
    await app.after(() => phone.setInFront(true));
    expect(app.shows('in the dark')).toBe(true);
  });

  it('a change made just before leaving is there after the process is killed', async () => {
    await launchConnected();
    await app.press('Channel 3 enabled', 'switch');
    await app.swipeAway();
    await phone.advance(0);
    app = await launch(createPhone(phone.dataFolder));
    expect(app.control('switch', 'Channel 3 enabled').props.accessibilityState.checked).toBe(true);
  });
});

it('remote control waits for a network, finds the hotspot, and gives up a busy port', async () => {
  network.addresses = [];
  app = await launch(phone);
  await switchRemoteOn();
  expect(app.shows('Not on a network')).toBe(true);
  expect(service.notice).toMatchObject({ title: 'Waiting for a network', keepsCpuAwake: false });

  network.portsInUse.add(6000);
  await app.after(() => (network.addresses = hotspot()), 3000);
  expect([app.shows('192.168.43.1'), app.shows(/Port in use/)]).toEqual([true, true]);
  expect(service.notice).toBeNull();
});

it('every screen renders from native components, with nothing to warn of', async () => {
  const warnings = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  onCleanUp(() => warnings.forEach((spy) => spy.mockRestore()));
  await launchConnected();
  await saveGroup();
  async function visit(name, text) {
    await app.press(name);
    expect([name, app.shows(text)]).toEqual([name, true]);
    await app.press('Back');
  }

  await visit(/^Settings:/, /^Baud rate/i);
  await visit('Set up channel 1', /Minimum/);
  await app.press('Groups', 'tab');
  await visit('Edit group 1', 'Try pose');
  await visit('Import', /Choose/);
  await app.press('New sequence');
  await app.enter('Sequence name', 'Wave');
  await visit('Create', 'Wave');
  await app.press('Terminal', 'tab');
  await app.press('Plot');
  await app.after(() => usb.say('\x1b[31mred\x1b[0m\r\na:1 b:2\r\na:2 b:3\r\n'), 500);
  expect(app.shows('red')).toBe(true);
  await switchRemoteOn();
  expect(app.shows('192.168.1.20')).toBe(true);
  expect(warnings.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it("very large text moves the Terminal's options into Tools", async () => {
  await launchConnected();
  await app.press('Terminal', 'tab');
  const { Dimensions } = jest.requireActual('react-native');
  const setFontScale = (fontScale) =>
    app.after(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } }));

  await setFontScale(1.3);
  expect(app.shows('Raw mode')).toBe(true);
  await setFontScale(2);
  expect(app.shows('Raw mode')).toBe(false);
  await app.press('Tools');
  expect(app.shows('Raw mode')).toBe(true);
});
