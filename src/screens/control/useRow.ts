import type { ValueOf } from '../../client/types';
import { CENTRE_US } from '../../model/poses/pose';
import { useTopic } from '../useApi';

type Row = Omit<ValueOf<'control.rows'>[number], 'channel' | 'wasSetLast'>;

/** A new board's channels can arrive a frame before their rows. */
const UNTOUCHED: Row = {
  enabled: false,
  pulseUs: CENTRE_US,
  numberUs: CENTRE_US,
  positionKnown: false,
};

/** One field, so that a change of pulse renders no switch. */
export const useRow = <Field extends keyof Row>(channel: number, field: Field): Row[Field] =>
  useTopic('control.rows', (rows) => (rows[channel] ?? UNTOUCHED)[field]);
