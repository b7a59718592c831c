import { useState } from 'react';
import { useLatest } from '../../basics/useLatest';

export interface OwnValue {
  read(): number;
  change(value: number): void;
  /** The value stays the slider's own until the result is called. */
  keep(): () => void;
}

/** A slider runs ahead of its owner: it shows its own value until every change has settled. */
export function useOwnValue(
  value: number,
  onChange: (value: number) => unknown,
): [shown: number, own: OwnValue] {
  const [ahead, setAhead] = useState<number | null>(null);
  const latest = useLatest({ value, onChange });
  const [own] = useState((): OwnValue => {
    let current: number | null = null;
    let keepers = 0;
    const read = (): number => current ?? latest.current.value;

    function keep(): () => void {
      keepers += 1;
      return () => {
        if (--keepers === 0) setAhead((current = null));
      };
    }

    function change(next: number): void {
      if (next === read()) return;
      setAhead((current = next));
      const release = keep();
      void Promise.resolve(latest.current.onChange(next)).finally(release);
    }

    return { read, change, keep };
  });
  return [ahead ?? value, own];
}
