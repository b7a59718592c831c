import { useAtomValue, useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { InputMode } from '../../../model/savedCommand';
import {
  Button,
  Column,
  FieldError,
  Row,
  Text,
  useBreakpoint,
  useIsShort,
  useKeyboardOpen,
} from '../../../ui';
import { useApi, useTopicFor } from '../../useApi';
import { useOptionsInTools } from '../useOptionsInTools';
import { draftAtom, modeAtom } from '../viewAtoms';
import { RAW_WARNING } from '../words';
import { InputLine } from './InputLine';
import { QuickRow } from './QuickRow';
import { SendOptions } from './SendOptions';

interface Refused {
  reason: string;
  canSendRaw?: boolean;
  text: string;
  mode: InputMode;
}

export function Composer(): ReactElement {
  const { terminal } = useApi();
  const setDraft = useSetAtom(draftAtom);
  const mode = useAtomValue(modeAtom);
  const isKeyboardOpen = useKeyboardOpen();
  const isShort = useIsShort();
  const optionsInTools = useOptionsInTools();
  const isPhone = useBreakpoint() === 'phone';
  const [refused, setRefused] = useState<Refused | null>(null);
  const dismiss = (): void => setRefused(null);

  async function send(text: string, as = mode): Promise<boolean> {
    const sent = await terminal.send(text, as);
    setRefused(sent.ok ? null : { ...sent, text, mode });
    return sent.ok;
  }

  async function sendRaw(text: string): Promise<void> {
    dismiss();
    if (await send(text, 'raw')) setDraft((draft) => (draft === text ? '' : draft));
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
            <Button variant="danger" label="Send raw" onPress={() => void sendRaw(refused.text)} />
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
      <Hint mode={mode} />
      {isPhone && !optionsInTools && !isKeyboardOpen && <SendOptions />}
    </View>
  );
}

function Hint({ mode }: { mode: InputMode }): ReactElement | null {
  const hint = useTopicFor('terminal.hint', { text: useAtomValue(draftAtom), mode });
  if (!hint && mode === 'servo') return null;
  return (
    <Text variant="note" color={hint ? 'warning' : 'muted'} aria-live="polite">
      {hint ?? RAW_WARNING}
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
