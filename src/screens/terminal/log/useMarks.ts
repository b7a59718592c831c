import { useAtomValue } from 'jotai';
import type { Ref } from 'react';
import type { View } from 'react-native';
import { markedTextAtom } from '../viewAtoms';

export interface Marks {
  /** For the view whose children are the rows. */
  ref: Ref<View>;
  /** What the rows are to mark themselves. */
  query: string;
}

export const useMarks = (): Marks => ({ ref: null, query: useAtomValue(markedTextAtom) });
