import type { ReactElement } from 'react';
import { PlainView, useTheme } from '../../../ui';
import { usePlayhead } from './usePlayhead';

const STOPS_PER_DP = 2;
const LINE = { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2 } as const;

interface PlayheadProps {
  id: string;
  width: number;
  durationMs: number;
}

export function Playhead({ id, width, durationMs }: PlayheadProps): ReactElement {
  const backgroundColor = useTheme().colors.padEdge;
  const translateX = usePlayhead(id, (durationMs || 1) / (width * STOPS_PER_DP)) / STOPS_PER_DP;
  // A perspective gives it a layer of its own, so that moving it repaints no trace.
  const transform = [{ perspective: 1000 }, { translateX }];
  return <PlainView testID="playhead" style={{ ...LINE, backgroundColor, transform }} />;
}
