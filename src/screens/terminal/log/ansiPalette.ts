type Rgb = readonly [number, number, number];

const MIN_CONTRAST = 4.5;

const NAMED: Record<string, Rgb> = {
  black: [0, 0, 0],
  red: [222, 56, 43],
  green: [40, 175, 80],
  yellow: [214, 160, 0],
  blue: [60, 125, 235],
  magenta: [190, 70, 200],
  cyan: [20, 170, 190],
  white: [205, 205, 205],
  'bright-black': [128, 128, 128],
  'bright-red': [255, 95, 85],
  'bright-green': [80, 220, 110],
  'bright-yellow': [250, 215, 70],
  'bright-blue': [115, 165, 255],
  'bright-magenta': [235, 120, 240],
  'bright-cyan': [70, 220, 235],
  'bright-white': [255, 255, 255],
};

/** A colour's name, `#rrggbb` or `rgb(r, g, b)`. */
function toRgb(color: string): Rgb {
  const isHex = color.startsWith('#');
  const [red = 0, green = 0, blue = 0] =
    NAMED[color] ??
    (color.match(isHex ? /\w\w/g : /\d+/g) ?? []).map((part) => parseInt(part, isHex ? 16 : 10));
  return [red, green, blue];
}

const toCss = (rgb: readonly number[]): string => `rgb(${rgb.join(', ')})`;

// As WCAG defines it.
function luminance([red, green, blue]: Rgb): number {
  const linear = (level: number): number =>
    level <= 10 ? level / 3294.6 : ((level / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

export function contrast(one: string, other: string): number {
  const ratio = (luminance(toRgb(one)) + 0.05) / (luminance(toRgb(other)) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export const ansiColor = (color: string): string => toCss(toRgb(color));

/** The device's colour, moved towards black or white only as far as it takes to be read. */
export function readableColor(color: string, background: string): string {
  const from = toRgb(color);
  const isDarkGround = contrast('bright-white', background) > contrast('black', background);
  const to = isDarkGround ? 255 : 0;
  for (let tenths = 0; ; tenths++) {
    const mixed = toCss(from.map((level) => Math.round(level + ((to - level) * tenths) / 10)));
    if (tenths === 10 || contrast(mixed, background) >= MIN_CONTRAST) return mixed;
  }
}
