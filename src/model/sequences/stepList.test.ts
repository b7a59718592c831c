import fc from 'fast-check';
import { findStepFault, findStepFaults, MOST_FAULTS_FOUND } from './stepFaults';
import { PAGE_LENGTH } from '../../support/pagedList';
import { BOARD_PROFILES } from '../boards/board';
import { defaultJoint } from '../joints/joint';
import { EASINGS, type Step } from './sequence';
import { StepList } from './stepList';
import { buildWiring } from '../joints/wiring';

const RUNS = { seed: 11, numRuns: 40 };

/** Sparse poses, times that repeat, and a name now and then. */
const stepNumber = (n: number): Step => ({
  ...(n % 97 === 0 && { name: `Step ${n}` }),
  pose: {
    ...(n % 3 > 0 && { 1: 500 + (n % 2001) }),
    ...(n % 301 === 7 && { 0: 900 + (n % 50), 20: 1500 }),
    ...(n % 5 === 0 && { 2: n % 35 === 0 ? 777 : 2500 - (n % 2001) }),
  },
  moveMs: n % 400 < 200 ? 100 : n % 7,
  holdMs: n % 11 === 0 ? 30 : 0,
  easing: EASINGS[n % 600 < 9 ? n % 4 : 0],
});
const stepsFrom = (first: number, length: number) =>
  Array.from({ length }, (_, at) => stepNumber(first + at));

const size = fc.oneof(fc.nat(3), fc.nat(700), fc.constantFrom(255, 256, 257, 512));

test('any run of edits gives what an array gives, and each step keeps its id', () => {
  const edits = fc.array(fc.tuple(size, size, size, fc.boolean()), { maxLength: 8 });
  fc.assert(
    fc.property(size, edits, (length, changes) => {
      const plain = stepsFrom(0, length);
      let list = StepList.of(plain);
      for (const [at, wanted, addedCount, appends] of changes) {
        const index = appends ? plain.length : Math.min(at, plain.length);
        const count = Math.min(wanted, plain.length - index);
        const added = stepsFrom(at, addedCount);
        const ids = [index - 1, index + count - 1, index + count].map((one) => list.idAt(one));
        list = appends ? list.append(added) : list.splice(index, count, added);
        plain.splice(index, count, ...added);
        const nextIndex = index + addedCount < plain.length ? index + addedCount : -1;
        expect(ids.map((id) => list.indexOf(id))).toEqual([
          index - 1,
          count ? -1 : index - 1,
          nextIndex,
        ]);
      }
      expect(JSON.stringify([...list])).toBe(JSON.stringify(plain));
      expect(list.slice(250, 260)).toEqual(plain.slice(250, 260));
      expect([list.at(-1), list.at(plain.length)]).toEqual([undefined, undefined]);
      expect(list.pages.every(({ ids }) => ids.length > 0 && ids.length <= PAGE_LENGTH)).toBe(true);
    }),
    RUNS,
  );
});

test('times, poses and extents are those of walking through every step', () => {
  const plain = stepsFrom(0, 1000);
  const list = StepList.of(plain);
  let startMs = 0;
  let pose = {};
  expect(list.poseAfter(-1)).toEqual({});
  plain.forEach((step, index) => {
    const lastsMs = step.moveMs + step.holdMs;
    pose = { ...pose, ...step.pose };
    expect([list.startMsOf(index), list.poseAfter(index)]).toEqual([startMs, pose]);
    if (lastsMs > 0)
      expect([list.indexAt(startMs), list.indexAt(startMs + lastsMs - 0.5)]).toEqual([
        index,
        index,
      ]);
    startMs += lastsMs;
  });
  expect([list.durationMs, list.startMsOf(1000)]).toEqual([startMs, startMs]);
  expect([list.indexAt(-5), list.indexAt(Infinity)]).toEqual([0, 999]);
  expect(list.jointIds).toEqual([0, 1, 2, 20]);
  expect(list.extents.get(1)).toEqual({ minUs: 501, maxUs: 1498 });
});

test('an edit makes only the page that it touches, and retiming copies no pulse', () => {
  const list = StepList.of(stepsFrom(0, 5000));
  const edited = list.splice(2500, 1, [stepNumber(1)]);
  expect(edited.pages.filter((page) => !list.pages.includes(page))).toHaveLength(1);

  const timing = { moveMs: 40, holdMs: 2, easing: 'ease-in' } as const;
  const retimed = list.retime(timing);
  expect(retimed.slice(0, 600)).toEqual(stepsFrom(0, 600).map((step) => ({ ...step, ...timing })));
  expect(retimed.durationMs).toBe(210_000);
  expect(retimed.pages[3].columns.pulsesUs).toBe(list.pages[3].columns.pulsesUs);
});

test('the faults found are the first that checking each step would find', () => {
  const limit = fc.integer({ min: 1500, max: 2500 });
  fc.assert(
    fc.property(fc.nat(2000), limit, limit, fc.boolean(), (first, maxUs, otherUs, mirrored) => {
      const wiring = buildWiring(BOARD_PROFILES.standard, [
        { ...defaultJoint(1), maxUs },
        { ...defaultJoint(2), maxUs: otherUs, mirrors: mirrored ? 1 : null },
      ]);
      const plain = stepsFrom(first, 600);
      const expected = plain
        .map((step, index) => [index, findStepFault(step, wiring)])
        .filter(([, fault]) => fault !== null);
      expect([...findStepFaults(StepList.of(plain), wiring)]).toEqual(
        expected.slice(0, MOST_FAULTS_FOUND),
      );
    }),
    RUNS,
  );
});
