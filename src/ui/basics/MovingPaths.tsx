import { useRef, type ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import type { Changing } from '../../support/changing';
import { useNativelySet } from './useChanging';

/** Parts of an `Svg`, with round ends. Between its parent's renders, only each `d` may change. */
export function MovingPaths({ paths }: { paths: Changing<PathProps[]> }): ReactElement[] {
  const views = useRef<(Path | null)[]>([]);
  const rendered = useNativelySet(paths, (now, before) =>
    now.forEach(({ d }, index) => {
      if (d !== before?.[index]?.d) views.current[index]?.setNativeProps({ d });
    }),
  );
  return rendered.map((path, index) => (
    <Path
      key={index}
      ref={(view) => void (views.current[index] = view)}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...path}
    />
  ));
}
