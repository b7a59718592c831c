import { createContext, use, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type View, type ViewStyle } from 'react-native';
import { PlainView } from '../basics/PlainView';

const RevealContext = createContext<(view: View) => void>(() => {});

/** Gives a function that scrolls a view to the top of the `Scroller` that it is in. */
export const useReveal = (): ((view: View) => void) => use(RevealContext);

const GROW = { flexGrow: 1 };

export function Scroller({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback(
    (view: View) =>
      view.measureLayout(content.current!, (_, y) => scroller.current?.scrollTo({ y })),
    [],
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={GROW}
    >
      <PlainView ref={content} collapsable={false} style={GROW}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </PlainView>
    </ScrollView>
  );
}
