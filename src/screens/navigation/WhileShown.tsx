import { useIsFocused } from '@react-navigation/native';
import { Provider, useStore } from 'jotai';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ShownContext } from '../../ui';
import { useTurn } from '../useTurn';
import { createPausableStore } from './pausableStore';
import { useEarlyLayout } from './useEarlyLayout';

/** A hidden tab stays mounted, but follows no atom. One that was never shown is rendered ahead. */
export function WhileShown({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const appStore = useStore();
  const [store] = useState(() => createPausableStore(appStore));
  useLayoutEffect(() => store.setPaused(!focused), [store, focused]);

  const [wasShown, setWasShown] = useState(focused);
  if (focused && !wasShown) setWasShown(true);
  const isMounted = useTurn('tab') || wasShown;

  return (
    <View ref={useEarlyLayout(isMounted)} style={[styles.tab, !focused && styles.hidden]}>
      <ShownContext value={focused}>
        <Provider store={store}>{isMounted && children}</Provider>
      </ShownContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  // Unlike `display: none`, it keeps the tab's layout for its return.
  hidden: { _web: { contentVisibility: 'hidden' } },
});
