import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';
import { Field } from '../fields/Field';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Shown in a list, not in segments. */
  note?: string;
}

interface ChoiceProps<Value> {
  label: string;
  hideLabel?: boolean;
  note?: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Segments suit a few short words; a list suits sentences. */
  layout?: 'segments' | 'list';
  mono?: boolean;
  disabled?: boolean;
}

export function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, hideLabel, note, options, value, onChange, layout, mono, disabled } = props;
  const isList = layout === 'list';

  function renderOption(option: ChoiceOption<Value>): ReactElement {
    const chosen = option.value === value;
    const choose = (): void => onChange(option.value);
    const key = String(option.value);
    return isList ? (
      <Toggle key={key} role="radio" {...option} {...{ disabled }} value={chosen} onChange={choose}>
        <View style={[styles.ring, chosen && styles.chosenRing]} />
      </Toggle>
    ) : (
      <Touchable
        key={key}
        role="radio"
        aria-checked={chosen}
        disabled={disabled}
        onPress={choose}
        style={[styles.segment, chosen && styles.chosenSegment]}
      >
        <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'surface' : 'ink'} mono={mono}>
          {option.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={label} hideLabel={hideLabel} note={note}>
      <View role="radiogroup" aria-label={label} style={!isList && styles.segments}>
        {options.map(renderOption)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.rule,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space.sm,
    backgroundColor: theme.colors.surface,
  },
  chosenSegment: { backgroundColor: theme.colors.trace },
  ring: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: theme.colors.outline,
  },
  chosenRing: { borderWidth: 7, borderColor: theme.colors.trace },
}));
