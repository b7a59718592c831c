import { VIRTUAL_DEVICE_ID } from '../../ports/virtualBoard';
import { useCore } from '../useCore';

/** Plugs the virtual board in and connects it, whatever auto-connect says. */
export function useConnectVirtual(): () => void {
  const { connection, ports } = useCore();
  return () => {
    ports.virtualBoard.setPluggedIn(true);
    void connection.connect(VIRTUAL_DEVICE_ID);
  };
}
