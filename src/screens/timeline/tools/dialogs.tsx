import type { ReactElement } from 'react';
import * as v from 'valibot';
import { mapRange } from '../../../model/joints/scale';
import type { Span } from '../../../model/timeline/keyList';
import { KEY_TIME_RANGE_MS, type Sample } from '../../../model/timeline/keyPage';
import { numberWithin, wholeNumber } from '../../../support/check';
import type { Range } from '../../../support/range';
import { Row } from '../../../ui';
import { DraftNumber } from '../../forms/DraftNumber';
import { FormDialog } from '../../forms/FormDialog';
import { findFaults, numberIn, useForm } from '../../forms/useForm';
import { useWiring } from '../../useApi';
import { set, type Desk, type Lane } from '../desk';
import { laneScaleOf } from './laneScale';

interface Asking {
  desk: Desk;
  onClose(): void;
}

export function KeyDialog(
  props: Asking & { lane: Lane; saved: Sample; roomMs: Range },
): ReactElement {
  const { desk, lane, saved, roomMs, onClose } = props;
  const scale = laneScaleOf(lane.lane, useWiring());
  const schema = v.object({
    time: wholeNumber(
      'time',
      mapRange(roomMs, (byMs) => saved.atMs + byMs),
    ),
    value: numberWithin('value', mapRange(lane.range, scale.show)),
  });
  const numbersIn = ({ time, value }: Record<'time' | 'value', string>) => ({
    time: numberIn(time),
    value: numberIn(value),
  });
  const form = useForm(
    { time: String(saved.atMs), value: String(scale.show(saved.value)) },
    (draft) => findFaults(schema, numbersIn(draft)),
  );

  async function save(): Promise<boolean> {
    const { time, value } = numbersIn(form.draft);
    const byValue = value === scale.show(saved.value) ? 0 : scale.read(value) - saved.value;
    const isMoved = await desk.edit({ kind: 'shift', byMs: time - saved.atMs, byValue });
    if (isMoved) void desk.scrub(time);
    return isMoved;
  }

  return (
    <FormDialog title={`Key of ${lane.name}`} {...{ form, onClose }} onConfirm={save}>
      <Row wrap align="flex-start">
        <DraftNumber
          label={`Value (${scale.symbol})`}
          keyboardType="numeric"
          {...form.field('value')}
        />
        <DraftNumber label="Time (ms)" {...form.field('time')} />
      </Row>
    </FormDialog>
  );
}

export function RangeDialog({ desk, span, onClose }: Asking & { span: Span }): ReactElement {
  const spanIn = (draft: Record<keyof Span, string>): Span => ({
    fromMs: numberIn(draft.fromMs),
    toMs: numberIn(draft.toMs),
  });
  const form = useForm({ fromMs: String(span.fromMs), toMs: String(span.toMs) }, (draft) => {
    const schema = v.object({
      fromMs: wholeNumber('start', KEY_TIME_RANGE_MS),
      toMs: wholeNumber('end', { ...KEY_TIME_RANGE_MS, min: spanIn(draft).fromMs + 1 || 1 }),
    });
    return findFaults(schema, spanIn(draft));
  });
  function save(): boolean {
    set(desk.span, spanIn(form.draft));
    return true;
  }
  return (
    <FormDialog title="Range" {...{ form, onClose }} onConfirm={save}>
      <Row wrap align="flex-start">
        <DraftNumber label="From (ms)" {...form.field('fromMs')} />
        <DraftNumber label="To (ms)" {...form.field('toMs')} />
      </Row>
    </FormDialog>
  );
}
