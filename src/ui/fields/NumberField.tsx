import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Field, type FieldProps } from './Field';
import { NumberInput, type NumberEntry } from './NumberInput';

export function NumberField(props: FieldProps & NumberEntry): ReactElement {
  const { label, hideLabel, note, error, style, ...entry } = props;
  const [fault, setFault] = useState<string | null>(null);
  const shownError = fault ?? error;
  return (
    <Field {...{ label, hideLabel, note, style }} error={shownError}>
      <View style={styles.box}>
        <NumberInput
          {...entry}
          label={label}
          invalid={Boolean(shownError)}
          onFault={setFault}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  input: { width: 88, flexGrow: 1, flexShrink: 1 },
});
