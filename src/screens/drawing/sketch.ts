import { locate, RADIANS_PER_DEGREE } from '../../model/linkage/figure';
import type { Angles, Figure, Layer, Point, Spot } from '../../model/linkage/figure';
import { holesOf, pushByFeet, rollWheels, type Floor } from './floor';

/** Fine enough for whole numbers, which Hermes turns into text far faster than fractions. */
export const UNITS_PER_MM = 8;
const MARGIN_SHARE = 0.07;
const REACH_DP = 32;
/** A drawing that was out of sight does not make up for lost time. */
const LONGEST_FRAME_MS = 200;

export interface Dot {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A figure in one pose, as SVG paths. */
export interface Sketch {
  /** One for each of the figure's layers. */
  paths: string[];
  floor: string;
  pads: (Dot & { joint: number })[];
  box: Box;
}

function projectorOf({ azimuthDegrees, elevationDegrees }: Figure['camera']) {
  const cos = Math.cos(azimuthDegrees * RADIANS_PER_DEGREE) * UNITS_PER_MM;
  const sin = Math.sin(azimuthDegrees * RADIANS_PER_DEGREE) * UNITS_PER_MM;
  const tilt = Math.sin(elevationDegrees * RADIANS_PER_DEGREE);
  const upright = Math.cos(elevationDegrees * RADIANS_PER_DEGREE) * UNITS_PER_MM;
  return (point: Point, zMm = point[2]): Dot => ({
    x: Math.round(point[1] * cos - point[0] * sin),
    y: Math.round((point[0] * cos + point[1] * sin) * tilt - zMm * upright),
  });
}

function facesCamera(dots: Dot[]): boolean {
  let area = 0;
  for (let index = 0, last = dots[dots.length - 1]!; index < dots.length; last = dots[index++]!) {
    area += dots[index]!.x * last.y - last.x * dots[index]!.y;
  }
  return area > 0;
}

function widen(box: Box, { x, y }: Dot, margin: number): void {
  if (x - margin < box.left) box.left = x - margin;
  if (x + margin > box.right) box.right = x + margin;
  if (y - margin < box.top) box.top = y - margin;
  if (y + margin > box.bottom) box.bottom = y + margin;
}

/** Round, when stroked with round caps. */
export const dotsPath = (dots: readonly Dot[]): string =>
  dots.map(({ x, y }) => `M${x} ${y}h1`).join('');

/** Draws a figure frame after frame, and keeps track of the floor that it travels over. */
export function createSketcher(
  figure: Figure,
): (angles: Angles, atMs?: number, leastBox?: Box) => Sketch {
  const { layers, feet = [], wheels, room } = figure;
  const project = projectorOf(figure.camera);
  const pads = Object.entries(figure.pads);
  const floorRadiusMm = Math.max(...room.map(([x, y]) => Math.hypot(x, y)));
  const stage: Box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  let margin = 0;
  let travel = { floor: { x: 0, y: 0, radians: 0 } as Floor, spins: {} as Angles };
  let last = { feet: [] as Point[], atMs: Infinity };

  function draw(given: Angles, atMs = 0, leastBox = stage): Sketch {
    const elapsedMs = Math.max(0, Math.min(LONGEST_FRAME_MS, atMs - last.atMs));
    if (wheels) travel = rollWheels(travel, wheels, given, elapsedMs / 1000);
    const angles = wheels ? travel.spins : given;

    const located = feet.map((foot) => locate(foot, angles));
    const sinkMm = feet.length > 0 ? Math.min(...located.map((foot) => foot[2])) : 0;
    const standing = located.map((foot): Point => [foot[0], foot[1], foot[2] - sinkMm]);
    travel.floor = pushByFeet(travel.floor, last.feet, standing);
    last = { feet: standing, atMs };

    const box = { ...leastBox };
    const known = new Map<Spot, Dot>();
    function dotOf(spot: Spot): Dot {
      let dot = known.get(spot);
      if (dot) return dot;
      const point = locate(spot, angles);
      // In whole millimetres, so that the body of a robot that walks level is not drawn again.
      known.set(spot, (dot = project(point, point[2] - Math.round(sinkMm))));
      widen(box, dot, margin);
      return dot;
    }
    const shadowOf = (spot: Spot): Dot => project(locate(spot, angles), 0);

    function pathOf({ kind, ink, shapes }: Layer): string {
      let path = '';
      shapes.forEach((shape) => {
        const dots = shape.map(ink === 'shadow' ? shadowOf : dotOf);
        if (kind === 'faces' && !facesCamera(dots)) return;
        path += `M${dots.map(({ x, y }) => `${x} ${y}`).join('L')}${kind === 'bars' ? '' : 'Z'}`;
      });
      return path;
    }

    const holes = wheels || feet.length > 0 ? holesOf(travel.floor, floorRadiusMm) : [];
    return {
      paths: layers.map(pathOf),
      floor: dotsPath(holes.map((hole) => project(hole))),
      pads: pads.map((pad) => ({ joint: Number(pad[0]), ...dotOf(pad[1]) })),
      box,
    };
  }

  // The view has a margin at rest, and widens only when a part comes within half of that.
  Object.assign(stage, draw({}).box);
  for (const point of room) widen(stage, project(point), 0);
  margin = Math.round((MARGIN_SHARE * (stage.bottom - stage.top)) / 2);
  widen(stage, { x: stage.left, y: stage.top }, 2 * margin);
  widen(stage, { x: stage.right, y: stage.bottom }, 2 * margin);
  return draw;
}

/** The joint nearest to a tap on a view of that size, if any is within a finger's reach. */
export function jointNear(
  { box, pads }: Sketch,
  { width, height }: { width: number; height: number },
  tap: Dot,
): number | null {
  const dpPerUnit = Math.min(width / (box.right - box.left), height / (box.bottom - box.top));
  const distancesDp = pads.map(({ x, y }) =>
    Math.hypot(
      width / 2 + (x - (box.left + box.right) / 2) * dpPerUnit - tap.x,
      height / 2 + (y - (box.top + box.bottom) / 2) * dpPerUnit - tap.y,
    ),
  );
  const leastDp = Math.min(...distancesDp);
  return leastDp <= REACH_DP ? pads[distancesDp.indexOf(leastDp)]!.joint : null;
}
