import { atom, useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { InSlices } from '../layout/InSlices';

/** Open dialogs by id, the topmost last. */
export const dialogsAtom = atom<ReadonlyMap<string, ReactNode>>(new Map());
const anyDialogAtom = atom((get) => get(dialogsAtom).size > 0);

export const useDialogOpen = (): boolean => useAtomValue(anyDialogAtom);

const outOfReach = (covered: boolean): object => ({ 'aria-hidden': covered, inert: covered });

/** Draws dialogs over its children alone. React Native's `Modal` would cover Stop too. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const dialogs = [...useAtomValue(dialogsAtom)];
  return (
    <>
      <View collapsable={false} {...outOfReach(dialogs.length > 0)} style={styles.page}>
        {children}
      </View>
      {dialogs.map(([id, dialog], index) => (
        <View key={id} {...outOfReach(index < dialogs.length - 1)} style={styles.layer}>
          <InSlices>{dialog}</InSlices>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  layer: { position: 'absolute', inset: 0 },
});
