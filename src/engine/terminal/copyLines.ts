import type { Clipboard } from '../../ports';
import { formatLine, type LineFormat } from '../log/formatLine';
import type { LogLine } from '../log/logLine';
import { attempt, ok, refuse, type Result } from '../../support/result';

/** Android passes the clipboard through a buffer of 1 MB, at two bytes a character. */
export const MAX_COPY_LENGTH = 250_000;

/** Copies the newest lines that fit, and resolves to their number. */
export async function copyLines(
  clipboard: Clipboard,
  lines: readonly LogLine[],
  format: LineFormat,
): Promise<Result<number>> {
  if (lines.length === 0) return refuse('there is nothing to copy');
  const texts: string[] = [];
  let length = 0;
  for (const line of [...lines].reverse()) {
    const text = `${formatLine(line, format)}\n`;
    if ((length += text.length) > MAX_COPY_LENGTH) break;
    texts.push(text);
  }
  const copied = await attempt(clipboard.copy(texts.reverse().join('')));
  return copied.ok ? ok(texts.length) : copied;
}
