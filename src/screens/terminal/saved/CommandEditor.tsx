import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import {
  SavedCommandSchema,
  type CommandDraft,
  type InputMode,
} from '../../../model/terminal/savedCommand';
import { check } from '../../../support/check';
import type { Result } from '../../../support/result';
import { Button, Choice, Dialog, NumberField, TextField } from '../../../ui';
import { DiscardDialog } from '../../forms/FormDialog';
import { useApi } from '../../useApi';
import { ModeChoice } from '../ModeChoice';
import { ENDINGS } from '../words';

type EditedCommand = CommandDraft & { mode: InputMode };

interface CommandEditorProps {
  command: EditedCommand;
  onClose(): void;
}

function faultIn(field: 'label' | 'text', value: string): string | null {
  const checked = check(SavedCommandSchema.entries[field], value);
  return checked.ok ? null : checked.reason;
}

export function CommandEditor({ command, onClose }: CommandEditorProps): ReactElement {
  const { terminal } = useApi();
  const [draft, setDraft] = useState(command);
  const { label, text, mode, lineEnding, repeatMs } = draft;
  const edit = (change: Partial<EditedCommand>): void => setDraft((now) => ({ ...now, ...change }));
  const [wasRefused, setWasRefused] = useState(false);
  const [isAsking, setAsking] = useState(false);

  async function save(): Promise<void> {
    if ((await terminal.save({ ...draft, label: label.trim() })).ok) onClose();
    else setWasRefused(true);
  }

  function setRepeat(typed: number): Result<unknown> {
    const checked = check(SavedCommandSchema.entries.repeatMs, typed);
    if (checked.ok) edit({ repeatMs: typed });
    return checked;
  }

  const edited = !isEqual(draft, command);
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
          onChangeText={(label) => edit({ label })}
          onSubmitEditing={save}
        />
        <TextField
          mono
          label="Text"
          multiline
          submitBehavior="submit"
          value={text}
          error={wasRefused || text !== '' ? faultIn('text', text) : null}
          onChangeText={(text) => edit({ text })}
          onSubmitEditing={save}
        />
        <ModeChoice value={mode} onChange={(mode) => edit({ mode })} />
        <Choice
          label="Line ending"
          options={ENDINGS}
          value={mode === 'hex' ? 'none' : lineEnding}
          disabled={mode === 'hex'}
          onChange={(lineEnding) => edit({ lineEnding })}
        />
        <NumberField
          label="Repeat every, ms"
          placeholder="Send once"
          value={repeatMs}
          onCommit={setRepeat}
          onClear={() => edit({ repeatMs: null })}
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
