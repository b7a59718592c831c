import { atom, useAtomValue } from 'jotai';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsShown, useReveal } from '../../ui';
import { useTemplate } from './useFigure';

/** The joint last tapped on the drawing. Each tap makes a new object. */
export const selectionAtom = atom<{ jointId: number } | null>(null);

/** Lights up the row that it is in while that joint is selected, and scrolls to it. */
export function SelectionMark({ jointId }: { jointId: number }): ReactElement | null {
  const selection = useAtomValue(selectionAtom);
  return selection?.jointId === jointId ? <Mark tap={selection} /> : null;
}

function Mark({ tap }: { tap: object }): ReactElement | null {
  const mark = useRef<View>(null);
  const revealedTap = useRef<object>(null);
  const reveal = useReveal();
  const isShown = useIsShown();
  useEffect(() => {
    if (!isShown || !mark.current || revealedTap.current === tap) return;
    revealedTap.current = tap;
    reveal(mark.current);
  }, [isShown, reveal, tap]);
  return useTemplate() && <View ref={mark} testID="selected-joint" style={styles.mark} />;
}

const styles = StyleSheet.create((theme) => ({
  mark: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 4,
    borderColor: theme.colors.pad,
    backgroundColor: theme.colors.traceWash,
    pointerEvents: 'none',
  },
}));
