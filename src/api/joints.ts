import type { Engine } from '../engine/createEngine';
import { topic } from './define';

export const jointsApi = ({ joints, library }: Engine) => ({
  wiring: topic({
    read: () => ({ board: joints.wiring().profile, joints: library.channels.all() }),
    on: [joints.wiringAtom],
  }),
});
