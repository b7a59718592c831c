import { useAtom, useAtomValue } from 'jotai';
import History from 'lucide-react-native/icons/history';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Dialog, EmptyState, IconButton, ListRow, Row, TextField } from '../../../ui';
import { useConnected, useTopic } from '../../useApi';
import { draftAtom, modeAtom } from '../viewAtoms';

const PLACEHOLDERS = { servo: '#1P1500T500', raw: 'Any text', hex: '55 AA 01' };
const RECALL_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

interface InputLineProps {
  /** True if it went out. */
  onSend(text: string): Promise<boolean>;
  onEdit(): void;
}

export function InputLine({ onSend, onEdit }: InputLineProps): ReactElement {
  const [draft, setDraft] = useAtom(draftAtom);
  const mode = useAtomValue(modeAtom);
  const recent = useTopic('terminal.recent');
  const isConnected = useConnected();
  const [isRecentOpen, setRecentOpen] = useState(false);
  /** What was being typed when the arrow keys went back to earlier input. */
  const recall = useRef<{ typed: string; steps: number } | null>(null);

  function edit(text: string): void {
    recall.current = null;
    setDraft(text);
    onEdit();
  }

  /** The field is emptied at once, so that a second press cannot send the line again. */
  function send(): void {
    edit('');
    void onSend(draft).then((wasSent) => wasSent || setDraft((typed) => draft + typed));
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const step = RECALL_STEPS[event.nativeEvent.key];
    const movesCaret = !recall.current && draft.includes('\n');
    if (step === undefined || movesCaret) return;
    event.preventDefault();
    const { typed, steps } = recall.current ?? { typed: draft, steps: 0 };
    const text = [typed, ...recent][steps + step];
    if (text === undefined) return;
    edit(text);
    recall.current = { typed, steps: steps + step };
  }

  return (
    <Row gap="xs">
      <IconButton icon={History} label="Recent input" onPress={() => setRecentOpen(true)} />
      <TextField
        mono
        hideLabel
        multiline
        label="Command"
        placeholder={PLACEHOLDERS[mode]}
        returnKeyType="send"
        submitBehavior="submit"
        value={draft}
        onChangeText={edit}
        onKeyPress={onKeyPress}
        onSubmitEditing={send}
        style={styles.field}
      />
      {/* With no text it sends a bare line ending, which a double tap must not. */}
      <Button
        key={String(draft === '')}
        variant="primary"
        label="Send"
        disabled={!isConnected}
        onPress={send}
      />
      <Dialog
        flush
        title="Recent input"
        visible={isRecentOpen}
        onClose={() => setRecentOpen(false)}
      >
        {recent.map((text) => (
          <ListRow
            key={text}
            mono
            title={text.slice(0, 256)}
            onPress={() => {
              edit(text);
              setRecentOpen(false);
            }}
          />
        ))}
        {recent.length === 0 && (
          <EmptyState
            icon={History}
            title="Nothing sent yet"
            message="What you send is listed here, to send again."
          />
        )}
      </Dialog>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
