import Octagon from 'lucide-react-native/icons/octagon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import {
  cancelTouches,
  Icon,
  InstantButton,
  Text,
  useHasKeys,
  useHotKey,
  useMaxFontScale,
} from '../../ui';
import { useApi } from '../useApi';

const STOP_KEY = 'F2';

/** Never disabled: with no device it still ends loops and pauses remote control. */
export function StopButton(): ReactElement {
  const api = useApi();
  const stop = (): void => {
    void api.app.stop();
    cancelTouches();
  };
  const showsKey = useHasKeys();
  useHotKey(STOP_KEY, stop);
  return (
    <InstantButton
      aria-label="Stop"
      {...{ 'aria-keyshortcuts': STOP_KEY }}
      onPress={stop}
      style={styles.stop}
    >
      <Icon icon={Octagon} color="onStop" size={16} filled />
      <Text variant="strong" color="onStop" maxFontSizeMultiplier={useMaxFontScale()}>
        Stop
      </Text>
      {showsKey && <Text variant="note" color="onStop" mono aria-hidden style={styles.key} />}
    </InstantButton>
  );
}

const styles = StyleSheet.create((theme) => ({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: { phone: 80, tablet: 120 },
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.stop,
  },
  // Drawn, not written, so that the button's words stay the same as its name.
  key: { _web: { _after: { content: `"${STOP_KEY}"` } } },
}));
