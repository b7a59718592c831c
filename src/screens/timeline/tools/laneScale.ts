import type { Scale } from '../../../model/joints/scale';
import type { LaneId } from '../../../model/timeline/track';
import type { Wiring } from '../../../model/joints/wiring';

type LaneScale = Pick<Scale, 'symbol' | 'name' | 'fineStep' | 'show' | 'read' | 'label'>;

const percentOf = (value: number): number => Math.round(1000 * value) / 10 || 0;

const MIX_SCALE: LaneScale = {
  symbol: '%',
  name: 'percent',
  fineStep: 0.1,
  show: percentOf,
  read: (percent) => percent / 100,
  label: (value) => `${percentOf(value)}%`,
};

export const laneScaleOf = (lane: LaneId, wiring: Wiring): LaneScale =>
  typeof lane === 'string' ? MIX_SCALE : (wiring.joints.get(lane)?.own ?? wiring).scale;
