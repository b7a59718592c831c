import type { Span } from '../../model/log';

/** Cuts spans at the ends of each match, which may run across a change of colour. */
export function highlight(spans: Span[], query: string): Span[] {
  if (query === '') return spans;
  const text = spans.map((span) => span.text).join('');
  const folded = text.toLowerCase();
  const wanted = query.toLowerCase();
  // A few letters, such as İ, grow in lower case, and the offsets would be wrong.
  if (folded.length !== text.length) return spans;

  const marked: Span[] = [];
  let at = 0;
  let matchAt = folded.indexOf(wanted);
  for (const span of spans) {
    const spanEnd = at + span.text.length;
    while (at < spanEnd) {
      const isMatch = matchAt >= 0 && at >= matchAt;
      const edge = isMatch ? matchAt + wanted.length : matchAt < 0 ? spanEnd : matchAt;
      const end = Math.min(edge, spanEnd);
      marked.push({ ...span, text: text.slice(at, end), isMatch });
      if (isMatch && end === edge) matchAt = folded.indexOf(wanted, end);
      at = end;
    }
  }
  return marked;
}
