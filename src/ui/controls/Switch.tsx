import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Toggle, type ToggleProps } from './Toggle';

/** Drawn as a DIP switch. */
export function Switch(props: ToggleProps): ReactElement {
  return (
    <Toggle {...props} role="switch">
      <View style={styles.slot(props.value)}>
        <View style={styles.knob(props.value)} />
      </View>
    </Toggle>
  );
}

const styles = StyleSheet.create((theme) => ({
  slot: (on: boolean) => ({
    width: 36,
    height: 20,
    padding: 2,
    alignItems: on ? 'flex-end' : 'flex-start',
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: on ? theme.colors.trace : theme.colors.outline,
    backgroundColor: on ? theme.colors.trace : theme.colors.ground,
  }),
  knob: (on: boolean) => ({
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: on ? theme.colors.surface : theme.colors.outline,
  }),
}));
