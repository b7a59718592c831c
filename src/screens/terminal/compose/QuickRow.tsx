import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { titleOf } from '../../../model/savedCommand';
import { Button, IconButton, Row } from '../../../ui';
import { useConnected, useTopic } from '../../useApi';
import { modeAtom } from '../viewAtoms';
import { Chip } from '../Chip';
import { SavedCommandsDialog } from '../saved/SavedCommandsDialog';
import { ControlKeys } from './ControlKeys';

/** What one tap sends: saved commands, and in raw mode the control keys. */
export function QuickRow({ onSend }: { onSend(text: string): void }): ReactElement {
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
          <FlatList
            horizontal
            keyboardShouldPersistTaps="always"
            tabIndex={disabled ? 0 : undefined}
            windowSize={5}
            removeClippedSubviews={false}
            data={commands}
            renderItem={({ item: command }) => (
              <Chip
                label={titleOf(command)}
                aria-label={`Send ${titleOf(command)}`}
                disabled={disabled}
                onPress={() => onSend(command.text)}
              />
            )}
            ListFooterComponent={
              isRaw ? (
                <Row gap="none">
                  <ControlKeys />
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
