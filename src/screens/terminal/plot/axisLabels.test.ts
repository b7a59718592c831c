import { axisLabels } from './axisLabels';

test.each([
  [0, 1023, ['1023', '511.5', '0']],
  [21.5, 21.5, ['', '21.5', '']],
  [101325.1, 101325.3, ['101325.3', '101325.2', '101325.1']],
  [290_000, 290_001, ['290001', '290000.5', '290000']],
  [51.507351, 51.507359, ['51.507359', '51.507355', '51.507351']],
])('no label repeats between %d and %d', (min, max, labels) =>
  expect(axisLabels(min, max)).toEqual(labels),
);
