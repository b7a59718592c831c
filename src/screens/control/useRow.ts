import { useMemo } from 'react';
import type { ValueOf } from '../../client/types';
import type { WiredJoint } from '../../model/joints/wiring';
import { CENTRE_US } from '../../model/poses/pose';
import { derive, type Changing } from '../../support/changing';
import { useChangingTopic, useTopic } from '../useApi';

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

/** In the joint's unit. */
export function useRowValue(
  { joint: { channel }, scale }: WiredJoint,
  field: 'pulseUs' | 'numberUs',
): Changing<number> {
  const rows = useChangingTopic('control.rows');
  return useMemo(() => {
    const pulseUs = derive(rows, (all) => (all[channel] ?? UNTOUCHED)[field]);
    return derive(pulseUs, scale.show);
  }, [rows, channel, field, scale]);
}
