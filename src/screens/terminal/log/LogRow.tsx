import { memo } from 'react';
import { plainSpan, type Span } from '../../../engine/log/ansi';
import { formatStamp, showsAsHex, type LineFormat } from '../../../engine/log/formatLine';
import { formatHex } from '../../../engine/log/hex';
import { highlight } from '../../../engine/log/highlight';
import type { LogLine } from '../../../engine/log/logLine';
import type { RowStyles } from './rowStyles';
import { RowText, SpanText } from './rowText';

/** The same for every row. */
export interface RowLook extends LineFormat {
  styles: RowStyles;
}

interface LogRowProps {
  line: LogLine;
  /** The newest line grows in place, and this is what tells. */
  bytes: Uint8Array;
  look: RowLook;
  /** The text to mark. */
  query: string;
}

function spansOf(line: LogLine, isHex: boolean): Span[] {
  if (showsAsHex(line, isHex)) return [plainSpan(formatHex(line.bytes))];
  return line.spans ?? [plainSpan(line.text)];
}

export const LogRow = memo(function LogRow({ line, look, query }: LogRowProps) {
  const { styles, stamps, isHex } = look;
  return (
    <RowText style={line.dir === 'error' ? styles.errorRow : styles.row}>
      <SpanText style={styles.aside}>{`${formatStamp(line, stamps)} `}</SpanText>
      <SpanText style={styles.tags[line.dir]}>{`${line.dir.padEnd(3)} `}</SpanText>
      {line.peer !== null && <SpanText style={styles.aside}>{`${line.peer} `}</SpanText>}
      <SpanText>
        {highlight(spansOf(line, isHex), query).map((span, index) => (
          <SpanText key={index} style={styles.ofSpan(span)}>
            {span.text}
          </SpanText>
        ))}
      </SpanText>
    </RowText>
  );
});
