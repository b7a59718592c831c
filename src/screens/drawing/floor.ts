import {
  RADIANS_PER_DEGREE,
  type Angles,
  type Figure,
  type Point,
} from '../../model/linkage/figure';

/** The floor as the robot sees it: where one of its holes is, and how far its rows are turned. */
export interface Floor {
  x: number;
  y: number;
  radians: number;
}

/** How fast a common wheel servo turns. */
const WHEEL_DEGREES_PER_S_PER_PERCENT = 6;
/** A foot that is higher than this is in the air. */
const TOUCHING_MM = 2;
const ROWS_EACH_WAY = 4;

/** Turns it about the robot's centre, then shifts it. */
function slide(floor: Floor, x: number, y: number, radians: number): Floor {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return {
    x: floor.x * cos - floor.y * sin + x,
    y: floor.x * sin + floor.y * cos + y,
    radians: floor.radians + radians,
  };
}

const mean = (values: number[]): number => values.reduce((a, b) => a + b) / values.length;

/** The floor goes with the feet that stayed on it, by the turn and shift that fit them best. */
export function pushByFeet(floor: Floor, before: Point[], after: Point[]): Floor {
  const isPlanted = (_: Point, index: number): boolean =>
    Math.max(before[index]?.[2] ?? Infinity, after[index]![2]) < TOUCHING_MM;
  const [from, to] = [before.filter(isPlanted), after.filter(isPlanted)];
  if (from.length < 2) return floor;
  const centreOf = (feet: Point[]) => ({
    x: mean(feet.map((foot) => foot[0])),
    y: mean(feet.map((foot) => foot[1])),
    radians: 0,
  });
  const [old, now] = [centreOf(from), centreOf(to)];
  let [dot, cross] = [0, 0];
  from.forEach((foot, index) => {
    const [x0, y0] = [foot[0] - old.x, foot[1] - old.y];
    const [x1, y1] = [to[index]![0] - now.x, to[index]![1] - now.y];
    dot += x0 * x1 + y0 * y1;
    cross += x0 * y1 - y0 * x1;
  });
  const turned = slide(old, 0, 0, Math.atan2(cross, dot));
  return slide(floor, now.x - turned.x, now.y - turned.y, turned.radians);
}

/** Gives the floor, and how far round each wheel is, after that long at these speeds. */
export function rollWheels(
  { floor, spins }: { floor: Floor; spins: Angles },
  { left, right }: NonNullable<Figure['wheels']>,
  speeds: Angles,
  seconds: number,
): { floor: Floor; spins: Angles } {
  const [leftDegrees, rightDegrees] = [left, right].map(
    ({ joint }) => (speeds[joint] ?? 0) * WHEEL_DEGREES_PER_S_PER_PERCENT * seconds,
  ) as [number, number];
  const mmPerDegree = left.pivot[2] * RADIANS_PER_DEGREE;
  const aheadMm = ((leftDegrees + rightDegrees) * mmPerDegree) / 2;
  const radians = ((leftDegrees - rightDegrees) * mmPerDegree) / (left.pivot[1] - right.pivot[1]);
  return {
    floor: slide(floor, -aheadMm, 0, radians),
    spins: {
      [left.joint]: (spins[left.joint] ?? 0) + leftDegrees,
      [right.joint]: (spins[right.joint] ?? 0) + rightDegrees,
    },
  };
}

/** Like a prototyping board's, within that distance of the robot. */
export function holesOf({ x, y, radians }: Floor, radiusMm: number): Point[] {
  const pitchMm = radiusMm / ROWS_EACH_WAY;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const first = (offsetMm: number): number => (offsetMm % pitchMm) - radiusMm;
  const holes: Point[] = [];
  for (let u = first(x * cos + y * sin); u < radiusMm; u += pitchMm) {
    for (let v = first(y * cos - x * sin); v < radiusMm; v += pitchMm) {
      if (u * u + v * v < 0.98 * radiusMm ** 2)
        holes.push([u * cos - v * sin, u * sin + v * cos, 0]);
    }
  }
  return holes;
}
