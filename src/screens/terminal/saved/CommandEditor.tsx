import { useState, type ReactElement } from 'react';
import { SavedCommandSchema, type CommandDraft } from '../../../model/savedCommand';
import { check } from '../../../support/check';
import { Button, Dialog, TextField } from '../../../ui';
import { DiscardDialog } from '../../forms/FormDialog';
import { useApi } from '../../useApi';

interface CommandEditorProps {
  command: CommandDraft;
  onClose(): void;
}

function faultIn(field: 'label' | 'text', value: string): string | null {
  const checked = check(SavedCommandSchema.entries[field], value);
  return checked.ok ? null : checked.reason;
}

export function CommandEditor({ command, onClose }: CommandEditorProps): ReactElement {
  const { terminal } = useApi();
  const [label, setLabel] = useState(command.label);
  const [text, setText] = useState(command.text);
  const [wasRefused, setWasRefused] = useState(false);
  const [isAsking, setAsking] = useState(false);

  async function save(): Promise<void> {
    if ((await terminal.save({ ...command, label: label.trim(), text })).ok) onClose();
    else setWasRefused(true);
  }

  const edited = label !== command.label || text !== command.text;
  const leave = edited ? () => setAsking(true) : onClose;

  return (
    <>
      <Dialog
        title={command.id ? 'Edit command' : 'New command'}
        onClose={leave}
        actions={
          <>
            <Button variant="quiet" label="Cancel" onPress={leave} />
            <Button variant="primary" label="Save" onPress={save} />
          </>
        }
      >
        <TextField
          label="Label"
          note="Shown on its button. It may be left empty."
          value={label}
          error={faultIn('label', label.trim())}
          onChangeText={setLabel}
          onSubmitEditing={save}
        />
        <TextField
          mono
          label="Text"
          note="Sent as if you had typed it."
          value={text}
          error={wasRefused || text !== '' ? faultIn('text', text) : null}
          onChangeText={setText}
          onSubmitEditing={save}
        />
      </Dialog>
      <DiscardDialog
        edited={edited}
        visible={isAsking}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
