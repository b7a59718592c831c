import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const NAMED: Record<string, string> = {
  black: '#000000',
  red: '#de382b',
  green: '#28af50',
  yellow: '#d6a000',
  blue: '#3c7deb',
  magenta: '#be46c8',
  cyan: '#14aabe',
  white: '#cdcdcd',
  'bright-black': '#808080',
  'bright-red': '#ff5f55',
  'bright-green': '#50dc6e',
  'bright-yellow': '#fad746',
  'bright-blue': '#73a5ff',
  'bright-magenta': '#eb78f0',
  'bright-cyan': '#46dceb',
  'bright-white': '#ffffff',
};

export const ansiColor = (color: string): string => NAMED[color] ?? color;

function makeReadable(color: string, background: string): string {
  const ground = colord(ansiColor(background));
  const step = ground.contrast('#fff') > ground.contrast('#000') ? 0.05 : -0.05;
  let ink = colord(ansiColor(color));
  while (!ink.isReadable(ground)) ink = colord(ink.lighten(step).toRgb());
  return ink.toRgbString();
}

/** A device can name sixteen million colours. */
const MOST_REMEMBERED = 256;
const remembered = new Map<string, string>();

/** The device's colour, moved towards black or white only as far as it takes to be read. */
export function readableColor(color: string, background: string): string {
  const key = `${color} ${background}`;
  const readable = remembered.get(key) ?? makeReadable(color, background);
  if (remembered.size === MOST_REMEMBERED) remembered.clear();
  remembered.set(key, readable);
  return readable;
}
