import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DESKTOP, PHONE, waitFor } from '../support/browser/launchApp';
import { launchControl, type App } from '../support/browser/launchControl';
import { expectCounters, launchListening, waitUntilListening } from '../support/browser/remoteTab';
import {
  expectLines,
  named,
  press,
  shown,
  waitForLogLine,
  waitUntilStored,
} from '../support/browser/screenActions';
import { describeWithProgram } from '../support/real/programs';
import { APP_HOST, createUdpPeer, freeUdpPort } from '../support/real/udpPeer';

const isOn = (app: App, name: string) => app.toggle(name).isChecked();

describe('the server', () => {
  test('starts off, on port 6000, and refuses a port outside 1024-65535', async () => {
    const app = await launchControl({ udpPort: null });
    await app.openTab('Remote');
    expect(await isOn(app, 'UDP server')).toBe(false);
    expect(await app.field('Port').inputValue()).toBe('6000');
    await shown(app, /^127\.0\.0\.1$/).waitFor();

    await app.type('Port', '80');
    await shown(app, 'port 80 is outside 1024-65535').waitFor();
  });

  test('a busy port turns the switch off with "Port in use", and another port works', async () => {
    const app = await launchControl();
    await app.createPeer({ host: APP_HOST, port: app.udpPort });
    await app.openTab('Remote');
    await app.toggle('UDP server').click();
    await shown(app, /^Port in use$/).waitFor();
    expect(await isOn(app, 'UDP server')).toBe(false);

    const port = await freeUdpPort();
    await app.type('Port', String(port));
    await app.toggle('UDP server').click();
    await waitUntilListening(app);
    expect(await shown(app, 'Port in use').count()).toBe(0);
    expect(await (await createUdpPeer(port)).ask('PING')).toBe('PONG');
  });

  test('with no network it says so, and the switch stays usable', async () => {
    // No interface can have this address, so nothing is bound.
    const app = await launchControl({ args: ['--listen', '0.0.0.1'] });
    await app.openTab('Remote');
    await shown(app, 'Not on a network').waitFor();
    await app.toggle('UDP server').click();
    await shown(app, 'starts when there is a network').waitFor();
    expect(await isOn(app, 'UDP server')).toBe(true);
  });

  test('with no device, a move is answered ERR no device', async () => {
    const app = await launchListening();
    await press(app, 'Disconnect');
    await app.waitForState('No device');
    expect(await (await app.createPeer()).ask('#1P1500T100')).toBe('ERR no device');
  });
});

test("Stop pauses remote control across a restart until Resume; a script's does not", async () => {
  const app = await launchListening();
  const computer = await app.createPeer();
  expect(await computer.ask('#STOP')).toBe('OK stopped');
  await computer.send('#1P600T100');
  await expectLines(app, ['#STOP', '#1P600T100']);

  await press(app, 'Stop');
  await shown(app, /^Paused/).waitFor();
  expect(await computer.ask('#1P700T100')).toBe('ERR stopped');

  await waitUntilStored(app, '"paused":true');
  await app.restart();
  await app.openTab('Remote');
  await shown(app, /^Paused/).waitFor();
  expect(await computer.ask('#1P800T100')).toBe('ERR stopped');

  await press(app, 'Resume');
  await waitUntilListening(app);
  await computer.send('#1P900T100');
  await app.board.waitForText('#1P900T100\r\n');
  expect(app.board.text()).not.toMatch(/P700|P800/);
});

test('the first sender is shown in control, and each refused one has its own Approve', async () => {
  const app = await launchListening();
  const [first, friend, stranger, typed] = await Promise.all(
    [2, 3, 4, 5].map((last) => app.createPeer({ host: `127.0.0.${last}` })),
  );
  await first.send('#1P500T100');
  await named(app, 'group', `In control ${first.host}`).waitFor();
  for (const peer of [friend, stranger]) {
    expect(await peer.ask('#1P600T100')).toBe('ERR sender not approved');
  }

  await press(app, `Approve ${friend.host}`);
  await shown(app, `Approved ${friend.host}`).waitFor();
  await app.button(/^Who may command/).click();
  await app.type('Address to approve', '127.0.0');
  await shown(app, 'not an IPv4 address').waitFor();
  await app.type('Address to approve', typed.host);
  await app.button(`Remove ${typed.host}`).waitFor();
  expect(await stranger.ask('#1P600T100')).toBe('ERR sender not approved');
  await friend.send('#1P700T100');
  await typed.send('#1P800T100');
  await expectLines(app, ['#1P500T100', '#1P700T100', '#1P800T100']);
  await expectCounters(app, { Received: 6, Forwarded: 3, Rejected: 3 });

  await press(app, `Remove ${friend.host}`);
  await shown(app, `Removed ${friend.host}`).waitFor();
  expect(await friend.ask('#1P900T100')).toBe('ERR sender not approved');
});

test('replies are not forwarded once that is switched off', async () => {
  const app = await launchListening();
  const computer = await app.createPeer();
  await computer.ask('PING');
  await app.openSettings();
  await app.toggle('Forward device replies over UDP').click();
  await press(app, 'Back');
  await app.board.write('OK\n');
  await waitForLogLine(app, / in +OK$/);

  await computer.ask('PING');
  expect(computer.received).toEqual(['PONG', 'PONG']);
});

test('a stream that outruns the wire shows replaced moves and suggests a higher baud', async () => {
  const app = await launchListening({ args: ['--baud', '9600'] });
  await app.button(/^Serial wire/).click();
  const computer = await app.createPeer();
  // A channel that already has its target is left out, so only a moving pose fills the wire.
  let pulseUs = 500;
  const stream = setInterval(() => {
    pulseUs = pulseUs < 2500 ? pulseUs + 10 : 500;
    const pose = Array.from({ length: 12 }, (_, index) => `#${index + 1}P${pulseUs}`).join('');
    void computer.send(`${pose}T100`);
  }, 20);
  try {
    await shown(app, '9600 baud is too slow').waitFor();
    for (const name of [/^Load ([89]\d|100) %$/, /^Lag [1-9]\d* ms$/, /^Replaced [1-9]/]) {
      await app.page.getByRole('group', { name }).waitFor();
    }
  } finally {
    clearInterval(stream);
  }
  await named(app, 'group', 'Load 0 %').waitFor();

  await press(app, 'Change baud rate');
  await named(app, 'radio', '115200').click();
  await press(app, 'Back');
  await app.toggle('UDP server').waitFor();
  expect(await shown(app, 'baud is too slow').count()).toBe(0);
});

async function expectCopiedLineToRun(tool: string) {
  // This board answers only as the move ends.
  const app = await launchListening({ serial: 'virtual', args: ['--board', 'torobot-16'] });
  await app.button(/^From a computer/).click();
  async function runCopied(request: string) {
    await press(app, `Copy ${tool} line`);
    const line = await waitFor(async () => {
      const copied = await app.page.evaluate<string>('navigator.clipboard.readText()');
      expect(copied).toContain(request);
      return copied;
    });
    return promisify(execFile)('sh', ['-c', line]);
  }

  expect(await runCopied('#1P1500')).toEqual({ stdout: expect.stringMatching(/^#CC/), stderr: '' });
  await named(app, 'radio', 'PING').click();
  await waitFor(async () => expect((await runCopied('PING')).stdout.trim()).toBe('PONG'));
}

test('the copied Python line runs as it is', () => expectCopiedLineToRun('Python'));

describeWithProgram('nc', 'the copied nc line', () => {
  test('runs as it is', () => expectCopiedLineToRun('nc'));
});

test.each([
  ['light', PHONE],
  ['dark', DESKTOP],
] as const)('Remote passes axe in %s', async (colorScheme, viewport) => {
  const app = await launchListening({ browser: { colorScheme, viewport } });
  for (const fold of [/^Serial wire/, /^From a computer/, /^Who may command/]) {
    await app.button(fold).click();
  }
  await named(app, 'radio', 'Approved only').click();
  await named(app, 'group', 'In control Nobody').waitFor();
  await (await app.createPeer()).ask('PING');
  await press(app, 'Approve 127.0.0.2');
  await (await app.createPeer({ host: '127.0.0.3' })).ask('PING');
  await app.button('Approve 127.0.0.3').waitFor();
  await press(app, 'Stop');
  expect(await app.axeViolations()).toEqual([]);
});
