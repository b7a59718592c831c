import { useAtom, useSetAtom } from 'jotai';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LogDirection } from '../../model/terminal/log';
import { Button, IconButton, useHasFewLines } from '../../ui';
import { useApi, useTopic } from '../useApi';
import { countOf } from '../wording';
import { useShowsPlot } from './plot/useShowsPlot';
import { ToolsDialog } from './tools/ToolsDialog';
import { useCopy } from './useCopy';
import { FOLLOWING, isSearchingAtom, requestAtom } from './viewAtoms';

export const Toolbar = memo(function Toolbar() {
  const { log } = useApi();
  const copy = useCopy();
  const errorCount = useTopic('log.totals', (totals) => totals.errorCount);
  const showsPlot = useShowsPlot();
  const hasFewLines = useHasFewLines();
  const change = useSetAtom(requestAtom);
  const [isSearching, setSearching] = useAtom(isSearchingAtom);
  const [areToolsOpen, setToolsOpen] = useState(false);

  function clear(): void {
    change(FOLLOWING);
    void log.clear();
  }

  function resetSearch(isOpen: boolean, directions: LogDirection[] = []): void {
    setSearching(isOpen);
    change({ ...FOLLOWING, query: '', directions });
  }

  function togglePlot(): void {
    if (hasFewLines && isSearching) resetSearch(false);
    change({ hasPlot: !showsPlot });
  }

  return (
    <View role="toolbar" aria-label="Log" style={styles.bar}>
      <IconButton
        icon={Search}
        label="Search"
        selected={isSearching}
        onPress={() => resetSearch(!isSearching)}
      />
      <IconButton icon={ChartLine} label="Plot" selected={showsPlot} onPress={togglePlot} />
      <View style={styles.middle}>
        {errorCount > 0 && (
          <Button
            variant="quiet"
            color="danger"
            icon={CircleAlert}
            label={errorCount > 99 ? '99+' : String(errorCount)}
            aria-label={`Show ${countOf(errorCount, 'error')}`}
            onPress={() => resetSearch(true, ['error'])}
          />
        )}
      </View>
      <IconButton icon={Copy} label="Copy" onPress={() => void copy(null)} />
      <IconButton icon={Eraser} label="Clear log" onPress={clear} />
      <IconButton icon={EllipsisVertical} label="Tools" onPress={() => setToolsOpen(true)} />
      {areToolsOpen && <ToolsDialog onClose={() => setToolsOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: theme.space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  middle: { flex: 1, alignItems: 'center' },
}));
