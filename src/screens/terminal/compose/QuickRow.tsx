import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { titleOf, type SavedCommand } from '../../../model/terminal/savedCommand';
import { Button, IconButton, report, Row } from '../../../ui';
import { useApi, useConnected, useTopic } from '../../useApi';
import { modeAtom } from '../viewAtoms';
import { Chip } from '../Chip';
import { SavedCommandsDialog } from '../saved/SavedCommandsDialog';
import { ControlKeys } from './ControlKeys';

/** What one tap sends: saved commands, and in raw mode the control keys. Ctrl-C never scrolls away. */
export function QuickRow({ onSend }: { onSend(command: SavedCommand): void }): ReactElement {
  const commands = useTopic('terminal.saved');
  const isRaw = useAtomValue(modeAtom) !== 'servo';
  const disabled = !useConnected();
  const [isListOpen, setListOpen] = useState(false);
  const opener = { icon: Bookmark, label: 'Saved commands', onPress: () => setListOpen(true) };

  return (
    <Row fill gap="xs">
      {commands.length === 0 && !isRaw ? (
        <Button variant="quiet" {...opener} />
      ) : (
        <>
          <IconButton {...opener} />
          {isRaw && <ControlKeys names={['Ctrl-C']} />}
          <FlatList
            horizontal
            keyboardShouldPersistTaps="always"
            tabIndex={disabled ? 0 : undefined}
            windowSize={5}
            removeClippedSubviews={false}
            data={commands}
            renderItem={({ item: command }) =>
              command.repeatMs === null ? (
                <Chip
                  label={titleOf(command)}
                  aria-label={`Send ${titleOf(command)}`}
                  disabled={disabled}
                  onPress={() => onSend(command)}
                />
              ) : (
                <RepeatChip command={command} />
              )
            }
            ListFooterComponent={
              isRaw ? (
                <Row gap="none">
                  <ControlKeys names={['Ctrl-D', 'Esc', 'Tab']} />
                </Row>
              ) : null
            }
          />
        </>
      )}
      {isListOpen && <SavedCommandsDialog onClose={() => setListOpen(false)} />}
    </Row>
  );
}

function RepeatChip({ command }: { command: SavedCommand }): ReactElement {
  const { terminal } = useApi();
  const isOn = useTopic('terminal.jobs', (jobs) => jobs.some(({ id }) => id === command.id));
  return (
    <Chip
      icon={Repeat}
      label={titleOf(command)}
      aria-label={`Repeat ${titleOf(command)}`}
      checked={isOn}
      disabled={!useConnected()}
      onPress={() =>
        void (isOn ? terminal.cancel(command.id) : terminal.repeat(command)).then(report)
      }
    />
  );
}
