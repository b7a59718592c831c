import { useAtomValue, useStore } from 'jotai';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { InputMode, SendRefusal } from '../../../engine/terminal/createTerminal';
import {
  Button,
  Column,
  FieldError,
  report,
  Row,
  Text,
  useBreakpoint,
  useIsShort,
  useKeyboardOpen,
} from '../../../ui';
import { useEngine } from '../../useEngine';
import { useOptionsInTools } from '../useOptionsInTools';
import { draftAtom } from '../viewAtoms';
import { RAW_WARNING } from '../words';
import { InputLine } from './InputLine';
import { QuickRow } from './QuickRow';
import { SendOptions } from './SendOptions';

interface Refused extends SendRefusal {
  text: string;
  mode: InputMode;
}

export function Composer(): ReactElement {
  const { terminal } = useEngine();
  const store = useStore();
  const mode = useAtomValue(terminal.modeAtom);
  const isKeyboardOpen = useKeyboardOpen();
  const isShort = useIsShort();
  const optionsInTools = useOptionsInTools();
  const isPhone = useBreakpoint() === 'phone';
  const [refused, setRefused] = useState<Refused | null>(null);
  const dismiss = (): void => setRefused(null);

  function send(text: string): boolean {
    const sent = terminal.send(text);
    setRefused(sent.ok ? null : { ...sent, text, mode });
    return sent.ok;
  }

  function sendRaw(text: string): void {
    if (!report(terminal.send(text, 'raw'))) return;
    dismiss();
    store.set(draftAtom, (draft) => (draft === text ? '' : draft));
  }

  return (
    <View style={styles.composer}>
      {refused?.mode === mode && (
        <Row wrap gap="xs" style={styles.refusal}>
          <Column gap="xs" style={styles.reason}>
            <FieldError message={`Not sent: ${refused.reason}`} />
            {refused.canSendRaw && <Text variant="note">{RAW_WARNING}</Text>}
          </Column>
          {refused.canSendRaw && (
            <Button variant="danger" label="Send raw" onPress={() => sendRaw(refused.text)} />
          )}
        </Row>
      )}
      <View style={isShort ? styles.beside : styles.composer}>
        <Row fill={isShort}>
          <QuickRow onSend={send} />
          {!isPhone && !isShort && <SendOptions />}
        </Row>
        <Column style={isShort && styles.wider}>
          <InputLine onSend={send} onEdit={dismiss} />
        </Column>
      </View>
      {mode === 'servo' ? <ProgramNote /> : <RawNote />}
      {isPhone && !optionsInTools && !isKeyboardOpen && <SendOptions />}
    </View>
  );
}

function ProgramNote(): ReactElement | null {
  if (!useEngine().terminal.startsProgram(useAtomValue(draftAtom))) return null;
  return (
    <Text variant="note">
      This starts a program stored in the board, which escapes channel limits.
    </Text>
  );
}

function RawNote(): ReactElement {
  const hint = useEngine().terminal.hintFor(useAtomValue(draftAtom));
  return (
    <Text variant="note" color={hint ? 'warning' : 'muted'} aria-live="polite">
      {hint ? `As a servo command: ${hint}. It will be sent as it is.` : RAW_WARNING}
    </Text>
  );
}

const styles = StyleSheet.create((theme, { fontScale }) => ({
  refusal: { justifyContent: 'flex-end' },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * fontScale },
  composer: { gap: theme.space.xs },
  beside: { flexDirection: 'row' },
  wider: { flex: 2 },
}));
