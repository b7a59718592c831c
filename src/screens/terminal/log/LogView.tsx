import { useAtom, useAtomValue, useStore } from 'jotai';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LogLine } from '../../../engine/log/logLine';
import { Button, EmptyState, useTheme } from '../../../ui';
import { useEngine } from '../../useEngine';
import { useLineAtoms } from '../useLineAtoms';
import { formatAtom, isFilteredAtom, pausedLinesAtom, searchAtom } from '../viewAtoms';
import { LogList } from './LogList';
import { PagesContext } from './LogPage';
import type { RowLook } from './LogRow';
import { paginate, type Size } from './paging';
import { createRowStyles } from './rowStyles';

function useRowLook(): RowLook {
  const theme = useTheme();
  const format = useAtomValue(formatAtom);
  const rowStyles = useMemo(() => createRowStyles(theme), [theme]);
  return useMemo(() => ({ ...format, styles: rowStyles }), [format, rowStyles]);
}

export function LogView(): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  // A hidden tab measures nothing.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0) setSize(layout);
  };
  return (
    <View style={styles.log} onLayout={measure}>
      {size && <Lines size={size} />}
    </View>
  );
}

/** New traffic is drawn a slice at a time, between frames. What the user asks for is drawn at once. */
function useDrawnLines(isPaused: boolean): readonly LogLine[] {
  const lines = useAtomValue(useLineAtoms().shownAtom);
  // Not followed, so that a key that finds the same lines renders nothing.
  const search = useStore().get(searchAtom);
  const latest = useMemo(() => ({ lines, search, isPaused }), [lines, search, isPaused]);
  const deferred = useDeferredValue(latest);
  return deferred.search === search && deferred.isPaused === isPaused ? deferred.lines : lines;
}

function Lines({ size }: { size: Size }): ReactElement {
  const { log } = useEngine();
  const store = useStore();
  const look = useRowLook();
  const [pausedLines, setPausedLines] = useAtom(pausedLinesAtom);
  const lines = useDrawnLines(pausedLines !== null);
  const pages = useMemo(
    () => ({ ...paginate(lines, size, look.isHex), look }),
    [lines, size, look],
  );
  const resume = useCallback(() => setPausedLines(null), [setPausedLines]);
  const pause = useCallback(
    () => setPausedLines((held) => held ?? store.get(log.linesAtom)),
    [setPausedLines, store, log],
  );

  return (
    <>
      {lines.length === 0 ? (
        <Nothing />
      ) : (
        <PagesContext value={pages}>
          <LogList
            pageCount={pausedLines ? pages.count : 1}
            heightDp={size.height}
            isPaused={pausedLines !== null}
            onLeaveEnd={pause}
            onReachEnd={resume}
          />
        </PagesContext>
      )}
      {pausedLines && <JumpToEnd onPress={resume} />}
    </>
  );
}

function Nothing(): ReactElement {
  const isSearch = useAtomValue(isFilteredAtom);
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={FILL}>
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
