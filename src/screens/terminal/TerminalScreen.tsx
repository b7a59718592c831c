import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen, useIsShort, useKeyboardOpen } from '../../ui';
import { Composer } from './compose/Composer';
import { JobStrips } from './JobStrips';
import { LogView } from './log/LogView';
import { PlotPanel } from './plot/PlotPanel';
import { RecordingBanner } from './RecordingBanner';
import { SearchBar } from './SearchBar';
import { Toolbar } from './Toolbar';
import { isQueryFocusedAtom, isSearchingAtom } from './viewAtoms';

export function TerminalScreen(): ReactElement {
  const isSearching = useAtomValue(isSearchingAtom);
  const isQueryFocused = useAtomValue(isQueryFocusedAtom);
  const isShort = useIsShort();
  // Between the search bar and the keyboard there is room for the results or for the input line.
  const isCrowded = useKeyboardOpen() && isSearching && isQueryFocused;
  return (
    <Screen
      title="Terminal"
      wide
      scroll={false}
      notices={<RecordingBanner />}
      footer={!isCrowded && <Composer />}
    >
      <View style={SIDE_BY_SIDE}>
        <View style={FILL}>
          <Toolbar />
          {isSearching && <SearchBar />}
          {!isShort && <PlotPanel />}
          <LogView />
          <JobStrips />
        </View>
        {isShort && <PlotPanel />}
      </View>
    </Screen>
  );
}

const FILL = { flex: 1 };
const SIDE_BY_SIDE = { flex: 1, flexDirection: 'row' } as const;
