import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { anglesOfPose } from '../../model/linkage/angles';
import type { StepList } from '../../model/sequences/stepList';
import { curveOf } from '../../model/timeline/curve';
import type { Wiring } from '../../model/joints/wiring';
import { Linkage, type LinkageProps } from './Linkage';

const FRAME_MS = 50;

interface RehearsalProps extends Pick<LinkageProps, 'figure' | 'label'> {
  steps: StepList;
  wiring: Wiring;
}

/** Goes round and round steps that no robot has yet. */
export function Rehearsal({ steps, wiring, ...linkage }: RehearsalProps): ReactElement {
  const curve = useMemo(() => curveOf({ steps }, { wiring }, true), [steps, wiring]);
  const [playedMs, setPlayedMs] = useState(0);
  useEffect(() => {
    const startMs = Date.now();
    const timer = setInterval(() => setPlayedMs(Date.now() - startMs), FRAME_MS);
    return () => clearInterval(timer);
  }, []);
  const angles = anglesOfPose(curve.poseAt(playedMs % curve.durationMs), wiring);
  return <Linkage {...linkage} angles={angles} wheelClockMs={playedMs} />;
}
