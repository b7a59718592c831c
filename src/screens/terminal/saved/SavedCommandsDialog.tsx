import { useStore } from 'jotai';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import {
  titleOf,
  type CommandDraft,
  type SavedCommand,
} from '../../../model/terminal/savedCommand';
import { searchByName } from '../../../model/names';
import {
  Button,
  Dialog,
  EmptyState,
  Gradually,
  IconButton,
  ListRow,
  report,
  showToast,
} from '../../../ui';
import { Found, useFinder } from '../../shelves/finding';
import { useApi, useTopic } from '../../useApi';
import { draftAtom, modeAtom } from '../viewAtoms';
import { CommandEditor } from './CommandEditor';

const PAGE_LENGTH = 50;
const NEW_COMMAND = { label: '', mode: null, lineEnding: null, repeatMs: null, order: null };

export function SavedCommandsDialog({ onClose }: { onClose(): void }): ReactElement {
  const { terminal } = useApi();
  const store = useStore();
  const commands = useTopic('terminal.saved');
  const finder = useFinder(PAGE_LENGTH);
  const found = searchByName(
    commands.map((command, index) => ({ name: titleOf(command), command, index })),
    finder.query,
  );
  const [editing, setEditing] = useState<CommandDraft | null>(null);
  const [isOrdering, setOrdering] = useState(false);
  const settings = useTopic('app.settings');

  function remove(command: SavedCommand): void {
    void terminal.remove(command);
    const onPress = (): void => void terminal.save(command).then(report);
    showToast('Command deleted', { label: 'Undo', onPress });
  }

  if (editing) {
    const mode = editing.mode ?? store.get(modeAtom);
    const lineEnding = editing.lineEnding ?? settings.lineEnding;
    return (
      <CommandEditor command={{ ...editing, mode, lineEnding }} onClose={() => setEditing(null)} />
    );
  }
  const add = (): void => setEditing({ ...NEW_COMMAND, text: store.get(draftAtom) });
  return (
    <Dialog
      flush
      title="Saved commands"
      onClose={onClose}
      actions={
        <>
          {commands.length > 1 && (
            <Button
              variant="quiet"
              label={isOrdering ? 'Done' : 'Reorder'}
              onPress={() => setOrdering(!isOrdering)}
            />
          )}
          <Button variant="primary" icon={Plus} label="Add command" onPress={add} />
        </>
      }
    >
      <Found finder={finder} noun="command" total={commands.length} foundCount={found.length}>
        <Gradually rowDp={52}>
          {found.slice(0, finder.count).map(({ command, index }) => (
            <ListRow
              key={command.id}
              title={titleOf(command)}
              note={command.label ? command.text : undefined}
              monoNote
              trailing={
                isOrdering ? (
                  <>
                    <IconButton
                      icon={ArrowUp}
                      label={`Move ${titleOf(command)} up`}
                      disabled={index === 0}
                      onPress={() => void terminal.move(command.id, -1)}
                    />
                    <IconButton
                      icon={ArrowDown}
                      label={`Move ${titleOf(command)} down`}
                      disabled={index === commands.length - 1}
                      onPress={() => void terminal.move(command.id, 1)}
                    />
                  </>
                ) : (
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
                )
              }
            />
          ))}
        </Gradually>
      </Found>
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
