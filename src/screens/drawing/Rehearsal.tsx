import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { anglesOfPose } from '../../model/linkage/angles';
import type { StepList } from '../../model/sequences/stepList';
import { curveOf } from '../../model/timeline/curve';
import type { Wiring } from '../../model/joints/wiring';
import { createChanging, derive } from '../../support/changing';
import { Linkage, type LinkageProps } from './Linkage';

const FRAME_MS = 50;

interface RehearsalProps extends Pick<LinkageProps, 'figure' | 'label'> {
  steps: StepList;
  wiring: Wiring;
}

/** Goes round and round steps that no robot has yet. */
export function Rehearsal({ steps, wiring, ...linkage }: RehearsalProps): ReactElement {
  const [played] = useState(() => createChanging(0));
  useEffect(() => {
    const startMs = Date.now();
    const timer = setInterval(() => played.set(Date.now() - startMs), FRAME_MS);
    return () => clearInterval(timer);
  }, [played]);
  const stance = useMemo(() => {
    const curve = curveOf({ steps }, { wiring }, true);
    return derive(played, (playedMs) => ({
      angles: anglesOfPose(curve.poseAt(playedMs % curve.durationMs), wiring),
      wheelClockMs: playedMs,
    }));
  }, [played, steps, wiring]);
  return <Linkage {...linkage} stance={stance} />;
}
