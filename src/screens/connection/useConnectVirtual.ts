import { VIRTUAL_DEVICE_ID } from '../../ports/virtualBoard';
import { useEngine } from '../useEngine';

/** Plugs the virtual board in and connects it, whatever auto-connect says. */
export function useConnectVirtual(): () => void {
  const { connection, ports } = useEngine();
  return () => {
    ports.virtualBoard.setPluggedIn(true);
    void connection.connect(VIRTUAL_DEVICE_ID);
  };
}
