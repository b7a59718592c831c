import { nativeEvent } from './nativeEvent';

export function scriptService(isInFront: () => boolean) {
  const [onAction, onRefused] = [nativeEvent(), nativeEvent()];
  const service = {
    /** Null while the service is not running. */
    notice: null,
    startCount: 0,
    /** Android allows a start for a few seconds after the app has left the screen. */
    isInGracePeriod: true,
    tap: onAction.emit,
  };

  const module = {
    onAction,
    onRefused,
    watch: async () => {},
    hold(notice) {
      if (!service.notice) {
        if (!isInFront() && !service.isInGracePeriod) return onRefused.emit();
        service.startCount++;
      }
      service.notice = notice;
    },
    release: () => void (service.notice = null),
  };

  return { service, module };
}
