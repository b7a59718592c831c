import type { ReactElement } from 'react';
import { clamp } from '../../../support/check';
import { PlainView, useTheme } from '../../../ui';
import { usePlayhead } from './usePlayhead';

const STOPS_PER_DP = 2;
const LINE = { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2 } as const;

interface PlayheadProps {
  id: string;
  width: number;
  /** The time at the plot's left edge, and from there to its right. */
  fromMs: number;
  spanMs: number;
}

export function Playhead({ id, width, fromMs, spanMs }: PlayheadProps): ReactElement {
  const backgroundColor = useTheme().colors.padEdge;
  const msPerDp = spanMs / width;
  const atMs = usePlayhead(id, msPerDp / STOPS_PER_DP);
  const translateX = clamp((atMs - fromMs) / msPerDp, { min: 0, max: width });
  // A perspective gives it a layer of its own, so that moving it repaints no trace.
  const transform = [{ perspective: 1000 }, { translateX }];
  return <PlainView testID="playhead" style={{ ...LINE, backgroundColor, transform }} />;
}
