import { captures } from './project';

export interface Line {
  path: string;
  number: number;
  /** Without comments, and with only the variables of its strings. */
  code: string;
  /** All the lines of a call, a chain or a header that is spread over several. */
  statement: Line[];
  /** The line that opened its block. */
  parent?: Line;
}

const withoutProse = (source: string) =>
  source.replace(/"(?:\\.|[^"\\\n])*"|\/\/.*|\/\*[^]*?\*\//g, (text) =>
    text.startsWith('"') ? `"${captures(text, /\$(\w+|\{.*\})/g)}"` : text.replace(/.+/g, ''),
  );

/** A declaration that states its type stands by itself, whatever follows its `=`. */
const carriesOn = (last: string, code: string) =>
  /^\??[.:]/.test(code) || (/[=:,|&+]$/.test(last) && !/: [\w.?<>]+ =$/.test(last));

/** The lines of code in a file. It leans on ktlint, which lets a line break only at known places. */
export function linesOf(path: string, source: string) {
  const lines: Line[] = [];
  const open: { line: Line; bracket: string }[] = [];
  for (const [index, text] of withoutProse(source).split('\n').entries()) {
    const code = text.trim();
    if (code === '' || /^(import|package) /.test(code)) continue;
    const [last, innermost] = [lines.at(-1), open.at(-1)];
    const isJoined = innermost?.bracket === '(' || (last && carriesOn(last.code, code));
    const statement = isJoined
      ? (innermost?.bracket === '(' ? innermost.line : last).statement
      : [];
    const parent = open.findLast(({ bracket }) => bracket === '{')?.line;
    const line = { path, number: index + 1, code, statement, parent };
    statement.push(line);
    lines.push(line);
    for (const bracket of code.match(/[(){}]/g) ?? []) {
      if ('({'.includes(bracket)) open.push({ line, bracket });
      else open.pop();
    }
  }
  return lines.filter(({ code }) => /\w|"/.test(code));
}
