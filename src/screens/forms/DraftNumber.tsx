import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui';

const SHARE_OF_A_ROW = { flexGrow: 1, flexShrink: 1, flexBasis: 96 };

/** A number in a form's draft, which stays text until the form is saved. Put it in a `Row`. */
export const DraftNumber = (props: TextFieldProps): ReactElement => (
  <TextField mono selectTextOnFocus keyboardType="number-pad" style={SHARE_OF_A_ROW} {...props} />
);
