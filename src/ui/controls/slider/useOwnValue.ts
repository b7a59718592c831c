import { useState } from 'react';
import { useLatest } from '../../basics/useLatest';

interface Owner {
  value: number;
  disabled?: boolean;
  onChange(value: number): unknown;
}

export interface OwnValue {
  read(): number;
  change(value: number): void;
  /** The value stays the slider's own until each `keep` has had its `letGo`. */
  keep(): void;
  letGo(): void;
}

/** A slider runs ahead of its owner: it shows its own value until every change has settled. */
export function useOwnValue(owner: Owner): [shown: number, own: OwnValue] {
  const [ahead, setAhead] = useState<number | null>(null);
  const latest = useLatest(owner);
  const [own] = useState((): OwnValue => {
    let current: number | null = null;
    let keepers = 0;
    const read = (): number => current ?? latest.current.value;
    const keep = (): void => void keepers++;
    const letGo = (): void => {
      if (--keepers === 0) setAhead((current = null));
    };

    function change(next: number): void {
      if (latest.current.disabled || next === read()) return;
      setAhead((current = next));
      keep();
      void Promise.resolve(latest.current.onChange(next)).finally(letGo);
    }

    return { read, change, keep, letGo };
  });
  return [ahead ?? owner.value, own];
}
