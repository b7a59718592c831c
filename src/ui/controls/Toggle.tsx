import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ToggleProps extends Omit<TouchableProps, 'onPress'> {
  /** Also its accessible name, unless `aria-label` gives a fuller one. */
  label: string;
  hideLabel?: boolean;
  note?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A mark and its words, pressed as one. */
function Toggle(props: ToggleProps): ReactElement {
  const { label, hideLabel, note, value, onChange, style, children, ...rest } = props;
  return (
    <Touchable
      aria-label={label}
      {...rest}
      aria-checked={value}
      accessibilityHint={note}
      onPress={() => onChange(!value)}
      style={[styles.toggle, rest.role === 'switch' && styles.markLast, style]}
    >
      {children}
      {!hideLabel && (
        <View style={styles.words}>
          <Text>{label}</Text>
          {note ? <Text variant="note">{note}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}

/** Drawn as a DIP switch. */
export const Switch = (props: ToggleProps): ReactElement => (
  <Toggle takesSecondFinger {...props} role="switch">
    <View style={[styles.mark, styles.slot, props.value && styles.filled]}>
      <View style={[styles.knob, props.value && styles.knobOn]} />
    </View>
  </Toggle>
);

export const Checkbox = (props: ToggleProps): ReactElement => (
  <Toggle {...props} role="checkbox">
    <View style={[styles.mark, props.value && styles.filled]}>
      {props.value && <Icon icon={Check} color="surface" size={16} />}
    </View>
  </Toggle>
);

export const Radio = (props: ToggleProps): ReactElement => (
  <Toggle {...props} role="radio">
    <View style={[styles.mark, styles.ring, props.value && styles.chosenRing]} />
  </Toggle>
);

const styles = StyleSheet.create((theme) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.md,
    borderRadius: theme.radius,
  },
  markLast: { flexDirection: 'row-reverse' },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: theme.space.xs },
  mark: {
    width: 22,
    height: 22,
    padding: 1,
    borderWidth: 2,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
  },
  filled: { borderColor: theme.colors.trace, backgroundColor: theme.colors.trace },
  slot: { width: 36, height: 20, padding: 2, borderWidth: 1, backgroundColor: theme.colors.ground },
  knob: { width: 14, height: 14, borderRadius: 2, backgroundColor: theme.colors.outline },
  knobOn: { alignSelf: 'flex-end', backgroundColor: theme.colors.surface },
  ring: { borderRadius: 11 },
  chosenRing: { borderWidth: 7, borderColor: theme.colors.trace },
}));
