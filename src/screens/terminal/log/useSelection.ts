import type { Range } from '../../../support/range';

export interface SelectionListener {
  /** The place of the first row that has no cell of the list's. */
  tailStart: number;
  onStart(): void;
  onEnd(): void;
  /** The user copies a selection that reaches beyond the rows that are drawn. */
  onLongCopy(places: Range): void;
}

/** Only a browser selects across rows. */
export function useSelection(_listener: SelectionListener): void {}

export const hasSelection = (): boolean => false;
