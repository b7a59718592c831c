import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ToastAnchor, useKeyboardOpen } from '../../../ui';

/** Half of the editor. Its tools stay at its foot, where no toast covers them. */
export function Pane({ tools, children }: { tools: ReactNode; children: ReactNode }): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {children}
        <ToastAnchor />
      </View>
      {tools ? <View style={[styles.tools, keyboardOpen && styles.away]}>{tools}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1, minWidth: 0 },
  tools: {
    gap: theme.space.xs,
    padding: theme.space.sm,
    paddingTop: theme.space.xs,
    borderTopWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  away: { display: 'none' },
}));
