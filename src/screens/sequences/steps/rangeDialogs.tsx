import { type ReactElement } from 'react';
import * as v from 'valibot';
import { StepSchema, StretchSchema } from '../../../model/sequences/sequence';
import { wholeNumber } from '../../../support/check';
import { Choice, report, Row } from '../../../ui';
import { DraftNumber } from '../../forms/DraftNumber';
import { FormDialog } from '../../forms/FormDialog';
import { findFaults, numberIn, useForm } from '../../forms/useForm';
import { useApi } from '../../useApi';
import type { EditorProps, Selected } from '../editor/editorProps';
import { describeRange } from '../sequenceWords';
import { timingDraftOf, timingOf } from './stepDraft';
import { TimingFields } from './TimingFields';
import { useSelectIndexes } from './useSelectIndexes';

const WAYS = [
  { value: 'stretch', label: 'Stretch' },
  { value: 'same', label: 'Same for each' },
];

export interface SelectionFormProps {
  /** As it was when the form opened, so that another page's edit does not count as typed here. */
  selected: Selected;
  stepCount: number;
  onClose(): void;
}

export function RetimeDialog({ selected, onClose }: SelectionFormProps): ReactElement {
  const { stretchSteps, retimeSteps } = useApi().sequences;
  const saved = {
    way: 'stretch',
    lengthMs: String(selected.durationMs),
    ...timingDraftOf(selected.step),
  };
  const form = useForm(saved, (draft) =>
    draft.way === 'stretch'
      ? findFaults(v.object({ lengthMs: StretchSchema }), { lengthMs: numberIn(draft.lengthMs) })
      : findFaults(StepSchema, { ...timingOf(draft), pose: {} }),
  );
  const { draft } = form;
  const retime = () =>
    draft.way === 'stretch'
      ? stretchSteps(selected, numberIn(draft.lengthMs)).then(report)
      : retimeSteps(selected, timingOf(draft)).then(report);

  return (
    <FormDialog
      title={describeRange(selected)}

      onConfirm={retime}
      {...{ form, onClose }}
    >
      <Choice
        hideLabel
        label="How to retime"
        options={WAYS}
        value={draft.way}
        onChange={(way) => form.update({ way })}
      />
      {draft.way === 'stretch' ? (
        <Row>
          <DraftNumber
            label="Length in all, ms"
            note="Their moves and holds keep their proportions."
            {...form.field('lengthMs')}
          />
        </Row>
      ) : (
        <TimingFields form={form} />
      )}
    </FormDialog>
  );
}

export function PlaceDialog({ selected, stepCount, onClose }: SelectionFormProps): ReactElement {
  const { placeSteps } = useApi().sequences;
  const schema = v.object({
    place: wholeNumber('place', { min: 1, max: stepCount - selected.count + 1 }),
  });
  const form = useForm({ place: String(selected.index + 1) }, ({ place }) =>
    findFaults(schema, { place: numberIn(place) }),
  );
  const place = () => placeSteps(selected, numberIn(form.draft.place) - 1).then(report);
  return (
    <FormDialog
      title={describeRange(selected)}

      onConfirm={place}
      {...{ form, onClose }}
    >
      <Row>
        <DraftNumber label="The first becomes step" {...form.field('place')} />
      </Row>
    </FormDialog>
  );
}

/** For a range whose ends are too far apart to scroll between. */
export function SelectDialog({
  sequence,
  select,
  onClose,
}: EditorProps & { onClose(): void }): ReactElement {
  const { id, stepCount, selected } = sequence;
  const selectIndexes = useSelectIndexes(id, select);
  const number = wholeNumber('step', { min: 1, max: stepCount });
  const last = selected && selected.count > 1 ? selected.index + selected.count : stepCount;
  const form = useForm({ first: String((selected?.index ?? 0) + 1), last: String(last) }, (draft) =>
    findFaults(v.object({ first: number, last: number }), {
      first: numberIn(draft.first),
      last: numberIn(draft.last),
    }),
  );
  const confirm = () =>
    selectIndexes(numberIn(form.draft.first) - 1, numberIn(form.draft.last) - 1).then(report);
  return (
    <FormDialog
      title="Select steps"
      confirmLabel="Select"
      onConfirm={confirm}
      {...{ form, onClose }}
    >
      <Row align="flex-start">
        <DraftNumber label="From step" {...form.field('first')} />
        <DraftNumber label="To step" {...form.field('last')} />
      </Row>
    </FormDialog>
  );
}
