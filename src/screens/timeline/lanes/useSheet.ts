import { useEffect } from 'react';
import type { View } from '../../../model/timeline/view';
import { useIsShown } from '../../../ui';
import { useApi } from '../../useApi';
import { get, set, sub, type Desk, type Lane } from '../desk';

/** Between drawings, the last one is stretched to follow a pinch. */
const ZOOM_REDRAW_MS = 250;
const TAKE_REDRAW_MS = 200;

/** Half a view more on either side, so that most of a pan needs no new drawing. */
const widened = ({ fromMs, spanMs, widthDp }: View): View => ({
  fromMs: fromMs - spanMs / 2,
  spanMs: 2 * spanMs,
  widthDp: 2 * widthDp,
});

const serves = (drawn: View, wanted: View): boolean =>
  drawn.spanMs === wanted.spanMs &&
  drawn.widthDp === wanted.widthDp &&
  Math.abs(drawn.fromMs - wanted.fromMs) < wanted.spanMs / 8;

/** Keeps the desk's sheet up to date for these lanes, with one request at a time. */
export function useSheet(desk: Desk, lanes: readonly Lane[], isRecording: boolean): void {
  const { draw } = useApi().timeline;
  const isShown = useIsShown();

  useEffect(() => {
    if (!isShown) return;
    let drawn: View | null = null;
    let isBusy = false;
    let isOver = false;

    async function refresh(): Promise<void> {
      const [view, span] = [get(desk.view), get(desk.span)];
      if (isBusy || isOver || !view || (drawn && serves(drawn, widened(view)))) return;
      const isZooming = drawn !== null && drawn.spanMs !== widened(view).spanMs;
      isBusy = true;
      const sheet = await draw(desk.id, {
        view: (drawn = widened(view)),
        lanes: lanes.map(({ lane }) => lane),
        selection: span && { ...span, lane: get(desk.lane) },
        shift: get(desk.shift),
      });
      if (sheet.ok && !isOver) set(desk.sheet, sheet.value);
      setTimeout(
        () => {
          isBusy = false;
          void refresh();
        },
        isZooming ? ZOOM_REDRAW_MS : 0,
      );
    }

    /** A turn later, since several atoms are often set together. */
    function redraw(): void {
      drawn = null;
      setTimeout(refresh);
    }

    const cancels = [
      sub(desk.view, refresh),
      ...[desk.lane, desk.span, desk.shift].map((cause) => sub(cause, redraw)),
    ];
    const timer = isRecording ? setInterval(redraw, TAKE_REDRAW_MS) : undefined;
    redraw();
    return () => {
      isOver = true;
      clearInterval(timer);
      cancels.forEach((cancel) => cancel());
    };
  }, [desk, draw, lanes, isRecording, isShown]);
}
