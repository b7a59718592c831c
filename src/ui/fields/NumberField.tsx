import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '../layout/Stack';
import { Field, type FieldProps } from './Field';
import { NumberInput, type NumberEntry } from './NumberInput';

export function NumberField(props: FieldProps & NumberEntry): ReactElement {
  const { label, hideLabel, note, error, style, ...entry } = props;
  const [fault, setFault] = useState<string | null>(null);
  const shownError = fault ?? error;
  return (
    <Field {...{ label, hideLabel, note, style }} error={shownError}>
      <Row>
        <NumberInput
          {...entry}
          label={label}
          invalid={Boolean(shownError)}
          onFault={setFault}
          style={styles.input}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create((_, { fontScale }) => ({
  input: { width: 40 + 48 * fontScale, flexGrow: 1, flexShrink: 1 },
}));
