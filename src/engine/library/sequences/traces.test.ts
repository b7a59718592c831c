import type { Easing } from '../../../model/sequence';
import { StepList } from '../../../model/stepList';
import { traceChannel } from './traces';

const step = (pose, moveMs = 100, holdMs = 0, easing: Easing = 'linear') => ({
  pose,
  moveMs,
  holdMs,
  easing,
});
const pairs = (points) => points.map(({ x, pulseUs }) => [x, pulseUs]);
const SPARSE = StepList.of([step({ 1: 1000 }), step({ 2: 700 }), step({ 1: 2000 }, 100, 100)]);

test('a channel stays put through holds and through steps that leave it out', () => {
  expect(pairs(traceChannel(SPARSE, 1, { width: 400 }))).toEqual([
    [0, 1000],
    [100, 1000],
    [200, 1000],
    [300, 2000],
    [400, 2000],
  ]);
  expect(traceChannel(SPARSE, 2, { width: 400 })[0]).toEqual({ x: 100, pulseUs: 700 });
});

test('easing is drawn, from the pose that a loop starts in', () => {
  const options = { width: 120, startPose: { 1: 1000 } };
  const points = traceChannel(StepList.of([step({ 1: 2000 }, 100, 0, 'ease-in')]), 1, options);
  expect(pairs(points)).toContainEqual([60, 1250]);
});

test('a long sequence is thinned to the width and keeps a one-step spike each way', () => {
  const steps = Array.from({ length: 50_000 }, (_, index) => step({ 1: 1500 + (index % 7) }));
  steps[12_345] = step({ 1: 2400 });
  steps[40_001] = step({ 1: 600 });
  const points = traceChannel(StepList.of(steps), 1, { width: 300 });
  expect(points.length).toBeLessThanOrEqual(4 * 301);
  expect(points.find(({ pulseUs }) => pulseUs === 2400).x).toBeCloseTo(74.5, -0.5);
  expect(points.find(({ pulseUs }) => pulseUs === 600).x).toBeCloseTo(240.5, -0.5);
});
