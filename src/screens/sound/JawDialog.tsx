import { mapValues } from 'es-toolkit/object';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { mapRange } from '../../model/joints/scale';
import { looksLikeJaw, usualEndsOf } from '../../model/sound/jaw';
import { numberWithin } from '../../support/check';
import { clamp } from '../../support/range';
import { Button, Column, Dialog, ListRow, report, Row, Text } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { FormDialog } from '../forms/FormDialog';
import { findFaults, numberIn, useForm } from '../forms/useForm';
import { set, type DeskProps, type Lane } from '../timeline/desk';
import { laneScaleOf } from '../timeline/tools/laneScale';
import { useApi, useWiring } from '../useApi';

export function JawDialog({
  desk,
  opened,
  onClose,
}: DeskProps & { onClose(): void }): ReactElement {
  const lanes = opened.lanes.filter(({ turnsWheels }) => !turnsWheels);
  const [jaw, setJaw] = useState(lanes.find(({ name }) => looksLikeJaw(name)));
  if (jaw) return <EndsDialog {...{ desk, jaw, onClose }} onChange={() => setJaw(undefined)} />;
  return (
    <Dialog flush title="Which is the jaw?" onClose={onClose}>
      {lanes.map((one) => (
        <ListRow key={one.lane} title={one.name} onPress={() => setJaw(one)} />
      ))}
    </Dialog>
  );
}

interface EndsDialogProps extends Pick<DeskProps, 'desk'> {
  jaw: Lane;
  onChange(): void;
  onClose(): void;
}

function EndsDialog({ desk, jaw, onChange, onClose }: EndsDialogProps): ReactElement {
  const { sounds } = useApi();
  const scale = laneScaleOf(jaw.lane, useWiring());
  const EndSchema = numberWithin('value', mapRange(jaw.range, scale.show));
  const form = useForm(
    mapValues(usualEndsOf(jaw), (value) => String(scale.show(value))),
    (draft) => findFaults(v.record(v.string(), EndSchema), mapValues(draft, numberIn)),
  );

  async function write(): Promise<boolean> {
    // What is shown for a limit is rounded, and may read as a hair beyond it.
    const ends = mapValues(form.draft, (text) => clamp(scale.read(numberIn(text)), jaw.range));
    const isWritten = report(await sounds.writeJaw(desk.id, jaw.lane, ends));
    if (isWritten) set(desk.lane, jaw.lane);
    return isWritten;
  }

  return (
    <FormDialog
      title="Jaw from sound"
      confirmLabel="Write the lane"
      {...{ form, onClose }}
      onConfirm={write}
    >
      <Row>
        <Column fill>
          <Text variant="strong">{jaw.name}</Text>
        </Column>
        <Button variant="quiet" label="Another lane" onPress={onChange} />
      </Row>
      <Row align="flex-start">
        <DraftNumber
          label={`Closed (${scale.symbol})`}
          keyboardType="numeric"
          {...form.field('closed')}
        />
        <DraftNumber
          label={`Open (${scale.symbol})`}
          keyboardType="numeric"
          {...form.field('open')}
        />
      </Row>
      <Text variant="note">
        The louder the sound, the wider it opens. The new keys replace the lane's own, and you can
        edit or undo them.
      </Text>
    </FormDialog>
  );
}
