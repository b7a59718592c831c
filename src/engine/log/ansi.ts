/* eslint-disable no-control-regex -- control characters are this file's subject */
import Anser from 'anser';
import type { Span } from '../../model/terminal/log';

// The three forms in ECMA-48 (a control sequence, a control string, a short escape), or a stray ESC.
const ESCAPE =
  /\x1b(?:\[[0-?]*[ -/]*[@-~]|[\]PX^_][^\x07\x1b]*(?:\x07|\x1b\\)|(?![[\]PX^_])[ -/]*[0-~])?/g;
const COLOUR_ESCAPE = /^\x1b\[[\d;]*m$/;
const COLOUR_ESCAPES = /\x1b\[[\d;]*m/g;
const UP_TO_LAST_RESET = /^.*(?:\x1b\[0*m|(?=\x1b\[0*;))/s;
const MAX_STYLES = 8;
const LINE_END = /^\r+|\r*\n?$/g;
// Controls but Tab, and the marks that would reorder or break the row.
const UNPRINTABLE = /[\0-\x08\x0a-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]/g;

// These two read bytes, not text.
export const HALF_CHARACTER =
  /(?:[\xc2-\xdf]|[\xe0-\xef][\x80-\xbf]?|[\xf0-\xf4][\x80-\xbf]{0,2})$/;
export const UNFINISHED = new RegExp(`\x1b(?:\\[[ -?]{0,61})?$|${HALF_CHARACTER.source}`);

/** Caret notation, as in `^C`: many fonts lack Unicode's pictures of the controls. */
function picture(character: string): string {
  const code = character.charCodeAt(0);
  return code <= 0x7f ? `^${String.fromCharCode(code ^ 0x40)}` : '\ufffd';
}

const withoutEscape = (escape: string): string => (escape.length === 1 ? picture(escape) : '');

/** Drops the line ending, and draws other control characters visibly. */
export const toVisibleText = (source: string): string =>
  source.replace(LINE_END, '').replace(UNPRINTABLE, picture);

/** As a terminal would show it: the same, less the escapes. */
export const toPlainText = (source: string): string =>
  toVisibleText(source.replace(ESCAPE, withoutEscape));

function colourOf(className: string | null, rgb: string | null): string | null {
  if (className === null) return null;
  const isNamed = className !== 'ansi-truecolor' && !className.startsWith('ansi-palette');
  return isNamed ? className.slice('ansi-'.length) : `rgb(${rgb})`;
}

/** The same text as `toPlainText`, cut wherever its style changes. */
export function toSpans(source: string, openingStyle = ''): Span[] {
  const coloured = (openingStyle + source.replace(LINE_END, '')).replace(ESCAPE, (escape) =>
    COLOUR_ESCAPE.test(escape) ? escape : withoutEscape(escape),
  );
  const options = { remove_empty: true };
  const named = Anser.ansiToJson(coloured, { ...options, use_classes: true });
  // Anser gives a colour's name or its value, never both.
  const valued = /[34]8;/.test(coloured) ? Anser.ansiToJson(coloured, options) : named;
  return named
    .map(({ content, fg, bg, decorations }, index) => ({
      text: toVisibleText(content),
      color: colourOf(fg, valued[index]?.fg ?? null),
      background: colourOf(bg, valued[index]?.bg ?? null),
      bold: decorations.includes('bold'),
      italic: decorations.includes('italic'),
      underline: decorations.includes('underline'),
    }))
    .filter(({ text }) => text !== '');
}

/** Escapes that restore the colours in force at the end of a row. */
export function styleAfter(openingStyle: string, raw: string): string {
  const lastEscapeAt = raw.lastIndexOf('\x1b');
  if (lastEscapeAt < 0) return openingStyle;
  if (raw.startsWith('\x1b[0m', lastEscapeAt)) return '';
  const escapes = (openingStyle + raw).replace(UP_TO_LAST_RESET, '').match(COLOUR_ESCAPES) ?? [];
  return [...new Set(escapes.reverse())].slice(0, MAX_STYLES).reverse().join('');
}
