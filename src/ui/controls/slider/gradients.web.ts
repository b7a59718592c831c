import { PixelRatio } from 'react-native';
import type { Theme } from '../../theme/themes';
import { HOLE, THUMB } from './sliderLook';

/** The clear stop is never drawn. Without it Chromium would sort the layers as the opaque area changed. */
export const solid = (color: string): string => `linear-gradient(${color} 100%, transparent 0)`;

export function thumbImage(colors: Theme['colors'], hollow: boolean, zoom: number): string {
  const rings: [color: string, radiusDp: number][] = [
    [colors.surface, HOLE.sizeDp / 2 - HOLE.edgeDp],
    [colors.padEdge, HOLE.sizeDp / 2],
    [hollow ? colors.surface : colors.pad, THUMB.sizeDp / 2 - THUMB.edgeDp],
    [colors.padEdge, THUMB.sizeDp / 2],
  ];
  // Each colour fades to the next over one of the screen's pixels.
  const fadeDp = 0.5 / PixelRatio.get();
  const stops = rings.map(([color, radiusDp], index) => {
    const next = rings[index + 1]?.[0] ?? 'transparent';
    return `${color} ${zoom * radiusDp - fadeDp}px, ${next} ${zoom * radiusDp + fadeDp}px`;
  });
  return `radial-gradient(circle, ${stops.join(', ')})`;
}
