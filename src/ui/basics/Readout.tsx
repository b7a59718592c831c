import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, type TextProps } from './Text';

interface ReadoutProps extends TextProps {
  /** The width of its box, in characters. */
  length: number;
}

/** A number that can change every frame. Its box is fixed, so a browser lays out nothing around it. */
export function Readout({ length, children, ...rest }: ReadoutProps): ReactElement {
  return (
    <Text mono {...rest}>
      <NativeText style={styles.box(length)}>{children}</NativeText>
    </Text>
  );
}

const styles = StyleSheet.create({
  box: (length: number) => ({
    _web: {
      display: 'block',
      contain: 'size layout',
      width: `${length}ch`,
      height: '1lh',
      textAlign: 'right',
      whiteSpace: 'pre',
    },
  }),
});
