import { useAtom, useAtomValue, useStore } from 'jotai';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatHex, parseHex } from '../../../core/log/hex';
import { Button, EmptyState, useTheme } from '../../../ui';
import { useCore } from '../../useCore';
import { useLineAtoms } from '../useLineAtoms';
import { formatAtom, pausedLinesAtom, searchAtom } from '../viewAtoms';
import { LogList } from './LogList';
import type { RowLook } from './LogRow';
import { createRowStyles } from './rowStyles';

function useRowLook(): RowLook {
  const theme = useTheme();
  const format = useAtomValue(formatAtom);
  const query = useAtomValue(searchAtom)?.query ?? '';
  const rowStyles = useMemo(() => createRowStyles(theme), [theme]);
  return useMemo(() => {
    const hex = format.isHex ? parseHex(query) : null;
    return { ...format, styles: rowStyles, query: hex?.ok ? formatHex(hex.value) : query };
  }, [format, rowStyles, query]);
}

export function LogView(): ReactElement {
  const [heightDp, setHeightDp] = useState(0);
  return (
    <View
      style={styles.log}
      onLayout={({ nativeEvent }) => setHeightDp((old) => nativeEvent.layout.height || old)}
    >
      <Lines heightDp={heightDp} />
    </View>
  );
}

function Lines({ heightDp }: { heightDp: number }): ReactElement {
  const { log } = useCore();
  const store = useStore();
  const { shownAtom } = useLineAtoms();
  const lines = useAtomValue(shownAtom);
  const search = useAtomValue(searchAtom);
  const look = useRowLook();
  const [pausedLines, setPausedLines] = useAtom(pausedLinesAtom);
  const resume = (): void => setPausedLines(null);

  return (
    <>
      {lines.length === 0 ? (
        <Nothing isSearch={Boolean(search?.query || search?.directions.length)} />
      ) : (
        <LogList
          {...{ lines, look, heightDp }}
          isPaused={pausedLines !== null}
          searchKey={search}
          onLeaveEnd={() => setPausedLines((held) => held ?? store.get(log.linesAtom))}
          onReachEnd={resume}
        />
      )}
      {pausedLines && <JumpToEnd onPress={resume} />}
    </>
  );
}

function Nothing({ isSearch }: { isSearch: boolean }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={FILL}>
      {isSearch ? (
        <EmptyState
          icon={SearchX}
          title="No lines match"
          message="New lines that do will show here."
        />
      ) : (
        <EmptyState
          icon={SquareTerminal}
          title="No traffic yet"
          message="Send a line below, or move a slider."
        />
      )}
    </ScrollView>
  );
}

function JumpToEnd({ onPress }: { onPress(): void }): ReactElement {
  const missed = useAtomValue(useLineAtoms().missedCountAtom);
  return (
    <Button
      variant="primary"
      icon={ArrowDownToLine}
      label={missed > 0 ? `Jump to end · ${missed} new` : 'Jump to end'}
      onPress={onPress}
      style={styles.jump}
    />
  );
}

const FILL = { flexGrow: 1 };

const styles = StyleSheet.create((theme) => ({
  log: { flex: 1, backgroundColor: theme.colors.surface },
  jump: { position: 'absolute', right: theme.space.md, bottom: theme.space.sm },
}));
