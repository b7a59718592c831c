import { createRowPacer } from './rowPacer';

function setUp() {
  const frames = [];
  const shown = [];
  const pacer = createRowPacer((task) => frames.push(task));
  return {
    pacer,
    change: (...channels) => channels.forEach((one) => pacer.request(one, () => shown.push(one))),
    takeShown: () => shown.splice(0),
    nextFrame: () => frames.splice(0).forEach((task) => task()),
  };
}

test('with no slider held, every row shows at once', () => {
  const { change, takeShown } = setUp();
  change(1, 2, 3, 4);
  expect(takeShown()).toEqual([1, 2, 3, 4]);
});

test('the held row shows at once, and the others take turns with none starved', () => {
  const { pacer, change, takeShown, nextFrame } = setUp();
  pacer.hold(1);
  change(1, 2, 3, 4, 5);
  expect(takeShown()).toEqual([1]);
  nextFrame();
  expect(takeShown()).toEqual([2, 3]);

  change(2, 3, 4, 5);
  nextFrame();
  expect(takeShown()).toEqual([4, 5]);

  pacer.hold(null);
  nextFrame();
  expect(takeShown()).toEqual([2, 3]);
});
