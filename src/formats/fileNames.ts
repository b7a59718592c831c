import { oneLine } from './oneLine';

export const RIG_FILE_NAME = 'servo-rig.json';

export function linesFileName(sequenceName: string): string {
  const title = oneLine(sequenceName)
    .replace(/[\\/:*?"<>|%#]+/g, '_')
    .replace(/^[. ]+/, '');
  return `${title || 'sequence'}.txt`;
}

/** The Arduino IDE takes only ASCII letters, digits and underscores, and no longer name. */
export function sketchFileName(sequenceName: string): string {
  const words = sequenceName.match(/[A-Za-z0-9]+/g) ?? ['sequence'];
  return `${words.join('_').slice(0, 63)}.ino`;
}
