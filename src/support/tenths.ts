export const tenths = (dp: number): number => Math.round(dp * 10) / 10;

/** By the count of tenths. */
const texts = Array<string | undefined>(20_000);

/** `String(tenths(dp))`. Hermes is slow to turn a number into text, and a drawing uses few of them. */
export function tenthsText(dp: number): string {
  const count = Math.round(dp * 10);
  const isKept = count >= 0 && count < texts.length;
  return isKept ? (texts[count] ??= String(count / 10)) : String(count / 10);
}
