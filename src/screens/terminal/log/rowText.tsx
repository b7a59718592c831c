import type { ReactElement, ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { PlainText } from '../../../ui';

export interface RowTextProps {
  style?: TextStyle;
  children: ReactNode;
}

export const RowText = ({ style, children }: RowTextProps): ReactElement => (
  <PlainText style={style}>{children}</PlainText>
);

export const SpanText = RowText;
