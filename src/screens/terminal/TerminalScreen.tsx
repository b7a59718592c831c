import type { ReactElement } from 'react';
import { Screen } from '../../ui';
import { Composer } from './compose/Composer';
import { LogView } from './log/LogView';
import { PlotPanel } from './plot/PlotPanel';
import { RecordingBanner } from './RecordingBanner';
import { SearchBar } from './SearchBar';
import { Toolbar } from './Toolbar';

export function TerminalScreen(): ReactElement {
  return (
    <Screen title="Terminal" wide scroll={false} header={<Toolbar />} footer={<Composer />}>
      <RecordingBanner />
      <SearchBar />
      <PlotPanel />
      <LogView />
    </Screen>
  );
}
