import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'style' | 'invalid'>;

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, note, error, style, ...input } = props;
  return (
    <Field {...{ label, hideLabel, note, error, style }}>
      <Input aria-label={label} invalid={Boolean(error)} {...input} />
    </Field>
  );
}
