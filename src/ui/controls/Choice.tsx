import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';
import { Field, type FieldProps } from '../fields/Field';
import { Radio } from './Toggle';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Shown in a list, not in segments. */
  note?: string;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Segments suit a few short words; a list suits sentences. */
  layout?: 'segments' | 'list';
  mono?: boolean;
  disabled?: boolean;
}

export function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  const { options, value, onChange, layout, mono, disabled, ...field } = props;
  const isList = layout === 'list';

  function renderOption({ label, note, ...option }: ChoiceOption<Value>): ReactElement {
    const chosen = option.value === value;
    const choose = (): void => onChange(option.value);
    const key = String(option.value);
    return isList ? (
      <Radio key={key} {...{ label, note, disabled }} value={chosen} onChange={choose} />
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
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={!isList && styles.segments}>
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
}));
