import { tenthsText } from '../../support/tenths';

/** Keeps the first, least, greatest and last point of each column, so that no spike is lost. */
export function createPen(yOf: (pulseUs: number) => number) {
  const points: string[] = [];
  let lastPoint = '';
  let nextColumnX = -Infinity;
  let column: Record<'x' | 'firstUs' | 'leastUs' | 'greatestUs' | 'lastX' | 'lastUs', number>;

  function keep(x: number, pulseUs: number): void {
    const point = tenthsText(x) + ' ' + tenthsText(yOf(pulseUs));
    if (point !== lastPoint) points.push((lastPoint = point));
  }

  function closeColumn(): void {
    if (!column) return;
    const { x, firstUs, leastUs, greatestUs, lastX, lastUs } = column;
    keep(x, firstUs);
    if (leastUs < firstUs && leastUs < lastUs) keep(x, leastUs);
    if (greatestUs > firstUs && greatestUs > lastUs) keep(lastX, greatestUs);
    if (lastX !== x || leastUs !== greatestUs) keep(lastX, lastUs);
  }

  return {
    atUs: (): number | undefined => column?.lastUs,
    add(x: number, us: number): void {
      if (x >= nextColumnX) {
        closeColumn();
        nextColumnX = Math.floor(x) + 1;
        column = { x, firstUs: us, leastUs: us, greatestUs: us, lastX: x, lastUs: us };
      } else if (us < column.leastUs) column.leastUs = us;
      else if (us > column.greatestUs) column.greatestUs = us;
      column.lastX = x;
      column.lastUs = us;
    },
    finish(x: number): string {
      if (!column) return '';
      closeColumn();
      keep(x, column.lastUs);
      return `M${points.join('L')}`;
    },
  };
}
