import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useReducer,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { PlainView } from '../basics/PlainView';

interface Slot {
  id: string;
  name?: string;
  /** Null once it has gone. */
  notice: ReactElement | null;
}

const PlaceContext = createContext<((slot: Slot) => void) | null>(null);

/** The topmost comes first. One that returns takes its old place, so that gaps do not pile up. */
function withSlot(slots: Slot[], slot: Slot): Slot[] {
  const own =
    slots.find(({ id }) => id === slot.id) ??
    slots.find(({ name, notice }) => !notice && name === slot.name);
  const all = own
    ? slots.map((one) => (one === own ? { ...one, ...slot } : one))
    : [slot, ...slots];
  const top = all.findIndex(({ notice }) => notice);
  return top < 0 ? [] : all.slice(top);
}

/**
 * Keeps every notice's buttons where they appeared. A new notice goes on top, and one that has gone
 * leaves a gap for as long as another stands on it. Those with no buttons float above them all.
 */
export function NoticeStack({ children }: { children: ReactNode }): ReactElement {
  const [slots, place] = useReducer(withSlot, []);
  return (
    <>
      <PlaceContext value={place}>{children}</PlaceContext>
      {slots.map(({ id, notice }) => (
        <Space key={id}>{notice}</Space>
      ))}
    </>
  );
}

function Space({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <PlainView
      style={children ? null : { height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </PlainView>
  );
}

/** Goes around a notice that has a button. Outside a `NoticeStack`, that is drawn where it stands. */
export function Pinned({ name, children }: { name: string; children: ReactElement }): ReactNode {
  const id = useId();
  const place = use(PlaceContext);
  useLayoutEffect(() => place?.({ id, name, notice: children }), [place, id, name, children]);
  useLayoutEffect(() => () => place?.({ id, notice: null }), [place, id]);
  return place ? null : children;
}
