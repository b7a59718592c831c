const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,500" is 1500 to some readers and 1.5 to others.
const GROUPED = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Null unless the text is plainly one number. Many keypads offer a comma for the point. */
export function readNumber(text: string, allowFraction: boolean): number | null {
  const typed = text.trim();
  if (!NUMBER.test(typed) || GROUPED.test(typed)) return null;
  if (!allowFraction && /[.,]\d{3}$/.test(typed)) return null;
  const value = Number(typed.replace(',', '.'));
  return (allowFraction ? Number.isFinite(value) : Number.isInteger(value)) ? value : null;
}
