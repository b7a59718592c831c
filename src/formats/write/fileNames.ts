import { oneLine } from '../faults';

/** Windows takes these for devices, whatever extension follows. */
const DEVICE_NAME = /^(con|prn|aux|nul|(?:com|lpt)[\d¹²³]|conin\$|conout\$) *(?=\.)/i;

export function linesFileName(sequenceName: string): string {
  const title = oneLine(sequenceName).replace(/[\\/:*?"<>|%#]+/g, '_');
  return `${title.replace(/^[. ]+/, '') || 'sequence'}.txt`.replace(DEVICE_NAME, '$1_');
}

/** The Arduino IDE takes only ASCII letters, digits and underscores, and no longer name. */
export function sketchFileName(sequenceName: string): string {
  const words = sequenceName.match(/[A-Za-z0-9]+/g) ?? ['sequence'];
  return `${words.join('_').slice(0, 63)}.ino`.replace(DEVICE_NAME, '$1_');
}
