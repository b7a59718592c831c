import { step } from '../../../test/support/simulated/simulatedApp';
import { StepList } from '../../model/sequences/stepList';
import { runAtOnce } from '../../support/work';
import { drawPlot } from './drawPlot';

// In a lane of 100, a channel's least pulse is at 85 and its greatest at 15.
const plot = (steps, width, view = {}) =>
  runAtOnce(
    drawPlot(StepList.of(steps), { width, laneDp: 100, loops: false, window: null, ...view }),
  );
const SPARSE = [
  step({ 1: 1000 }, 100),
  step({ 2: 700 }, 100),
  step({ 1: 2000 }, 100, { holdMs: 100 }),
];

test('a channel stays put through holds and through steps that leave it out', () => {
  expect(plot(SPARSE, 400)).toEqual({
    fromMs: 0,
    spanMs: 400,
    traces: ['M0 85L100 85L200 85L300 15L400 15', 'M100 150L200 150L400 150'],
    rulesX: [100, 200],
  });
});

test('a window starts from where the steps before it left each channel', () => {
  expect(plot(SPARSE, 400, { window: { from: 2, count: 60 } })).toMatchObject({
    fromMs: 200,
    traces: ['M0 85L200 15L400 15', 'M0 150L400 150'],
  });
});

test('easing is drawn, from the pose that a loop starts in', () => {
  const steps = [step({ 1: 2000 }, 100, { easing: 'ease-in' }), step({ 1: 1000 }, 100)];
  expect(plot(steps, 240, { loops: true }).traces[0]).toMatch(/^M0 85L.*L60 67.5L/);
});

test.each([300, 100])('thinned to a width of %i, it keeps a one-step spike each way', (width) => {
  const steps = Array.from({ length: 50_000 }, (_, index) => step({ 1: 1500 + (index % 7) }, 20));
  steps[12_500] = step({ 1: 2400 }, 20);
  steps[40_000] = step({ 1: 600 }, 20);
  const points = plot(steps, width).traces[0].split('L');
  const shareAt = (y) => parseFloat(points.find((point) => point.endsWith(` ${y}`))) / width;
  expect(points.length).toBeLessThanOrEqual(4 * (width + 1));
  expect(Math.abs(shareAt(15) - 0.25)).toBeLessThan(1.5 / width);
  expect(Math.abs(shareAt(85) - 0.8)).toBeLessThan(1.5 / width);
});
