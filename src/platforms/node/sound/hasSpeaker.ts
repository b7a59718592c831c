import { devices } from '@audio/speaker';
import { access, constants, readdir } from 'node:fs/promises';
import { attempt } from '../../../support/result';

/** Where the library plays, without a word, when it finds nothing else. */
const NULL_DEVICE = 'NULL Playback Device';

/** On Linux, sound goes to a server, or to a card that this user may write to. */
async function hasLinuxOutput(): Promise<boolean> {
  const { PULSE_SERVER, XDG_RUNTIME_DIR } = process.env;
  const cards = await readdir('/dev/snd').catch(() => []);
  const outlets = [
    `${XDG_RUNTIME_DIR}/pulse/native`,
    '/run/pulse/native',
    ...cards.filter((name) => /^pcm.*p$/.test(name)).map((name) => `/dev/snd/${name}`),
  ];
  const found = await attempt(Promise.any(outlets.map((path) => access(path, constants.W_OK))));
  return found.ok || Boolean(PULSE_SERVER);
}

export async function hasSpeaker(): Promise<boolean> {
  if (process.platform === 'linux') return hasLinuxOutput();
  return !(await devices()).some(({ name }) => name === NULL_DEVICE);
}
