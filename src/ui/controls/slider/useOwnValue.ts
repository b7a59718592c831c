import { useMemo, useState } from 'react';
import { combine, createChanging, type Changing } from '../../../support/changing';
import { useAsChanging } from '../../basics/useChanging';
import { useLatest } from '../../basics/useLatest';

interface Owner {
  value: number | Changing<number>;
  disabled?: boolean;
  onChange(value: number): unknown;
}

export interface OwnValue {
  /** Null while the owner's value stands. */
  ahead: Changing<number | null>;
  read(): number;
  change(value: number): void;
  /** The value stays the slider's own until each `keep` has had its `letGo`. */
  keep(): void;
  letGo(): void;
}

/** A slider runs ahead of its owner: it shows its own value until every change has settled. */
export function useOwnValue(owner: Owner): OwnValue {
  const latest = useLatest({ ...owner, value: useAsChanging(owner.value) });
  const [own] = useState((): OwnValue => {
    const ahead = createChanging<number | null>(null);
    let keepers = 0;
    const read = (): number => ahead.read() ?? latest.current.value.read();
    const keep = (): void => void keepers++;
    const letGo = (): void => {
      if (--keepers === 0) ahead.set(null);
    };

    function change(next: number): void {
      if (latest.current.disabled || next === read()) return;
      ahead.set(next);
      keep();
      void Promise.resolve(latest.current.onChange(next)).finally(letGo);
    }

    return { ahead, read, change, keep, letGo };
  });
  return own;
}

/** That value of the owner's, unless the slider is ahead of it. */
export function useShownValue(own: OwnValue, value: Owner['value']): Changing<number> {
  const told = useAsChanging(value);
  return useMemo(() => combine(own.ahead, told, (ahead, behind) => ahead ?? behind), [own, told]);
}
