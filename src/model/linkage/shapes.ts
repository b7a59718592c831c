import type { Bone, Ink, Layer, Point, Spot } from './figure';

export const FORWARD: Point = [1, 0, 0];
export const BACK: Point = [-1, 0, 0];
export const LEFT: Point = [0, 1, 0];
export const RIGHT: Point = [0, -1, 0];
export const UP: Point = [0, 0, 1];
export const DOWN: Point = [0, 0, -1];

/** A flat shape, anticlockwise. */
export type Outline = (readonly [number, number])[];

/** By the axis that it faces along: an outline's two numbers, put at a depth on that axis. */
const PLANES = {
  x: (y: number, z: number, x: number): Point => [x, y, z],
  y: (z: number, x: number, y: number): Point => [x, y, z],
  z: (x: number, y: number, z: number): Point => [x, y, z],
};
type Axis = keyof typeof PLANES;

export const bone = (joint: number, parent: Bone | null, pivot: Point, axis: Point): Bone => ({
  joint,
  parent,
  pivot,
  axis,
});

export const spots = (on: Bone | null, ...points: Point[]): Spot[] =>
  points.map((at) => ({ on, at }));

export const padsAtPivots = (...bones: Bone[]): Record<number, Spot> =>
  Object.fromEntries(bones.map((on) => [on.joint, { on: on.parent, at: on.pivot }]));

export const circle = (u: number, v: number, radiusMm: number, corners = 20): Outline =>
  Array.from({ length: corners }, (_, index) => {
    const radians = (2 * Math.PI * index) / corners;
    return [u + radiusMm * Math.cos(radians), v + radiusMm * Math.sin(radians)];
  });

/** From (u0, v0) to (u1, v1), with `cutMm` off each corner. */
export function plate(u0: number, v0: number, u1: number, v1: number, cutMm = 0): Outline {
  const corners: Outline = [
    [u0, v0 + cutMm],
    [u0 + cutMm, v0],
    [u1 - cutMm, v0],
    [u1, v0 + cutMm],
    [u1, v1 - cutMm],
    [u1 - cutMm, v1],
    [u0 + cutMm, v1],
    [u0, v1 - cutMm],
  ];
  return cutMm > 0 ? corners : corners.filter((_, index) => index % 2 === 0);
}

export const flat = (on: Bone | null, outline: Outline, axis: Axis, atMm: number): Spot[] =>
  outline.map(([u, v]) => ({ on, at: PLANES[axis](u, v, atMm) }));

export const bars = (ink: Ink, widthMm: number, ...shapes: Spot[][]): Layer => ({
  kind: 'bars',
  ink,
  widthMm,
  shapes,
});

/** Their edge, which rounds their corners. */
const EDGE_MM = 3;

export const patches = (ink: Ink, ...shapes: Spot[][]): Layer => ({
  kind: 'patches',
  ink,
  widthMm: EDGE_MM,
  shapes,
});

/** A solid between two convex outlines with equally many corners: shaded sides, and light ends. */
export function between(
  back: Spot[],
  front: Spot[],
  inks: [Ink, Ink] = ['shade', 'light'],
): Layer[] {
  const sides = back.map((spot, index) => {
    const next = (index + 1) % back.length;
    return [spot, back[next]!, front[next]!, front[index]!];
  });
  return [
    { kind: 'faces', ink: inks[0], widthMm: EDGE_MM, shapes: sides },
    { kind: 'faces', ink: inks[1], widthMm: EDGE_MM, shapes: [[...back].reverse(), front] },
  ];
}

export const solid = (
  on: Bone | null,
  outline: Outline,
  [axis, fromMm, toMm]: [Axis, number, number],
  inks?: [Ink, Ink],
): Layer[] => between(flat(on, outline, axis, fromMm), flat(on, outline, axis, toMm), inks);
