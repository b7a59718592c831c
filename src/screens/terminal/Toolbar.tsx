import { useAtom, useAtomValue, useSetAtom, useStore } from 'jotai';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, IconButton, showError, showToast } from '../../ui';
import { useEngine } from '../useEngine';
import { countOf } from '../wording';
import { ToolsDialog } from './tools/ToolsDialog';
import { useLineAtoms } from './useLineAtoms';
import {
  EMPTY_SEARCH,
  formatAtom,
  isPlotShownAtom,
  isSearchingAtom,
  pausedLinesAtom,
  searchAtom,
} from './viewAtoms';

export function Toolbar(): ReactElement {
  const { log, terminal } = useEngine();
  const store = useStore();
  const { shownAtom } = useLineAtoms();
  const isSearching = useAtomValue(isSearchingAtom);
  const [isPlotShown, setPlotShown] = useAtom(isPlotShownAtom);
  const [areToolsOpen, setToolsOpen] = useState(false);

  async function copy(): Promise<void> {
    const lines = store.get(shownAtom);
    const copied = await terminal.copy(lines, store.get(formatAtom));
    if (!copied.ok) return showError(copied.reason);
    showToast(
      `Copied ${copied.value < lines.length ? 'the last ' : ''}${countOf(copied.value, 'line')}`,
    );
  }

  function clear(): void {
    store.set(pausedLinesAtom, null);
    log.clear();
  }

  return (
    <View role="toolbar" aria-label="Log" style={styles.bar}>
      <IconButton
        icon={Search}
        label="Search"
        selected={isSearching}
        onPress={() => store.set(searchAtom, isSearching ? null : EMPTY_SEARCH)}
      />
      <IconButton
        icon={ChartLine}
        label="Plot"
        selected={isPlotShown}
        onPress={() => setPlotShown(!isPlotShown)}
      />
      <View style={styles.middle}>
        <ErrorCount />
      </View>
      <IconButton icon={Copy} label="Copy" onPress={() => void copy()} />
      <IconButton icon={Eraser} label="Clear log" onPress={clear} />
      <IconButton icon={EllipsisVertical} label="Tools" onPress={() => setToolsOpen(true)} />
      {areToolsOpen && <ToolsDialog onClose={() => setToolsOpen(false)} />}
    </View>
  );
}

function ErrorCount(): ReactElement | null {
  const count = useAtomValue(useLineAtoms().errorCountAtom);
  const setSearch = useSetAtom(searchAtom);
  const setPausedLines = useSetAtom(pausedLinesAtom);
  if (count === 0) return null;
  return (
    <Button
      variant="quiet"
      color="danger"
      icon={CircleAlert}
      label={count > 99 ? '99+' : String(count)}
      aria-label={`Show ${countOf(count, 'error')}`}
      onPress={() => {
        setPausedLines(null);
        setSearch({ query: '', directions: ['error'] });
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: theme.space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  middle: { flex: 1, alignItems: 'center' },
}));
