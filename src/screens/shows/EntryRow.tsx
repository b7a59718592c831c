import { useState, type ReactElement, type ReactNode } from 'react';
import { mapRange } from '../../model/joints/scale';
import { check, numberWithin } from '../../support/check';
import type { Range } from '../../support/range';
import type { Result } from '../../support/result';
import { Button, ListRow, report, Row } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { FormDialog } from '../forms/FormDialog';
import { numberIn, useForm } from '../forms/useForm';
import { useUndoable } from '../useApi';

interface EntryProps {
  /** Undefined once its sequence has been deleted. */
  name: string | undefined;
  note: string;
  trailing?: ReactNode;
  time: { label: string; valueMs: number; rangeMs: Range };
  onSave(valueMs: number): Promise<Result<unknown>>;
  onRemove(): Promise<Result<number>>;
}

const DELETED = 'Deleted sequence';

/** One of a show's sequences. A tap opens the one time that it has. */
export function EntryRow(props: EntryProps): ReactElement {
  const { name, note, trailing } = props;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        {...{ note, trailing }}
        title={name ?? DELETED}
        danger={!name}
        onPress={() => setOpen(true)}
      />
      {isOpen && <EntryDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function EntryDialog(props: EntryProps & { onClose(): void }): ReactElement {
  const { name = DELETED, time, onSave, onRemove, onClose } = props;
  const showUndoable = useUndoable();
  const schema = numberWithin(
    'time',
    mapRange(time.rangeMs, (ms) => ms / 1000),
  );
  const form = useForm({ seconds: String(time.valueMs / 1000) }, ({ seconds }) => {
    const checked = check(schema, numberIn(seconds));
    return checked.ok ? {} : { seconds: checked.reason };
  });

  const save = () => onSave(Math.round(1000 * numberIn(form.draft.seconds))).then(report);

  async function remove(): Promise<void> {
    onClose();
    showUndoable(await onRemove(), `Took "${name}" out of the show`);
  }

  const aside = <Button variant="danger" label="Take out" onPress={remove} />;
  return (
    <FormDialog confirmsOnEnter title={name} {...{ form, aside, onClose }} onConfirm={save}>
      <Row>
        <DraftNumber label={time.label} keyboardType="decimal-pad" {...form.field('seconds')} />
      </Row>
    </FormDialog>
  );
}
