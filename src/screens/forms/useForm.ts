import { useCallback, useState } from 'react';
import * as v from 'valibot';
import { readNumber, type TextFieldProps } from '../../ui';

/** By field, with dots between the parts of a nested name. */
export type Faults = Readonly<Record<string, string | undefined>>;

/** NaN for text that is not a number, which a schema then refuses by name. */
export const numberIn = (text: string): number => readNumber(text, true) ?? NaN;

/** The first fault of each field. */
export function findFaults(schema: v.GenericSchema, input: unknown): Faults {
  const { issues = [] } = v.safeParse(schema, input);
  return Object.fromEntries(
    [...issues].reverse().map((issue) => [v.getDotPath(issue) ?? '', issue.message]),
  );
}

export interface Form<Draft> {
  draft: Draft;
  edited: boolean;
  /** Empty until `validate` has failed, and from then on up to date with every key. */
  faults: Faults;
  update(patch: Partial<Draft> | ((draft: Draft) => Partial<Draft>)): void;
  /** The props of a text field. */
  field(
    key: keyof Draft & string,
    faultKey?: string,
  ): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;
  /** Says whether the draft can be saved, and shows its faults if not. */
  validate(): boolean;
}

/** A draft that holds text as it was typed. */
export function useForm<Draft extends object>(
  saved: Draft,
  faultsOf: (draft: Draft) => Faults,
): Form<Draft> {
  const [draft, setDraft] = useState(saved);
  const [showsFaults, setShowsFaults] = useState(false);
  const faults = showsFaults ? faultsOf(draft) : {};
  const update = useCallback<Form<Draft>['update']>(
    (patch) =>
      setDraft((before) => ({
        ...before,
        ...(typeof patch === 'function' ? patch(before) : patch),
      })),
    [],
  );
  return {
    draft,
    edited: JSON.stringify(draft) !== JSON.stringify(saved),
    faults,
    field: (key, faultKey = key) => ({
      value: String(draft[key]),
      error: faults[faultKey],
      onChangeText: (text) => setDraft((before) => ({ ...before, [key]: text })),
    }),
    update,
    validate() {
      const valid = Object.values(faultsOf(draft)).every((fault) => fault === undefined);
      setShowsFaults(!valid);
      return valid;
    },
  };
}
