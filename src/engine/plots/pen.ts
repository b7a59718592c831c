export const tenths = (dp: number): number => Math.round(dp * 10) / 10;

/** Keeps the first, least, greatest and last point of each column, so that no spike is lost. */
export function createPen(yOf: (pulseUs: number) => number) {
  const points: string[] = [];
  let column: Record<'x' | 'firstUs' | 'leastUs' | 'greatestUs' | 'lastX' | 'lastUs', number>;

  function keep(x: number, pulseUs: number): void {
    const point = `${tenths(x)} ${tenths(yOf(pulseUs))}`;
    if (point !== points[points.length - 1]) points.push(point);
  }

  function closeColumn(): void {
    if (!column) return;
    const { x, firstUs, leastUs, greatestUs, lastX, lastUs } = column;
    keep(x, firstUs);
    if (leastUs < Math.min(firstUs, lastUs)) keep(x, leastUs);
    if (greatestUs > Math.max(firstUs, lastUs)) keep(lastX, greatestUs);
    keep(lastX, lastUs);
  }

  return {
    atUs: (): number | undefined => column?.lastUs,
    add(x: number, us: number): void {
      if (!column || Math.floor(x) > column.x) {
        closeColumn();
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
