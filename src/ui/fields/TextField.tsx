import { createContext, use, type ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'style' | 'invalid'>;

/** What Enter does in the text fields of a form. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, note, error, style, ...input } = props;
  return (
    <Field {...{ label, hideLabel, note, error, style }}>
      <Input
        aria-label={label}
        invalid={Boolean(error)}
        onSubmitEditing={use(SubmitContext)}
        {...input}
      />
    </Field>
  );
}
