import type { Clock } from '../../src/ports/clock';

export interface ClockRig {
  clock: Clock;
  /** For a clock that moves only when told to. */
  advance?(durationMs: number): unknown;
}

export function describeClockContract(name: string, setUp: () => ClockRig | Promise<ClockRig>) {
  describe(`Clock contract: ${name}`, () => {
    let rig: ClockRig;
    let clock: Clock;

    async function reach(deadlineMs: number) {
      const reached = new Promise<void>((resolve) => clock.at(deadlineMs, resolve));
      await rig.advance?.(Math.max(0, deadlineMs - clock.nowMs()));
      await reached;
    }

    beforeEach(async () => {
      rig = await setUp();
      clock = rig.clock;
    });

    it('never runs a task before its deadline', async () => {
      const startMs = clock.nowMs();
      const lateness = [];
      for (const delayMs of [0.25, 1, 2.5, 7, 20]) {
        clock.at(startMs + delayMs, () => lateness.push(clock.nowMs() - (startMs + delayMs)));
      }
      await reach(startMs + 21);
      expect(lateness.map((lateMs) => lateMs >= 0)).toEqual(Array(5).fill(true));
    });

    it('runs an overdue task once, and not inside the call', async () => {
      const task = jest.fn();
      clock.at(clock.nowMs() - 5, task);
      expect(task).not.toHaveBeenCalled();
      await reach(clock.nowMs() + 5);
      expect(task).toHaveBeenCalledTimes(1);
    });

    it('runs tasks by deadline, and ties in call order', async () => {
      const startMs = clock.nowMs();
      const order = [];
      clock.at(startMs + 10, () => order.push('second'));
      clock.at(startMs + 10, () => order.push('third'));
      clock.at(startMs + 5, () => order.push('first'));
      await reach(startMs + 11);
      expect(order).toEqual(['first', 'second', 'third']);
    });

    it('cancels one task and no other, also from a task with the same deadline', async () => {
      const startMs = clock.nowMs();
      const task = jest.fn();
      const cancelEarly = clock.at(startMs + 2, task);
      clock.at(startMs + 5, () => cancelTied());
      const cancelTied = clock.at(startMs + 5, task);
      cancelEarly();
      cancelEarly();
      await reach(startMs + 10);
      expect(task).not.toHaveBeenCalled();
    });

    it('gives wall time in milliseconds since 1970', () => {
      expect(new Date(clock.wallMs()).getUTCFullYear()).toBeGreaterThan(2020);
      expect(new Date(clock.wallMs()).getUTCFullYear()).toBeLessThan(2200);
    });
  });
}
