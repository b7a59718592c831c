import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';
import { Field, type FieldProps } from './Field';
import { NumberInput, type NumberEntry } from './NumberInput';

export interface NumberFieldProps extends FieldProps, NumberEntry {
  unit?: string;
  /** A fuller accessible name than `label`. */
  'aria-label'?: string;
}

export function NumberField(props: NumberFieldProps): ReactElement {
  const { label, hideLabel, note, error, style, unit, 'aria-label': name, ...entry } = props;
  const [fault, setFault] = useState<string | null>(null);
  const shownError = fault ?? error;
  return (
    <Field {...{ label, hideLabel, note, style }} error={shownError}>
      <View style={styles.box}>
        <NumberInput
          {...entry}
          label={name ?? label}
          invalid={Boolean(shownError)}
          onFault={setFault}
          style={styles.input}
        />
        {unit ? <Text variant="note">{unit}</Text> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  input: { width: 88, flexGrow: 1, flexShrink: 1 },
}));
