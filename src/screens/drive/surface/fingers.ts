import { Platform } from 'react-native';
import type { Commands } from '../../../client/types';
import type { AxisId } from '../../../model/drive/controls';
import type { Result } from '../../../support/result';
import { watchForCancel } from '../../../ui';
import { reportOnce } from '../reportOnce';

type Drive = Commands['drive'];
type Values = Partial<Record<AxisId, number>>;

// A phone hands over a frame's touches in one task, and a browser one by one, just ahead of that frame.
const afterTouches = Platform.OS === 'web' ? requestAnimationFrame : queueMicrotask;

let moved: { values: Values; isCancelled(): boolean } | null = null;

function send(drive: Drive): void {
  // Stop may have been pressed since, and nothing must follow it.
  const values = moved && !moved.isCancelled() && moved.values;
  moved = null;
  if (values) void drive.work(values).then(reportOnce);
}

/** All that moves in one frame makes one command, so that no finger waits for another's line. */
export function moveAxes(drive: Drive, values: Values): void {
  if (!moved) afterTouches(() => send(drive));
  moved ??= { values: {}, isCancelled: watchForCancel() };
  Object.assign(moved.values, values);
}

export function letGoOfAxes(drive: Drive, ids: readonly AxisId[]): Promise<Result> {
  send(drive);
  return drive.letGo([...ids]);
}
