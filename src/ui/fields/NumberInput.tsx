import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useDerived, useLiveEffect, useLiveReader, type Live } from '../basics/live';
import { Input, type InputProps } from './Input';
import { setPendingEdit } from './pendingEdit';
import { readNumber } from './readNumber';

export type CommitCause = 'enter' | 'blur';

export interface NumberEntry {
  value: Live<number | null>;
  /**
   * On Enter, and on blur after an edit. Return a refusal, such as a failed `Result`, to show its
   * reason and keep the typed text.
   */
  onCommit(value: number, cause: CommitCause): { ok: boolean; reason?: string } | void;
  /** Lets the field be left empty. */
  onClear?(): void;
  placeholder?: string;
  disabled?: boolean;
}

interface NumberInputProps extends NumberEntry, Pick<InputProps, 'invalid' | 'style'> {
  label: string;
  /** Why the text was not taken, or null once that no longer holds. */
  onFault(message: string | null): void;
  /** A refused number was replaced by the nearest that is allowed, so show that. */
  clamps?: boolean;
}

const textOf = (value: number | null): string => (value === null ? '' : String(value));

/** The bare box of a `NumberField`, for rows that show the error elsewhere. */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { label, value, onCommit, onClear, onFault } = props;
  const [draft, setDraft] = useState<string | null>(null);
  const edited = useRef(false);
  const valueText = useDerived(value, textOf);
  const readValueText = useLiveReader(valueText);

  const findFault = (text: string, cause: CommitCause): string | null => {
    if (onClear && text.trim() === '') {
      onClear();
      return null;
    }
    const typed = readNumber(text, false);
    if (typed === null) return 'Enter a whole number';
    const outcome = onCommit(typed, cause);
    return outcome && !outcome.ok ? (outcome.reason ?? null) : null;
  };

  const commit = (cause: CommitCause): boolean => {
    if (cause === 'blur' && !edited.current) return true;
    edited.current = false;
    onFault(null);
    const text = draft ?? readValueText();
    const fault = findFault(text, cause);
    const wasClamped = props.clamps && readNumber(text, false) !== null;
    if (fault === null || wasClamped) setDraft(null);
    if (fault !== null) onFault(fault);
    return fault === null;
  };

  const latestCommit = useRef(commit);
  useLayoutEffect(() => {
    latestCommit.current = commit;
  });

  // Refused text gives way when the value is set by other means, such as a slider.
  const lastValueText = useRef('');
  useLiveEffect(valueText, (text) => {
    const hasChanged = text !== lastValueText.current;
    lastValueText.current = text;
    if (!hasChanged || edited.current || draft === null) return;
    setDraft(null);
    onFault(null);
  });

  return (
    <Input
      mono
      selectTextOnFocus
      aria-label={label}
      keyboardType="number-pad"
      returnKeyType="done"
      value={draft ?? valueText}
      placeholder={props.placeholder}
      readOnly={props.disabled}
      invalid={props.invalid}
      onChangeText={(typed) => {
        edited.current = true;
        setDraft(typed);
        setPendingEdit(() => latestCommit.current('blur'));
      }}
      onSubmitEditing={() => commit('enter')}
      onBlur={() => commit('blur')}
      style={props.style}
    />
  );
}
