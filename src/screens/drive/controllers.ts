import { useEffect } from 'react';
import { KEYBOARD } from '../../model/drive/sources';
import { endDrags } from '../../ui';
import { useApi } from '../useApi';
import { useScreenPorts } from '../useScreenPorts';
import { reportOnce } from './reportOnce';

/** A gamepad works on every screen, so that its Stop does. */
export function HearControllers(): null {
  const { drive } = useApi();
  const { controllers } = useScreenPorts();
  useEffect(() => {
    function onAway(): void {
      endDrags();
      void drive.dropController(null);
    }
    const cancel = controllers.listen({
      onValues: (device, values) => void drive.hear(device, values).then(reportOnce),
      onGone: (device) => void drive.dropController(device),
      onAway,
    });
    return () => {
      cancel();
      onAway();
    };
  }, [controllers, drive]);
  return null;
}

/** Has the keyboard work the controls. Null leaves it alone. */
export function useKeys(isWanted: ((name: string) => boolean) | null): void {
  const { drive } = useApi();
  const { controllers } = useScreenPorts();
  useEffect(() => {
    if (!isWanted) return;
    const cancel = controllers.takeKeys(isWanted);
    return () => {
      cancel();
      void drive.dropController(KEYBOARD);
    };
  }, [controllers, drive, isWanted]);
}
