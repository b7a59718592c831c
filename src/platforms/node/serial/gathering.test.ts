import { createGathering } from './gathering';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function streamFor(durationMs, bytesPerMs, baud) {
  const gathering = createGathering();
  const read = () => (jest.advanceTimersByTime(1), gathering.restMsAfter(bytesPerMs, baud));
  for (let ms = 0; ms < durationMs; ms++) read();
  return { ...gathering, read };
}

test.each([
  ['a burst', 200, 92, 921_600, 0],
  ['a slow stream', 1000, 1, 9600, 20],
  ['a thin stream on a fast wire, which may swell', 1000, 5, 3_000_000, 6],
  ['native USB, far above its baud rate', 1000, 850, 9600, 2],
])('the rest after %s leaves half the buffer free', (_, durationMs, bytesPerMs, baud, restMs) =>
  expect(streamFor(durationMs, bytesPerMs, baud).read()).toBe(restMs),
);

test('what follows a write is read at once', () => {
  const { noteWrite, read } = streamFor(1000, 92, 921_600);
  noteWrite();
  expect(read()).toBe(0);
});
