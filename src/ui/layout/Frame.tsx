import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { DialogHost } from '../overlays/DialogHost';
import { TapShield } from '../touch/doubleTaps';
import { endDrags } from '../touch/touches';
import { useKeyboardOpen } from './useKeyboardOpen';

/** The whole window, inside a `SafeAreaProvider`. Neither a dialog nor the keyboard covers `bar`. */
export function Frame({ bar, children }: { bar?: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const { width } = useWindowDimensions();
  // Turning the phone moves every control from under its finger.
  useLayoutEffect(endDrags, [width]);
  const clearOfBars = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: keyboardOpen ? 0 : insets.bottom,
  };
  return (
    <View style={styles.window}>
      <StatusBar barStyle="light-content" />
      <KeyboardAvoidingView behavior="padding" enabled={keyboardOpen} style={styles.fill}>
        <GestureHandlerRootView style={clearOfBars}>
          {bar}
          <View role="main" style={styles.main}>
            <DialogHost>{children}</DialogHost>
          </View>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: {
    flex: 1,
    backgroundColor: theme.colors.mask,
    _web: { colorScheme: 'light dark', overflow: 'hidden' },
  },
  fill: { flex: 1 },
  main: { flex: 1, overflow: 'hidden' },
}));
