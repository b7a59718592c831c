import { atom, useAtomValue } from 'jotai';
import { useHasFewLines } from '../../../ui';
import { isSearchingAtom, requestAtom } from '../viewAtoms';

const hasPlotAtom = atom((get) => get(requestAtom).hasPlot);

/** The plot waits for a search to end, where the two would leave no room for the log. */
export function useShowsPlot(): boolean {
  const isSearching = useAtomValue(isSearchingAtom);
  const mustWait = useHasFewLines() && isSearching;
  return useAtomValue(hasPlotAtom) && !mustWait;
}
