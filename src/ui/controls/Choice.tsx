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
  const Option = layout === 'list' ? Radio : Segment;
  return (
    <Field label={label} hideLabel={hideLabel} note={note}>
      <View role="radiogroup" aria-label={label} style={layout !== 'list' && styles.segments}>
        {options.map((option) => (
          <Option
            key={String(option.value)}
            label={option.label}
            note={option.note}
            mono={mono}
            disabled={disabled}
            chosen={option.value === value}
            onChoose={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

interface OptionProps {
  label: string;
  note?: string;
  mono?: boolean;
  disabled?: boolean;
  chosen: boolean;
  onChoose(): void;
}

function Segment({ label, mono, disabled, chosen, onChoose }: OptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onChoose}
      style={[styles.segment, chosen && styles.chosenSegment]}
    >
      <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'surface' : 'ink'} mono={mono}>
        {label}
      </Text>
    </Touchable>
  );
}

function Radio({ label, note, disabled, chosen, onChoose }: OptionProps): ReactElement {
  return (
    <Toggle role="radio" {...{ label, note, disabled }} value={chosen} onChange={onChoose}>
      <View style={[styles.ring, chosen && styles.chosenRing]} />
    </Toggle>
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
