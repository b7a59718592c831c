const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,500" and "1.500" are each 1500 to some readers and 1.5 to others.
const GROUPED = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

export const ambiguityOf = (text: string): string | null =>
  GROUPED.test(text.trim())
    ? `${text.trim()} can be read in two ways. Leave out the separator, or use fewer decimals`
    : null;

/** Null unless the text is plainly one number. Many keypads offer a comma for the point. */
export function readNumber(text: string, allowFraction: boolean): number | null {
  if (!NUMBER.test(text.trim()) || ambiguityOf(text)) return null;
  const value = Number(text.replace(',', '.'));
  return (allowFraction ? Number.isFinite(value) : Number.isInteger(value)) ? value : null;
}
