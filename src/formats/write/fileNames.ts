import { FIRST_ROBOT_NAME } from '../../model/settings';
import { oneLine } from '../faults';

/** Windows takes these for devices, whatever extension follows. */
const DEVICE_NAME = /^(con|prn|aux|nul|(?:com|lpt)[\d¹²³]|conin\$|conout\$) *(?=\.)/i;

/** For a robot that has not been given a name. */
export const USUAL_RIG_TITLE = 'servo-rig';

function fileNameOf(wanted: string, otherwise: string, extension: string): string {
  const title = oneLine(wanted).replace(/[\\/:*?"<>|%#]+/g, '_');
  return `${title.replace(/^[. ]+/, '') || otherwise}.${extension}`.replace(DEVICE_NAME, '$1_');
}

export const linesFileName = (sequenceName: string): string =>
  fileNameOf(sequenceName, 'sequence', 'txt');

export const rigFileName = (robotName: string): string =>
  fileNameOf(robotName === FIRST_ROBOT_NAME ? '' : robotName, USUAL_RIG_TITLE, 'json');

/** The Arduino IDE takes only ASCII letters, digits and underscores, and no longer name. */
export function sketchFileName(sequenceName: string): string {
  const words = sequenceName.match(/[A-Za-z0-9]+/g) ?? ['sequence'];
  return `${words.join('_').slice(0, 63)}.ino`.replace(DEVICE_NAME, '$1_');
}
