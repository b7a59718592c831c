import type { ReactElement } from 'react';
import { nameOfJoint } from '../../../model/joints/joint';
import { steerableChannels, targetsOf } from '../../../model/joints/wiring';
import { Checkbox, report, Row, Text, TextField, useIsCramped } from '../../../ui';
import { DraftNumber } from '../../forms/DraftNumber';
import { FormDialog } from '../../forms/FormDialog';
import { numberIn, useForm } from '../../forms/useForm';
import { useApi, useWiring } from '../../useApi';
import type { SelectionFormProps } from './rangeDialogs';
import { draftOf, findDraftFaults, stepOf } from './stepDraft';
import { TimingFields } from './TimingFields';

const NAME_WIDTH = { flexGrow: 4, flexBasis: 180 };
const WARNING = { flexGrow: 1, flexShrink: 1, flexBasis: 160, alignSelf: 'center' } as const;

export function StepDialog(props: SelectionFormProps & { isGone: boolean }): ReactElement {
  const { selected, stepCount, isGone, onClose } = props;
  const { id, stepId, index, step, poseName } = selected;
  const { sequences } = useApi();
  const wiring = useWiring();
  const form = useForm(draftOf(selected, wiring), (draft) =>
    findDraftFaults(draft, step, wiring, isGone ? Math.max(stepCount, index) + 1 : stepCount),
  );
  const { draft, faults } = form;
  const pulseWidth = { width: useIsCramped() ? '48%' : '31%' } as const;
  const steerable = steerableChannels(wiring).map(({ joint }) => joint);
  const shown = new Set(
    [...steerable, ...targetsOf(step.pose, wiring)].map(({ channel }) => channel),
  );

  async function save(): Promise<boolean> {
    if (!form.edited && !isGone) return true;
    if (!form.validate()) return false;
    const place = numberIn(draft.place) - 1;
    const options = { toIndex: place === index ? null : place, retimesAll: draft.retimesAll };
    const typed = stepOf(draft, step, wiring);
    const saving = isGone
      ? sequences.insertStep(id, place, typed)
      : sequences.rewriteStep({ id, stepId }, typed, options);
    return report(await saving);
  }

  const warning = Object.values(faults).some(Boolean)
    ? 'Not saved. Correct the fields that are marked.'
    : isGone && 'This step was deleted elsewhere. Save puts it back.';
  const aside = warning && (
    <Text variant="note" color="danger" style={WARNING}>
      {warning}
    </Text>
  );

  return (
    <FormDialog
      title={`Step ${index + 1}`}
      form={{ edited: form.edited }}
      {...{ aside, onClose }}
      onConfirm={save}
    >
      <Row wrap align="flex-start">
        <TextField
          label="Step name"
          placeholder="Reach, Grip…"
          {...form.field('name')}
          style={NAME_WIDTH}
        />
        <DraftNumber label="Place" {...form.field('place')} />
      </Row>
      <TimingFields form={form} />
      <Checkbox
        label="Give every step these times and this easing"
        value={draft.retimesAll}
        onChange={(retimesAll) => form.update({ retimesAll })}
      />
      {poseName ? (
        <Checkbox
          label={`Linked to "${poseName}"`}
          note="It follows that pose. Untick to give it positions of its own."
          value={draft.isLinked}
          onChange={(isLinked) => form.update({ isLinked })}
        />
      ) : null}
      {!draft.isLinked && (
        <>
          <Text variant="note">
            Positions, in {wiring.unit === 'board' ? wiring.scale.symbol : wiring.unit}. A channel
            left empty stays where it is.
          </Text>
          <Row wrap align="flex-end">
            {[...shown]
              .sort((a, b) => a - b)
              .map((channel) => (
                <DraftNumber
                  key={channel}
                  label={nameOfJoint(wiring.jointAt(channel))}
                  value={draft.pulses[channel] ?? ''}
                  error={faults[channel]}
                  keyboardType={wiring.unit === 'board' ? 'number-pad' : 'numeric'}
                  onChangeText={(text) =>
                    form.update({ pulses: { ...draft.pulses, [channel]: text } })
                  }
                  style={pulseWidth}
                />
              ))}
          </Row>
        </>
      )}
    </FormDialog>
  );
}
