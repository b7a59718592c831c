import { watchForSuspension } from '../../src/ports/suspension';
import { createFakeClock } from '../support/simulated/fakeClock';

function startWatching() {
  const clock = createFakeClock();
  const onResumed = jest.fn();
  let sleptMs = 0;
  const wallMs = () => clock.wallMs() + sleptMs;
  const watch = watchForSuspension({ ...clock, wallMs }, 1000, onResumed);
  return { clock, watch, onResumed, stall: clock.stall, sleep: (ms) => (sleptMs += ms) };
}

test.each(['stall', 'sleep'])('a long %s is noticed once, even before any timer', async (pause) => {
  const { clock, watch, onResumed, ...pauses } = startWatching();
  pauses[pause](1001);
  watch.check();
  expect(onResumed).toHaveBeenCalledTimes(1);
  await clock.advance(5000);
  expect(onResumed).toHaveBeenCalledTimes(1);
});

test('neither idling nor a short stall is a suspension', async () => {
  const { clock, watch, onResumed, stall } = startWatching();
  await clock.advance(60_200);
  stall(700);
  watch.check();
  expect(onResumed).not.toHaveBeenCalled();
  watch.end();
  expect(clock.hasTimers()).toBe(false);
});
