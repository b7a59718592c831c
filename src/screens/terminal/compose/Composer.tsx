import { useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { InputMode, SavedCommand } from '../../../model/terminal/savedCommand';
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
import { useFault } from '../../useFault';
import { useOptionsInTools } from '../useOptionsInTools';
import { draftAtom, FOLLOWING, modeAtom, requestAtom } from '../viewAtoms';
import { RAW_WARNING } from '../words';
import { InputLine } from './InputLine';
import { QuickRow } from './QuickRow';
import { SendOptions } from './SendOptions';

type Input = Pick<SavedCommand, 'text' | 'mode' | 'lineEnding'>;

interface Refused {
  reason: string;
  canSendRaw?: boolean;
  input: Input;
  /** The Terminal's at the time. A change of mode dismisses the refusal. */
  mode: InputMode;
}

export const Composer = memo(function Composer() {
  const { terminal } = useApi();
  const setDraft = useSetAtom(draftAtom);
  const changeView = useSetAtom(requestAtom);
  const mode = useAtomValue(modeAtom);
  const isKeyboardOpen = useKeyboardOpen();
  const isShort = useIsShort();
  const optionsInTools = useOptionsInTools();
  const isPhone = useBreakpoint() === 'phone';
  const [refused, setRefused] = useFault<Refused>();
  const dismiss = (): void => setRefused(null);

  async function send(input: Input): Promise<boolean> {
    const sent = await terminal.send(input.text, input.mode ?? mode, input.lineEnding);
    setRefused(sent.ok ? null : { ...sent, input, mode });
    if (sent.ok) changeView(FOLLOWING);
    return sent.ok;
  }

  async function sendRaw(input: Input): Promise<void> {
    dismiss();
    if (!(await send({ ...input, mode: 'raw' }))) return;
    setDraft((draft) => (draft === input.text ? '' : draft));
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
            <Button variant="danger" label="Send raw" onPress={() => void sendRaw(refused.input)} />
          )}
        </Row>
      )}
      <View style={isShort ? styles.beside : styles.composer}>
        <Row fill={isShort}>
          <QuickRow onSend={send} />
          {!isPhone && !isShort && <SendOptions />}
        </Row>
        <Column style={isShort && styles.wider}>
          <InputLine onSend={(text) => send({ text, mode, lineEnding: null })} onEdit={dismiss} />
        </Column>
      </View>
      <Hint mode={mode} />
      {isPhone && !optionsInTools && !isKeyboardOpen && <SendOptions />}
    </View>
  );
});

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
