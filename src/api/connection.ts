import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { LineSettingsSchema } from '../model/settings';
import { command, patchOf, topic } from './define';

const FramingSchema = patchOf(LineSettingsSchema, ['baud', 'dataBits', 'parity', 'stopBits']);

export const connectionApi = ({ connection, hints }: Engine) => ({
  session: topic(connection.sessionAtom),
  devices: topic(connection.devicesAtom),
  match: topic(connection.matchAtom),
  mayLackPower: topic(hints.mayLackPowerAtom),
  offeredBoard: topic(hints.offeredBoardAtom),

  /** By the id of one of `devices`: a client cannot name a path. Null picks the obvious one. */
  connect: command([v.nullable(v.string())], (id) => connection.connect(id ?? undefined)),
  disconnect: command([], connection.disconnect),
  configure: command([FramingSchema], connection.setLine),
  keepBoard: command([], connection.keepBoard),
  dismissPowerHint: command([], hints.dismissPowerHint),
  dismissOffer: command([], hints.dismissOffer),
});
