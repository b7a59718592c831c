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

/** The axes that have a finger on them. */
const held = new Set<AxisId>();
let moved: { values: Values; isCancelled(): boolean } | null = null;

function send(drive: Drive): void {
  // Stop may have been pressed since, and nothing must follow it.
  const values = moved && !moved.isCancelled() && moved.values;
  moved = null;
  if (values) void drive.work(values).then(reportOnce);
}

export const holdAxes = (ids: readonly AxisId[]): void => ids.forEach((id) => held.add(id));

/**
 * All that moves in one frame makes one command, so that no finger waits for another's line. It goes
 * as soon as every finger has moved, or else after the frame's touches.
 */
export function moveAxes(drive: Drive, values: Values): void {
  const isFirst = !moved;
  moved ??= { values: {}, isCancelled: watchForCancel() };
  const all = Object.assign(moved.values, values);
  if ([...held].every((id) => id in all)) send(drive);
  else if (isFirst) afterTouches(() => send(drive));
}

export function letGoOfAxes(drive: Drive, ids: readonly AxisId[]): Promise<Result> {
  send(drive);
  ids.forEach((id) => held.delete(id));
  return drive.letGo([...ids]);
}
