import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../controls/Button';

/** Starts with a button, seen only while it has the focus, that takes the focus past the children. */
export function Skippable(props: { label: string; children: ReactNode }): ReactElement {
  const end = useRef<View>(null);
  return (
    <View>
      <View style={styles.skip}>
        <Button variant="primary" label={props.label} onPress={() => end.current?.focus()} />
      </View>
      {props.children}
      <View ref={end} tabIndex={-1} />
    </View>
  );
}

const styles = StyleSheet.create({
  skip: {
    position: 'absolute',
    zIndex: 1,
    _web: { clipPath: 'inset(50%)', '_focus-within': { clipPath: 'none' } },
  },
});
