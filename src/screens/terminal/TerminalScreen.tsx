import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Screen, useKeyboardOpen } from '../../ui';
import { Composer } from './compose/Composer';
import { LogView } from './log/LogView';
import { PlotPanel } from './plot/PlotPanel';
import { RecordingBanner } from './RecordingBanner';
import { SearchBar } from './SearchBar';
import { Toolbar } from './Toolbar';
import { isQueryFocusedAtom, isSearchingAtom } from './viewAtoms';

export function TerminalScreen(): ReactElement {
  const isSearching = useAtomValue(isSearchingAtom);
  const isQueryFocused = useAtomValue(isQueryFocusedAtom);
  // Between the search bar and the keyboard there is room for the results or for the input line.
  const isCrowded = useKeyboardOpen() && isSearching && isQueryFocused;
  return (
    <Screen
      title="Terminal"
      wide
      scroll={false}
      header={<Toolbar />}
      footer={!isCrowded && <Composer />}
    >
      <RecordingBanner />
      {isSearching && <SearchBar />}
      <PlotPanel />
      <LogView />
    </Screen>
  );
}
