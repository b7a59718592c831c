import { useStore } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { titleOf, type CommandDraft, type SavedCommand } from '../../../model/savedCommand';
import { Button, Dialog, EmptyState, IconButton, ListRow, report, showToast } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { draftAtom } from '../viewAtoms';
import { CommandEditor } from './CommandEditor';

export function SavedCommandsDialog({ onClose }: { onClose(): void }): ReactElement {
  const { terminal } = useApi();
  const store = useStore();
  const commands = useTopic('terminal.saved');
  const [editing, setEditing] = useState<CommandDraft | null>(null);

  function remove(command: SavedCommand): void {
    void terminal.remove(command);
    const onPress = (): void => void terminal.save(command).then(report);
    showToast('Command deleted', { label: 'Undo', onPress });
  }

  if (editing) return <CommandEditor command={editing} onClose={() => setEditing(null)} />;
  const add = (): void => setEditing({ label: '', text: store.get(draftAtom) });
  return (
    <Dialog
      flush
      title="Saved commands"
      onClose={onClose}
      actions={<Button variant="primary" icon={Plus} label="Add command" onPress={add} />}
    >
      {commands.map((command) => (
        <ListRow
          key={command.id}
          title={titleOf(command)}
          note={command.label ? command.text : undefined}
          monoNote
          trailing={
            <>
              <IconButton
                icon={Pencil}
                label={`Edit ${titleOf(command)}`}
                onPress={() => setEditing(command)}
              />
              <IconButton
                icon={Trash2}
                label={`Delete ${titleOf(command)}`}
                onPress={() => remove(command)}
              />
            </>
          }
        />
      ))}
      {commands.length === 0 && (
        <EmptyState
          icon={Bookmark}
          title="No saved commands"
          message="Each one that you add becomes a button above the input line."
        />
      )}
    </Dialog>
  );
}
