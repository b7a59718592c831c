import type { Span } from '../../model/terminal/log';

/** Cuts spans at the ends of each match, which may run across a change of colour. */
export function highlight(spans: Span[], query: string): Span[] {
  if (query === '') return spans;
  const pattern = new RegExp(`(${query.replace(/\W/g, '\\$&')})`, 'i');
  const whole = spans.map((span) => span.text).join('');
  /** Every second one is a match. */
  const pieces = whole.split(pattern);
  const marked: Span[] = [];
  let at = 0;
  for (const span of spans) {
    for (let left = span.text.length; left > 0;) {
      const text = pieces[at]!.slice(0, left);
      if (text !== '') marked.push({ ...span, text, isMatch: at % 2 === 1 });
      if ((pieces[at] = pieces[at]!.slice(left)) === '') at++;
      left -= text.length;
    }
  }
  return marked;
}
