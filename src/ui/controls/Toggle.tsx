import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  /** Draws the mark alone; `label` is still its accessible name. */
  hideLabel?: boolean;
  /** A fuller accessible name than `label`. */
  'aria-label'?: string;
  note?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props extends ToggleProps {
  role: 'switch' | 'checkbox' | 'radio';
  children: ReactNode;
}

/** What switches, checkboxes and radios share: a mark and its words, pressed as one. */
export function Toggle(props: Props): ReactElement {
  const { role, label, hideLabel, note, value, onChange, disabled, style, children } = props;
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={value}
      accessibilityHint={note}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.toggle, role === 'switch' && styles.markLast, style]}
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
}));
