import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Input, type InputProps } from './Input';
import { setPendingEdit } from './pendingEdit';
import { readNumber } from './readNumber';

export type CommitCause = 'enter' | 'blur';

export interface NumberEntry {
  value: number | null;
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

/** The bare box of a `NumberField`, for rows that show the error elsewhere. */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { label, value, onCommit, onClear, onFault } = props;
  const [draft, setDraft] = useState<string | null>(null);
  const edited = useRef(false);
  const text = draft ?? (value === null ? '' : String(value));

  const findFault = (cause: CommitCause): string | null => {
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
    const fault = findFault(cause);
    const wasClamped = props.clamps && readNumber(text, false) !== null;
    if (fault === null || wasClamped) setDraft(null);
    if (fault !== null) onFault(fault);
    return fault === null;
  };

  const latest = useRef({ commit, onFault, draft });
  useLayoutEffect(() => {
    latest.current = { commit, onFault, draft };
  });

  // Refused text gives way when the value is set by other means, such as a slider.
  useLayoutEffect(() => {
    if (edited.current || latest.current.draft === null) return;
    setDraft(null);
    latest.current.onFault(null);
  }, [value]);

  return (
    <Input
      mono
      selectTextOnFocus
      aria-label={label}
      keyboardType="number-pad"
      returnKeyType="done"
      value={text}
      placeholder={props.placeholder}
      readOnly={props.disabled}
      invalid={props.invalid}
      onChangeText={(typed) => {
        edited.current = true;
        setDraft(typed);
        setPendingEdit(() => latest.current.commit('blur'));
      }}
      onSubmitEditing={() => commit('enter')}
      onBlur={() => commit('blur')}
      style={props.style}
    />
  );
}
