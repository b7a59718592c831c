import { createAndroidPorts, createAndroidScreenPorts } from '../../../src/platforms/android';
import { STEADY_MS } from '../../../src/platforms/android/background';
import { createPhone } from '../phone';

const IDLE = {
  remoteEnabled: false,
  remoteAddress: null,
  connected: true,
  playing: false,
  recording: false,
};
const LISTENING = { remoteEnabled: true, remoteAddress: '192.168.1.20:6000' };
let phone, service, ports, actions;

beforeEach(() => {
  phone = createPhone();
  ({ service } = phone);
  ports = createAndroidPorts();
  actions = [];
  ports.background.onAction((action) => actions.push(action));
});

async function report(changes = {}, thenMs = 0) {
  ports.background.report({ ...IDLE, ...changes });
  await phone.advance(thenMs);
}

it.each([
  [LISTENING, 'Listening on 192.168.1.20:6000', true],
  [{ ...LISTENING, connected: false }, 'Listening on 192.168.1.20:6000', false],
  [{ remoteEnabled: true }, 'Waiting for a network', false],
  [{ recording: true }, 'Recording', true],
  [{ recording: true, connected: false }, 'Recording', false],
])('for %j shows "%s", with wake lock %s, and no longer', async (work, title, keepsCpuAwake) => {
  await report(work);
  const offersRemoteOff = 'remoteEnabled' in work;
  expect(service.notice).toMatchObject({ title, keepsCpuAwake, offersRemoteOff });
  await report();
  expect(service.notice).toBeNull();
});

it('starts no service for the flicker of a slider', async () => {
  for (let line = 0; line < 100; line++) {
    await report({ playing: true }, 40);
    await report({}, 10);
  }
  expect(service.startCount).toBe(0);
});

it('holds one service through a long play and its short gaps', async () => {
  await report({ playing: true }, STEADY_MS);
  await report({}, STEADY_MS - 1);
  await report({ playing: true }, 5000);
  expect([service.startCount, service.notice.keepsCpuAwake]).toEqual([1, true]);
  await report({}, STEADY_MS);
  expect(service.notice).toBeNull();
});

it('starts the service at once when the app leaves the screen in mid-play', async () => {
  await report({ playing: true }, 10);
  phone.setInFront(false);
  await phone.advance(0);
  expect(service.notice).toMatchObject({ keepsCpuAwake: true });
});

it('stops the motion when Android will not keep the app running', async () => {
  service.isInGracePeriod = false;
  phone.setInFront(false);
  await report({ playing: true });
  expect(actions).toContain('stop');
});

it('starts a refused service on the return to the screen', async () => {
  service.isInGracePeriod = false;
  phone.setInFront(false);
  await report(LISTENING);
  expect([service.notice, actions]).toEqual([null, []]);
  phone.setInFront(true);
  await phone.advance(0);
  expect(service.notice).not.toBeNull();
});

it('asks to show notifications as a board connects, and so before any playback', async () => {
  await report({ connected: false }, 5000);
  expect(phone.permissionRequests).toEqual([]);
  await report();
  expect(phone.permissionRequests).toEqual(['android.permission.POST_NOTIFICATIONS']);
});

it('asks once to show notifications, and never over moving servos', async () => {
  await report({ playing: true }, 5000);
  expect(phone.permissionRequests).toEqual([]);
  await report({}, 5000);
  await report(LISTENING);
  expect(phone.permissionRequests).toEqual(['android.permission.POST_NOTIFICATIONS']);
  expect(service.notice).not.toBeNull();
});

it('keeps the screen on in a new window too', async () => {
  const { keepAwake } = createAndroidScreenPorts();
  keepAwake.setScreenOn(true);
  phone.keepsScreenOn = false;
  phone.setInFront(true);
  await phone.advance(0);
  expect(phone.keepsScreenOn).toBe(true);
  keepAwake.setScreenOn(false);
  expect(phone.keepsScreenOn).toBe(false);
});
