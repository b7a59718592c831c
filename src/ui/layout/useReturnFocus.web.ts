import { useEffect, useState } from 'react';

/** When the caller goes, the focus returns to the control that opened it. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
