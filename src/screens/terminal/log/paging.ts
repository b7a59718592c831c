import { PixelRatio } from 'react-native';
import { showsAsHex } from '../../../engine/log/formatLine';
import type { LogLine } from '../../../engine/log/logLine';
import { ROW_HEIGHT_DP } from './rowStyles';

/** Text lines beyond the top edge, so that there is always something to scroll up to. */
const SPARE_LINES = 4;
/** Both on the low side: too few rows would leave a gap, and too many only cost time. */
const LEAST_CHARACTER_DP = 6.5;
const LEAST_PREFIX_LENGTH = 10;

export interface Size {
  width: number;
  height: number;
}

/** The log cut into pages from its end. The newest holds only the rows that fill the view. */
export interface Paging {
  count: number;
  /** Page 0 is the newest. */
  rowsOf(page: number): readonly LogLine[];
}

export function paginate(lines: readonly LogLine[], size: Size, isHex: boolean): Paging {
  const rowDp = ROW_HEIGHT_DP * PixelRatio.getFontScale();
  const pageRows = Math.ceil(size.height / rowDp) + SPARE_LINES;
  const columns = size.width / LEAST_CHARACTER_DP;
  let tailStart = lines.length;
  for (let filled = 0; filled < pageRows && tailStart > 0;) {
    const line = lines[--tailStart] as LogLine;
    // Spaces at a wrap hang off the edge, and fill nothing.
    const length = showsAsHex(line, isHex)
      ? line.bytes.length * 3
      : line.text.replace(/\s+/g, ' ').length;
    filled += Math.ceil((LEAST_PREFIX_LENGTH + length) / columns);
  }
  return {
    count: 1 + Math.ceil(tailStart / pageRows),
    rowsOf(page) {
      if (page === 0) return lines.slice(tailStart);
      const end = Math.max(0, tailStart - (page - 1) * pageRows);
      return lines.slice(Math.max(0, end - pageRows), end);
    },
  };
}
