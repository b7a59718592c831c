const MOST_FIGURES = 17;

/** Five figures are enough to read, and steady in width. */
export function formatValue(value: number, figures = 5): string {
  const isLarge = Math.abs(value) >= 10 ** figures && Math.abs(value) < 1e10;
  return isLarge ? value.toFixed(0) : String(Number(value.toPrecision(figures)));
}

/** The top, the middle and the bottom, with as many figures as tell them apart. A flat plot has one. */
export function axisLabels(min: number, max: number): string[] {
  for (let figures = 5; figures <= MOST_FIGURES; figures++) {
    const labels = [max, min / 2 + max / 2, min].map((value) => formatValue(value, figures));
    if (new Set(labels).size === labels.length) return labels;
  }
  return ['', formatValue(min), ''];
}
