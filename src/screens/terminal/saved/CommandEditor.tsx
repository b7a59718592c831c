import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import {
  SavedCommandSchema,
  type CommandDraft,
  type InputMode,
} from '../../../model/terminal/savedCommand';
import { check } from '../../../support/check';
import type { Result } from '../../../support/result';
import { Choice, NumberField, TextField } from '../../../ui';
import { FormDialog } from '../../forms/FormDialog';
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

  async function save(): Promise<boolean> {
    const saved = await terminal.save({ ...draft, label: label.trim() });
    setWasRefused(!saved.ok);
    return saved.ok;
  }

  function setRepeat(typed: number): Result<unknown> {
    const checked = check(SavedCommandSchema.entries.repeatMs, typed);
    if (checked.ok) edit({ repeatMs: typed });
    return checked;
  }

  return (
    <FormDialog
      confirmsOnEnter
      title={command.id ? 'Edit command' : 'New command'}
      form={{ edited: !isEqual(draft, command) }}
      onConfirm={save}
      onClose={onClose}
    >
      <TextField
        label="Label"
        note="Shown on its button. It may be left empty."
        value={label}
        error={faultIn('label', label.trim())}
        onChangeText={(label) => edit({ label })}
      />
      <TextField
        mono
        label="Text"
        multiline
        submitBehavior="submit"
        value={text}
        error={wasRefused || text !== '' ? faultIn('text', text) : null}
        onChangeText={(text) => edit({ text })}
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
    </FormDialog>
  );
}
