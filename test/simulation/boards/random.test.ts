import fc from 'fast-check';
import type { BoardName } from '../../../src/model/boards/board';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { action } from '../../support/simulated/randomActions';
import { step } from '../../support/simulated/simulatedApp';

// The boards that read no lines, judged by nothing but what the virtual board's horns do.
const BOARDS = [
  'firmata',
  'firmata-pca9685',
  'maestro-12',
  'feetech-sts',
  'feetech-scs',
  'lx-16a',
  'hiwonder-lsc',
  'zhongling',
] as const;
const [CAPPED, LEADER, FREE, MIRROR, WHEEL] = [2, 3, 4, 5, 6];
const STEERED = [CAPPED, LEADER, FREE, WHEEL];
const LIMITS_US = { min: 800, max: 2200 };
const CAP_US_PER_MS = 0.7;
const LONGEST_MOVE_MS = 2500;
/** A PCA9685's tick. */
const STEP_US = 5;
/** A ramp moves in frames, and its first one leads by its time on the wire. */
const FRAME_US = 50 * CAP_US_PER_MS + STEP_US;

async function startRig(board: BoardName) {
  const app = await startOnVirtualBoard(board);
  const { engine, clock, pulseUs } = app;
  app.setUp(CAPPED, {
    minUs: LIMITS_US.min,
    maxUs: LIMITS_US.max,
    speedCapUsPerS: 1000 * CAP_US_PER_MS,
  });
  app.setUp(WHEEL, { continuous: true });
  app.setUp(MIRROR, { mirrors: LEADER });
  app.saveGroup(1, { [CAPPED]: 900, [LEADER]: 1100 });
  app.saveGroup(2, { [FREE]: 2000 }, 300);
  app.addSequence('wave', [
    step({ [CAPPED]: 900, [FREE]: 900 }, 600, { easing: 'ease-in-out' }),
    step({ [CAPPED]: 2000 }, 2500),
  ]);
  const driveId = app.addSequence('drive', [
    step({ [WHEEL]: 1850, [FREE]: 900 }, 100, { holdMs: 400 }),
  ]);
  engine.control.setLive(true);
  const line = (channels: number[], toUs: number, timeMs: number) =>
    channels.map((channel) => `#${channel}P${engine.joints.wiring().scale.show(toUs)}`).join('') +
    `T${timeMs}`;
  await app.send(line(STEERED, 1500, 0), 4000);

  const faults: string[] = [];
  /** Where the capped joint can have got to, from everywhere that it has been. */
  let reach = { min: -Infinity, max: Infinity };
  (function watch() {
    const hereUs = pulseUs(CAPPED) ?? NaN;
    const allowed = {
      min: Math.max(LIMITS_US.min - STEP_US, reach.min - FRAME_US),
      max: Math.min(LIMITS_US.max + STEP_US, reach.max + FRAME_US),
    };
    if (hereUs < allowed.min || hereUs > allowed.max)
      faults.push(`${hereUs} µs at ${clock.nowMs()} ms`);
    reach = {
      min: (hereUs > reach.min ? hereUs : reach.min) - 20 * CAP_US_PER_MS,
      max: (hereUs < reach.max ? hereUs : reach.max) + 20 * CAP_US_PER_MS,
    };
    clock.at(clock.nowMs() + 20, watch);
  })();
  return { ...app, line, driveId, faults, heldUs: 1500 };
}
type Rig = Awaited<ReturnType<typeof startRig>>;

/** A wheel with no pulses is still too. */
const expectWheelAt = ({ pulseUs }: Rig, ...allowedUs: number[]) =>
  expect([null, ...allowedUs.map((us) => expect.closeTo(us, -1))]).toContainEqual(pulseUs(WHEEL));

async function expectAtRestWithin(app: Rig, withinMs: number) {
  await app.clock.advance(withinMs);
  const pose = [CAPPED, LEADER, FREE, MIRROR].map(app.pulseUs);
  await app.clock.advance(1000);
  // An LSC has no halt, and settles gently on the app's estimate of where it had got to.
  const settles = app.engine.joints.wiring().profile.name === 'hiwonder-lsc';
  expect([CAPPED, LEADER, FREE, MIRROR].map(app.pulseUs)).toEqual(
    pose.map((us) => (us && settles ? expect.closeTo(us, -1.3) : us)),
  );
  expectWheelAt(app, 1500);
}

async function perform(app: Rig, [name, a, b, c]) {
  const { engine, clock, bench, send, line } = app;
  const channel = STEERED[a % STEERED.length];
  if (name === 'udp') await send(line([channel], b, c === 150 ? 0 : c));
  if (name === 'slider') engine.control.setPulse(channel, b);
  if ((name === 'udp' || name === 'slider') && channel === WHEEL) app.heldUs = b;
  if (name === 'wait') await clock.advance(a);
  if (name === 'group') await send(`#${a}GC${b}`);
  if (name === 'play') await send('PLAY wave');
  if (name === 'home') engine.control.homeAll();
  if (name === 'drive') engine.player.play(app.driveId);
  if (name === 'pause' || name === 'resume') engine.player[name](app.driveId);
  if (name === 'leave') engine.motion.releaseScreens();
  if (name === 'raw') engine.motion.raw(Uint8Array.of(0xa4));
  if (name === 'unended') engine.servos.relax(null);
  for (let index = 0; name === 'stream' && index < a; index++)
    await send(line(STEERED, 1000 + 19 * index, b), b);
  for (let index = 0; name === 'drag' && index < a; index++) {
    for (const one of [CAPPED, LEADER, FREE]) engine.control.setPulse(one, 1500 + b * index);
    await clock.advance(50);
  }
  if (name === 'quiet') {
    await clock.advance(4000);
    expectWheelAt(app, 1500, app.heldUs);
  }
  if (name === 'stop' || name === 'udp-stop') {
    await send('#STOP');
    await expectAtRestWithin(app, 200);
  }
  if (name === 'disconnect') {
    void engine.connection.disconnect();
    await clock.advance(3000);
    expectWheelAt(app, 1500);
    await engine.connection.connect();
  }
  if (name === 'unplug' || name === 'cut') {
    bench.setFailsNextWrite(name === 'cut');
    await send(line(STEERED, 1200, 100), a / 10);
    bench.setPluggedIn(false);
    bench.setFailsNextWrite(false);
    await clock.advance(3000);
    bench.setPluggedIn(true);
    // An LSC has no checksum, so whatever comes next makes it obey the whole rows of a cut move.
    if (engine.joints.wiring().profile.name === 'hiwonder-lsc') {
      await clock.advance(300);
      expectWheelAt(app, 1500);
      await clock.advance(LONGEST_MOVE_MS);
    }
    await expectAtRestWithin(app, 300);
  }
}

test.each(BOARDS)(
  'at random on %s: limits and caps hold, Stop stops, no wheel runs on, the last target arrives',
  async (board) => {
    await fc.assert(
      fc.asyncProperty(fc.array(action, { minLength: 20, maxLength: 60 }), async (actions) => {
        const app = await startRig(board);
        for (const one of actions) await perform(app, one);
        await app.send(app.line([CAPPED, LEADER, FREE], 2100, 100), 3500);
        expect(app.faults.slice(0, 3)).toEqual([]);
        expect([CAPPED, LEADER, FREE, MIRROR].map(app.pulseUs)).toEqual(
          [2100, 2100, 2100, 900].map((us) => expect.closeTo(us, -1)),
        );
      }),
      { seed: 2027, numRuns: Number(process.env.SIMULATION_RUNS ?? 5), endOnFailure: true },
    );
  },
);
