import { useState, type ReactElement } from 'react';
import { steerableChannels, targetsOf } from '../../../model/wiring';
import { EASINGS } from '../../../model/sequence';
import { Button, Checkbox, Choice, report, Row, Text, TextField } from '../../../ui';
import { DraftNumber } from '../../forms/DraftNumber';
import { FormDialog } from '../../forms/FormDialog';
import { numberIn, useForm } from '../../forms/useForm';
import { useApi, useWiring } from '../../useApi';
import type { EditorProps } from '../editor/editorProps';
import { EASING_LABELS } from '../sequenceWords';
import { draftOf, findDraftFaults, stepOf } from './stepDraft';

const EASING_OPTIONS = EASINGS.map((value) => ({ value, label: EASING_LABELS[value] }));
const NAME_WIDTH = { flexGrow: 4, flexBasis: 180 };
const PULSE_WIDTH = { width: 104 };

interface StepDialogProps {
  selected: NonNullable<EditorProps['sequence']['selected']>;
  stepCount: number;
  onClose(): void;
}

export function StepDialog({ selected, stepCount, onClose }: StepDialogProps): ReactElement {
  // As it was when opened, so that another page's edit does not count as typed here.
  const [{ id, stepId, index, step }] = useState(selected);
  const { sequences } = useApi();
  const wiring = useWiring();
  const form = useForm(draftOf(step, index, wiring), (draft) =>
    findDraftFaults(draft, wiring, stepCount),
  );
  const { draft, faults } = form;
  const steerable = steerableChannels(wiring).map(({ joint }) => joint);
  const shown = new Set(
    [...steerable, ...targetsOf(step.pose, wiring)].map(({ channel }) => channel),
  );

  async function save(): Promise<void> {
    if (!form.edited) return onClose();
    if (!form.validate()) return;
    const place = numberIn(draft.place) - 1;
    const options = { toIndex: place === index ? null : place, retimesAll: draft.retimesAll };
    if (report(await sequences.rewriteStep({ id, stepId }, stepOf(draft, wiring), options)))
      onClose();
  }

  const actions = (
    <Row fill>
      <Text variant="note" color="danger" style={NAME_WIDTH}>
        {Object.values(faults).some(Boolean) && 'Not saved. Correct the fields that are marked.'}
      </Text>
      <Button variant="primary" label="Save" onPress={save} />
    </Row>
  );

  return (
    <FormDialog title={`Step ${index + 1}`} edited={form.edited} {...{ actions, onClose }}>
      <Row wrap align="flex-start">
        <TextField
          label="Step name"
          placeholder="Reach, Grip…"
          {...form.field('name')}
          style={NAME_WIDTH}
        />
        <DraftNumber label="Place" {...form.field('place')} />
      </Row>
      <Row wrap align="flex-start">
        <DraftNumber label="Move time, ms" {...form.field('moveMs')} />
        <DraftNumber label="Then hold, ms" {...form.field('holdMs')} />
      </Row>
      <Choice
        label="Easing"
        options={EASING_OPTIONS}
        value={draft.easing}
        onChange={(easing) => form.update({ easing })}
      />
      <Checkbox
        label="Give every step these times and this easing"
        value={draft.retimesAll}
        onChange={(retimesAll) => form.update({ retimesAll })}
      />
      <Text variant="note">
        Positions, in {wiring.unit === 'board' ? wiring.scale.symbol : wiring.unit}. A channel left
        empty stays where it is.
      </Text>
      <Row wrap align="flex-end">
        {[...shown]
          .sort((a, b) => a - b)
          .map((channel) => (
            <DraftNumber
              key={channel}
              label={wiring.channels.get(channel)?.joint.name || `Channel ${channel}`}
              value={draft.pulses[channel] ?? ''}
              error={faults[channel]}
              onChangeText={(text) => form.update({ pulses: { ...draft.pulses, [channel]: text } })}
              style={PULSE_WIDTH}
            />
          ))}
      </Row>
    </FormDialog>
  );
}
