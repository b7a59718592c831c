import { useRef, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Live } from './live';
import { Text, type TextProps } from './Text';
import { useLiveProps } from './useLiveProps';

interface ReadoutProps extends Omit<TextProps, 'children'> {
  text: Live<string>;
  /** The width of its box, in characters. */
  length: number;
}

/** A number that can change every frame. Its box is fixed, so a browser lays out nothing around it. */
export function Readout({ length, text, ...rest }: ReadoutProps): ReactElement {
  const box = useRef<NativeText>(null);
  // Padded, not aligned: text of a new width has Chromium sort the page into layers again.
  const shown = useLiveProps(box, text, (now) => ({ children: now.padStart(length) }));
  return (
    <Text mono {...rest}>
      <NativeText ref={box} {...shown} style={styles.box(length)} />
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
      whiteSpace: 'pre',
    },
  }),
});
