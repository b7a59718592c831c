import { memo, useState, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BUTTON_IDS, controlName, type ButtonId } from '../../../model/drive/controls';
import { FingerArea, report, Text } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { useJobs } from '../jobs';
import { KeyCaps } from './KeyCaps';

const ACTIONS = [{ name: 'activate' }];

export const Buttons = memo(function Buttons({ columnCount }: { columnCount: 2 | 3 }) {
  const controls = useTopic('drive.controls');
  const { nameOf } = useJobs();
  const rows = Array.from({ length: BUTTON_IDS.length / columnCount }, (_, row) =>
    BUTTON_IDS.slice(row * columnCount, (row + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map((ids) => (
        <View key={ids[0]} style={styles.row}>
          {ids.map((id) => (
            <HeldButton key={id} id={id} words={nameOf(controls[id])} />
          ))}
        </View>
      ))}
    </View>
  );
});

/** It acts as a finger lands. An ordinary button would hear nothing while a pad is held. */
function HeldButton({ id, words }: { id: ButtonId; words: string | null }): ReactElement {
  const { drive } = useApi();
  const [isHeld, setHeld] = useState(false);
  const isLit = useTopic('drive.state', ({ values }) => values[id] > 0) || isHeld;

  function press(): void {
    if (!words) return;
    void drive.work({ [id]: 1 }).then(report);
    setHeld(true);
  }

  function letGo(): void {
    void drive.letGo([id]);
    setHeld(false);
  }

  /** A screen reader's press has no finger. */
  function tap(): void {
    press();
    letGo();
  }

  const inBrowser = Platform.OS === 'web' && {
    onKeyDown: ({ key, repeat }: KeyboardEvent) => key === 'Enter' && !repeat && press(),
    onKeyUp: ({ key }: KeyboardEvent) => key === 'Enter' && letGo(),
    onBlur: letGo,
    // With the focus, it would be let go by a tap on another button.
    onMouseDown: (event: MouseEvent) => event.preventDefault(),
    onClick: ({ detail }: MouseEvent) => detail === 0 && tap(),
  };
  return (
    <FingerArea onTake={press} onRelease={letGo}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={words ? `${controlName(id)}: ${words}` : controlName(id)}
        aria-disabled={!words}
        tabIndex={words ? 0 : -1}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={tap}
        {...inBrowser}
        style={[styles.button, words !== null && styles.bound, isLit && styles.lit]}
      >
        {words !== null && !isLit && (
          <View style={styles.corner}>
            <KeyCaps id={id} />
          </View>
        )}
        <Text
          variant="note"
          color={isLit ? 'onPad' : words ? 'ink' : 'muted'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.words}
        >
          {words ?? BUTTON_IDS.indexOf(id) + 1}
        </Text>
      </View>
    </FingerArea>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flex: 1, gap: theme.space.xs, paddingVertical: theme.space.sm },
  row: { flex: 1, flexDirection: 'row', gap: theme.space.xs },
  button: {
    flex: 1,
    justifyContent: 'center',

    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.rule,
  },
  bound: {
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
    _web: { cursor: 'pointer' },
  },
  corner: { position: 'absolute', top: theme.space.xs, left: theme.space.xs },
  lit: { borderColor: theme.colors.padEdge, backgroundColor: theme.colors.pad },
  words: { fontWeight: '600', textAlign: 'center' },
}));
