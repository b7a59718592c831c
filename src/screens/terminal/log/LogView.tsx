import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, EmptyState } from '../../../ui';
import { useTopic } from '../../useApi';
import { FOLLOWING, isFiltered, lineCountAtom, requestAtom, useShownLog } from '../viewAtoms';
import { LogList } from './LogList';
import { ROW_HEIGHT_DP } from './LogRow';

export function LogView(): ReactElement {
  const [{ isPaused, match }, change] = useAtom(requestAtom);
  const setLineCount = useSetAtom(lineCountAtom);
  // Drawn a little at a time, since on a phone the servos share the thread.
  const shown = useDeferredValue(useShownLog());
  const missed = useTopic('log.totals', ({ addedCount }) =>
    isPaused && match === null && shown ? addedCount - shown.addedCount : 0,
  );

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab measures nothing.
    if (layout.height > 0) setLineCount(Math.ceil(layout.height / ROW_HEIGHT_DP));
  }

  const wayBack = match === null ? 'Jump to end' : 'All matches';
  return (
    <View style={styles.log} onLayout={measure}>
      {shown && (shown.count === 0 ? <Nothing /> : <LogList shown={shown} />)}
      {isPaused && (
        <Button
          variant="primary"
          icon={ArrowDownToLine}
          label={missed > 0 ? `${wayBack} · ${missed} new` : wayBack}
          onPress={() => change(FOLLOWING)}
          style={styles.jump}
        />
      )}
    </View>
  );
}

function Nothing(): ReactElement {
  const isSearch = isFiltered(useAtomValue(requestAtom));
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

const FILL = { flexGrow: 1 };

const styles = StyleSheet.create((theme) => ({
  log: { flex: 1, paddingVertical: theme.space.xs, backgroundColor: theme.colors.surface },
  jump: { position: 'absolute', right: theme.space.md, bottom: theme.space.sm },
}));
