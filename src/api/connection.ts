import type { Engine } from '../engine/createEngine';
import { topic } from './define';

export const connectionApi = ({ connection }: Engine) => ({
  session: topic(connection.sessionAtom),
});
