// A flood redraws every row several times a second, and React Native for Web's Text costs far more
// than the element that it makes.
import type { CSSProperties, ReactElement } from 'react';
import type { RowTextProps } from './rowText';

const WRAPS: CSSProperties = {
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
  textRendering: 'optimizeSpeed',
};

export const RowText = ({ style, children }: RowTextProps): ReactElement => (
  <div
    role="listitem"
    style={{ ...WRAPS, ...(style as CSSProperties), lineHeight: `${style?.lineHeight}px` }}
  >
    {children}
  </div>
);

export const SpanText = ({ style, children }: RowTextProps): ReactElement => (
  <span style={style as CSSProperties}>{children}</span>
);
