import { useTopic } from '../useApi';

/** Never beside a real device: its horns would look like that device's. */
export function useBoardInView(): boolean {
  const { device } = useTopic('connection.session');
  return useTopic('virtualBoard.status', ({ onBench }) => onBench) && (device?.isVirtual ?? true);
}
