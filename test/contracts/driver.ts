import fc from 'fast-check';
import { DRIVERS } from '../../src/engine/drivers';
import type { Frames } from '../../src/engine/drivers/driver';
import { channelsOf, type BoardProfile } from '../../src/model/boards/board';
import { targetsIn, type Pose } from '../../src/model/poses/pose';
import { openVirtualBoard } from '../support/simulated/virtualBench';

/** A board with coarser steps than a microsecond gets as near as it can. */
const near = (pulseUs: number) => expect.closeTo(pulseUs, -1);

/** A driver at one end of a wire, started up, and its virtual board at the other. */
async function connect(board: BoardProfile) {
  const bench = await openVirtualBoard(board.firmware, channelsOf(board).length, board.baud);
  const driver = DRIVERS[board.firmware](board);

  async function send(frames: Frames) {
    for (const frame of frames) {
      await bench.send(Buffer.from(frame).toString('latin1'));
      await bench.clock.advance(driver.frameGapMs);
    }
  }

  function move(pose: Pose, timeMs = board.timeRangeMs.min) {
    const wanted = { targets: targetsIn(pose), timeMs };
    const frames = driver.move(wanted);
    return send(driver.prepare?.(wanted, frames) ?? frames);
  }

  const settle = async () => driver.decode(Buffer.from(await bench.replies(), 'latin1'));
  for (let tries = 0, frames; tries < 10 && (frames = driver.startUp?.()); tries++) {
    await send(frames);
    await settle();
  }
  expect(driver.startUp?.() ?? null).toBeNull();
  return { driver, send, move, settle, clock: bench.clock, pulse: bench.pulse };
}

export function driverContract(board: BoardProfile) {
  const [first, second] = channelsOf(board).slice(1);

  test('a move takes each servo to its target, at both ends of the range', async () => {
    const { move, settle, pulse } = await connect(board);
    for (const [a, b] of [
      [board.reachUs.min, board.reachUs.max],
      [1830, 1170],
    ]) {
      await move({ [first]: a, [second]: b });
      await settle();
      expect([pulse(first), pulse(second)]).toEqual([near(a), near(b)]);
    }
  });

  test('a move that was encoded but never written changes nothing', async () => {
    const { driver, move, settle, pulse } = await connect(board);
    driver.move({ targets: targetsIn({ [first]: 900 }), timeMs: board.timeRangeMs.min });
    await move({ [first]: 900 });
    await settle();
    expect(pulse(first)).toEqual(near(900));
  });

  test('Stop halts a move part of the way, and gives a wheel its neutral', async () => {
    const { driver, send, move, settle, clock, pulse } = await connect(board);
    await move({ [first]: 1000, [second]: 1850 });
    await settle();
    // With no timed move, the app itself has taken the servo only so far.
    await move({ [first]: board.moves === 'untimed' ? 1500 : 2000 }, 1000);
    await clock.advance(500);
    const [halted, neutrals] = [targetsIn({ [first]: 1500 }), targetsIn({ [second]: 1486 })];
    await send(driver.stop({ channels: [first, second], halted, neutrals, endsProgram: true }));
    await settle();
    expect([pulse(first), pulse(second)]).toEqual([expect.closeTo(1500, -2.2), near(1486)]);
  });

  test('after a frame cut at any byte, recovery moves nothing astray and the next move arrives', async () => {
    const cutMove = { targets: targetsIn({ [first]: 2000 }), timeMs: 1000 };
    const [frame] = DRIVERS[board.firmware](board).move(cutMove);
    for (let length = 0; length <= frame.length; length++) {
      const { driver, send, move, settle, pulse } = await connect(board);
      await move({ [first]: 1000, [second]: 1000 });
      await send([frame.subarray(0, length), driver.recoveryAfter?.(frame) ?? driver.recovery]);
      await move({ [second]: 1700 });
      await settle();
      // A Maestro answers any interrupted command by ending all its pulses.
      const limp = board.firmware === 'maestro' ? [null] : [];
      expect([near(1000), near(2000), ...limp]).toContainEqual(pulse(first));
      expect(pulse(second)).toEqual(near(1700));
    }
  });

  test('the profile says what the driver can do, and a relaxed servo takes the next move', async () => {
    const { driver, send, move, settle, pulse } = await connect(board);
    expect([board.canRelax, board.storesPrograms]).toEqual([!!driver.relax, !!driver.program]);
    if (!driver.relax) return;
    await move({ [first]: 1000, [second]: 1200 });
    await send(driver.relax([first]));
    await settle();
    expect([pulse(first), pulse(second)]).toEqual([null, near(1200)]);
    await move({ [first]: 1100 });
    await settle();
    expect([pulse(first), pulse(second)]).toEqual([near(1100), near(1200)]);
  });

  test('replies do not depend on where the reads were split, and noise never piles up', () => {
    const decode = (reads: Uint8Array[]) => {
      const driver = DRIVERS[board.firmware](board);
      return [...reads.flatMap((bytes) => driver.decode(bytes)), ...driver.flush()];
    };
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), fc.nat(2000), (noise, split) => {
        const replies = decode([noise]);
        expect(decode([noise.subarray(0, split), noise.subarray(split)])).toEqual(replies);
        expect(replies.filter(({ bytes }) => bytes.length > 512)).toEqual([]);
      }),
      { seed: 2027, numRuns: 20 },
    );
  });
}
