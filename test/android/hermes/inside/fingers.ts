import { thread, uncounted } from './thread';

type Phase = 'Start' | 'Move' | 'End';

const GESTURE_EVENTS = { Start: 1, Move: 2, End: 3 };
const [ACTIVE, ENDED] = [4, 5];

/**
 * As on Android, React Native gives every finger to the view under the first, and gesture-handler
 * gives each to the detector under it.
 */
export function createFingers(fabric) {
  const down = new Map();
  let target;
  let count = 0;

  /** The one just around a control, or just inside it. */
  const detectorOf = uncounted((view) =>
    fabric
      .shown()
      .filter(({ name }) => name === 'RNGestureHandlerDetector')
      .find((one) => one.children.includes(view) || view.children.includes(one)),
  );

  function tellReactNative(phase: Phase, finger) {
    const asTouch = ({ id, x, y }) => ({
      ...{ identifier: id, pageX: x, pageY: y, locationX: x, locationY: y },
      target: target.tag,
      timestamp: thread.nowMs(),
    });
    const [changed, touches] = [asTouch(finger), [...down.values()].map(asTouch)];
    fabric.emit(target, `topTouch${phase}`, { ...changed, touches, changedTouches: [changed] });
  }

  function tellDetector(phase: Phase, { id, x, y, detector }) {
    const [handlerTag] = detector.props.handlerTags;
    const touches = [{ id, x, y, absoluteX: x, absoluteY: y }];
    fabric.emit(detector, 'topGestureHandlerTouchEvent', {
      ...{ handlerTag, allTouches: touches, changedTouches: touches },
      eventType: GESTURE_EVENTS[phase],
    });
    const ending = { handlerTag, oldState: ACTIVE, state: ENDED, handlerData: {} };
    if (phase === 'End') fabric.emit(detector, 'topGestureHandlerStateChange', ending);
  }

  function report(phase: Phase, finger) {
    tellReactNative(phase, finger);
    if (finger.detector) tellDetector(phase, finger);
  }

  return {
    /** Gives the finger's id. */
    land(view, x = 10, y = 10) {
      if (down.size === 0) target = view;
      const finger = { id: count++, x, y, detector: detectorOf(view) };
      down.set(finger.id, finger);
      report('Start', finger);
      return finger.id;
    },
    slide: (id: number, x: number, y: number) =>
      report('Move', Object.assign(down.get(id), { x, y })),
    lift(id: number) {
      const finger = down.get(id);
      down.delete(id);
      report('End', finger);
    },
  };
}
