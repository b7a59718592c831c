import type { SliderScale } from './sliderScale';

export const LINE_DP = 2;
export const FILL_DP = 6;
export const TICK = { widthDp: 2, heightDp: 12 };
export const THUMB = { sizeDp: 24, edgeDp: 1.5 };
export const HOLE = { sizeDp: 9, edgeDp: 1 };
export const HELD_SCALE = 1.25;

export interface TrackProps {
  value: number;
  scale: SliderScale;
  origin: number | undefined;
  held: boolean;
  hollow: boolean;
}
