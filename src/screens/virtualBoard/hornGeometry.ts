import { CENTRE_US } from '../../model/poses/pose';
import type { Horn } from '../../ports/virtualBoard';

export const CELL = { width: 40, height: 40 };
const HUB_Y = 20;
const ARM_LENGTH = 15;
/** A common hobby servo turns half a circle between 500 and 2500 µs. */
const RADIANS_PER_US = Math.PI / 2000;

export interface Point {
  x: number;
  y: number;
}

export const hubOf = (index: number, columns: number): Point => ({
  x: ((index % columns) + 0.5) * CELL.width,
  y: Math.floor(index / columns) * CELL.height + HUB_Y,
});

/** The half circle that each horn can sweep. */
export const sweepPath = (hubs: readonly Point[]): string =>
  hubs
    .map(
      ({ x, y }) => `M${x - ARM_LENGTH} ${y}a${ARM_LENGTH} ${ARM_LENGTH} 0 0 1 ${2 * ARM_LENGTH} 0`,
    )
    .join('');

/** Dots, when stroked with round caps. */
export const dotsPath = (hubs: readonly Point[]): string =>
  hubs.map(({ x, y }) => `M${x} ${y}h0.01`).join('');

/** All the driven horns, or all the limp ones, as one path: a frame then changes one attribute. */
export function armsPath(horns: readonly Horn[], columns: number, driven: boolean): string {
  return horns
    .map(({ pulseUs }, index) => {
      if ((pulseUs !== null) !== driven) return '';
      const { x, y } = hubOf(index, columns);
      const angle = ((pulseUs ?? CENTRE_US) - CENTRE_US) * RADIANS_PER_US;
      const [across, up] = [Math.sin(angle) * ARM_LENGTH, Math.cos(angle) * ARM_LENGTH];
      return `M${x} ${y}l${across.toFixed(1)} ${(-up).toFixed(1)}`;
    })
    .join('');
}
