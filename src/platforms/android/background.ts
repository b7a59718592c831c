import mitt from 'mitt';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Activity, Background, BackgroundAction } from '../../ports/background';
import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import { isInFront, onFrontChange } from './appFront';
import { noticeFor } from './noticeFor';
import NativeWorkService from './specs/NativeWorkService';

/** `playing` flickers with every line sent. It has to hold still this long to count as changed. */
export const STEADY_MS = 1000;
const FIRST_API_WITH_NOTIFICATION_PERMISSION = 33;

export interface AndroidBackground extends Background {
  isServing(): boolean;
}

/** Holds the foreground service, and with it the process, exactly while there is work. */
export function createAndroidBackground(clock: Clock): AndroidBackground {
  const events = mitt<{ action: BackgroundAction }>();
  let activity: Activity | null = null;
  let isPlayingSteadily = false;
  let cancelSteadying: Cancel | null = null;
  /** The notice that the service was last given, as JSON, or null once released. */
  let held: string | null = null;
  let hasAskedToNotify = false;

  function followPlaying(playing: boolean): void {
    // The moment of leaving the screen is the last in which Android lets a service start.
    if (playing && !isInFront()) isPlayingSteadily = true;
    if (playing === isPlayingSteadily) {
      cancelSteadying?.();
      cancelSteadying = null;
      return;
    }
    cancelSteadying ??= clock.at(clock.nowMs() + STEADY_MS, () => {
      isPlayingSteadily = playing;
      update();
    });
  }

  function askToNotify(): void {
    if (hasAskedToNotify || Number(Platform.Version) < FIRST_API_WITH_NOTIFICATION_PERMISSION)
      return;
    hasAskedToNotify = true;
    // The service runs either way. A refusal only hides its notification.
    PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).then(
      () => update({ again: true }),
      () => (hasAskedToNotify = false),
    );
  }

  function update({ again = false } = {}): void {
    if (!activity) return;
    const { connected, playing, recording, remoteEnabled } = activity;
    followPlaying(playing);
    const hasWork = remoteEnabled || recording || isPlayingSteadily;
    // The dialog would cover Stop, so it comes with the board, before anything can move.
    if ((connected || hasWork) && !playing && isInFront()) askToNotify();
    if (!hasWork) {
      if (held !== null) NativeWorkService.release();
      held = null;
      return;
    }
    const notice = noticeFor({ ...activity, playing: isPlayingSteadily });
    const previous = held;
    held = JSON.stringify(notice);
    if (again || held !== previous) NativeWorkService.hold(notice);
  }

  NativeWorkService.onAction((action) => events.emit('action', action as BackgroundAction));
  // With no service Android may freeze the app, and thaw it to make a move that is long overdue.
  NativeWorkService.onRefused(() => {
    if (activity?.playing && !isInFront()) events.emit('action', 'stop');
  });
  // A start that was refused out of front succeeds on the return.
  onFrontChange(() => update({ again: true }));
  void NativeWorkService.watch();

  return {
    report(reported) {
      activity = reported;
      update();
    },
    onAction(listener) {
      events.on('action', listener);
      return () => events.off('action', listener);
    },
    isServing: () => activity?.remoteEnabled ?? false,
  };
}
