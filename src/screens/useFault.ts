import { useState } from 'react';
import { useConnected, useWiring } from './useApi';

/** Holds why a command was refused, until the connection, the board or a limit changes. */
export function useFault<Fault>(): [Fault | null, (fault: Fault | null) => void] {
  const connected = useConnected();
  const wiring = useWiring();
  const [fault, setFault] = useState<Fault | null>(null);
  const [last, setLast] = useState({ connected, wiring });
  if (last.connected !== connected || last.wiring !== wiring) {
    setLast({ connected, wiring });
    setFault(null);
  }
  return [fault, setFault];
}
