import { openSession } from '../../../src/api/session';
import { startNamedRobot } from '../../support/simulated/namedRobot';

async function startBlender() {
  const app = await startNamedRobot();
  const session = openSession(app.engine, async () => {});
  async function move(positions: unknown, thenMs = 400) {
    const moved = session.call('blender.move', [positions]);
    await app.clock.advance(thenMs);
    return moved;
  }
  return { ...app, session, move };
}

test('a joint is led in when Blender takes it, and then follows at once', async () => {
  const { move, line, outcome } = await startBlender();
  await move({ 0: 2000, 1: 1400 });
  await move({ 0: 2010 }, 1000);
  await move({ 0: 2020 });
  expect(line.take()).toEqual(['#1P2000#2P1400T1000', '#1P2010T600', '#1P2020T100']);
  await outcome('SET Elbow=0');
  await move({ 0: 2030, 1: 1410 });
  expect(line.take()).toEqual(['#1P2030T1000', '#2P1410T100']);
});

test('ID 0 is the first channel, as in an imported animation, whichever joint is on it', async () => {
  const { engine, move, line } = await startBlender();
  engine.joints.save({ ...engine.joints.wiring().jointOf(1), channel: 9 });
  await move({ 0: 2000 });
  expect(line.take()).toEqual(['#1P2000T1000']);
});

test('a position that is not allowed is left out, and the others go on', async () => {
  const { move, line } = await startBlender();
  expect(await move({ 0: 2300, 2: 1600, 255: 1500 })).toEqual({
    ok: true,
    value: ['channel 1 pulse 2300 is outside 1000-2200', 'channel 256 is outside 1-16'],
  });
  expect(await move({ elbow: 1500 })).toEqual({ ok: false, reason: 'that is not a servo ID' });
  expect(line.take()).toEqual(['#3P1600T1000']);
});

test.each([
  ['the robot was stopped', (app) => app.network.send('#STOP')],
  ['the link fell silent, or another robot was opened', (app) => app.session.release()],
])('it is over when %s, until Blender connects again', async (reason, act) => {
  const app = await startBlender();
  await app.move({ 5: 1800 });
  act(app);
  await app.clock.advance(10_000);
  expect(await app.move({ 5: 1810 })).toEqual({ ok: false, reason });
  expect(app.pulses()).toEqual({ 6: 1480 });
  void app.session.call('blender.end', []);
  await app.move({ 5: 1820 });
  expect(app.pulses()).toEqual({ 6: 1820 });
});

test.each([
  ['Blender', (session) => session.call('blender.end', [])],
  ['its computer', (session) => session.close()],
])('a wheel turns until %s has gone', async (_, leave) => {
  const app = await startBlender();
  await app.move({ 5: 1800 }, 10_000);
  leave(app.session);
  await app.clock.advance(50);
  expect(app.line.take()).toEqual(['#6P1800T100', '#6P1480T100']);
});
