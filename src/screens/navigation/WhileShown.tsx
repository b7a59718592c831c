import { useIsFocused } from '@react-navigation/native';
import { Activity, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useEarlyLayout } from './useEarlyLayout';
import { useRestyleKey } from './useRestyleKey';

/**
 * A hidden tab keeps its state, but React ends its effects, and so every subscription. One that
 * was never shown is rendered ahead, in idle time.
 */
export function WhileShown({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // Putting the old tab to sleep can wait until the new one is painted.
  const wasFocused = useDeferredValue(focused);
  const isAwake = focused || wasFocused;

  return (
    <View ref={useEarlyLayout()} style={[styles.tab, !focused && styles.hidden]}>
      <Activity key={useRestyleKey(isAwake)} mode={isAwake ? 'visible' : 'hidden'}>
        {children}
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  // The navigator switches `pointerEvents`, which every element in the tab would inherit anew.
  tab: { flex: 1, _web: { pointerEvents: 'auto' } },
  // Unlike `display: none`, it keeps the tab's layout for its return.
  hidden: { _web: { contentVisibility: 'hidden' } },
});
