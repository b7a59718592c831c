import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { Changing } from '../../support/changing';
import { refuse } from '../../support/result';
import { useAsChanging, useNativelySet } from '../basics/useChanging';
import { useLatest } from '../basics/useLatest';
import { Input, type InputProps } from './Input';
import { setPendingEdit, type Verdict } from './pendingEdit';
import { ambiguityOf, readNumber } from './readNumber';

type CommitCause = 'enter' | 'blur';

type Outcome = { ok: boolean; reason?: string } | void;

export interface NumberEntry {
  value: number | null | Changing<number>;
  /**
   * On Enter, and on blur after an edit. Return a refusal, such as a failed `Result`, to show its
   * reason and keep the typed text. With a promise of one, the typed text stays until it settles.
   */
  onCommit(value: number, cause: CommitCause): Outcome | Promise<Outcome>;
  /** Lets the field be left empty. */
  onClear?(): void;
  /** Takes a sign and a fraction. */
  decimal?: boolean;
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
  const { label, onCommit, onClear, onFault, decimal = false } = props;
  const [draft, setDraft] = useState<string | null>(null);
  // A value that moved on under the cursor would lose its selection, and mix with what is typed.
  const [textOnFocus, setTextOnFocus] = useState<string | null>(null);
  const ownText = draft ?? textOnFocus;
  const value = useAsChanging(props.value);
  const field = useRef<TextInput>(null);
  const edited = useRef(false);
  const awaited = useRef<Promise<boolean> | null>(null);

  const readText = (): string => ownText ?? textOf(value.read());

  const commit = (cause: CommitCause): Verdict => {
    setTextOnFocus(null);
    if (cause === 'blur' && !edited.current) return awaited.current ?? true;
    edited.current = false;
    onFault(null);
    const text = readText();
    const typed = readNumber(text, decimal);

    const settle = (outcome: Outcome): boolean => {
      const fault = outcome && !outcome.ok ? outcome.reason : undefined;
      const wasClamped = props.clamps && typed !== null;
      awaited.current = null;
      if (!edited.current && (!fault || wasClamped)) setDraft(null);
      if (fault) onFault(fault);
      return !fault;
    };

    if (onClear && text.trim() === '') return settle(onClear());
    if (typed === null)
      return settle(refuse(ambiguityOf(text) ?? `Enter a ${decimal ? '' : 'whole '}number`));
    const outcome = onCommit(typed, cause);
    return outcome instanceof Promise ? (awaited.current = outcome.then(settle)) : settle(outcome);
  };
  const latestCommit = useLatest(commit);

  function beginEdit(): void {
    setTextOnFocus(readText());
    setPendingEdit(() => latestCommit.current('blur'));
  }

  // Refused text gives way when the value is set by other means, such as a slider.
  function dropRefusedText(): void {
    if (draft === null || edited.current || awaited.current) return;
    setDraft(null);
    onFault(null);
  }
  const rendered = useNativelySet(value, (now) => {
    if (ownText === null) field.current?.setNativeProps({ text: textOf(now) });
    else dropRefusedText();
  });
  const onNewValue = useLatest(dropRefusedText);
  useLayoutEffect(() => onNewValue.current(), [onNewValue, rendered]);

  return (
    <Input
      ref={field}
      mono
      selectTextOnFocus
      aria-label={label}
      keyboardType={decimal ? 'numeric' : 'number-pad'}
      returnKeyType="done"
      value={ownText ?? textOf(rendered)}
      placeholder={props.placeholder}
      readOnly={props.disabled}
      invalid={props.invalid}
      onChangeText={(typed) => {
        edited.current = true;
        setDraft(typed);
        beginEdit();
      }}
      onFocus={beginEdit}
      onPressIn={beginEdit}
      onSubmitEditing={() => commit('enter')}
      onBlur={() => commit('blur')}
      style={props.style}
    />
  );
}
