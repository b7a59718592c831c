import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ambiguityOf, TextField, type TextFieldProps } from '../../ui';

/** A number in a form's draft, which stays text until the form is saved. Put it in a `Row`. */
export const DraftNumber = (props: TextFieldProps): ReactElement => (
  <TextField
    mono
    selectTextOnFocus
    keyboardType="number-pad"
    style={styles.shareOfARow}
    {...props}
    error={props.error && (ambiguityOf(props.value ?? '') ?? props.error)}
  />
);

const styles = StyleSheet.create((_, { fontScale }) => ({
  shareOfARow: { flexGrow: 1, flexShrink: 1, flexBasis: 40 + 56 * fontScale },
}));
