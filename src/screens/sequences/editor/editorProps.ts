import { createContext } from 'react';
import type { StepRef } from '../../../api/sequences';
import type { ValueOf } from '../../../client/types';

export type Summary = ValueOf<'sequences.list'>['shown'][number];

export interface EditorProps {
  sequence: NonNullable<ValueOf<'sequences.opened'>>;
  /** The step last tapped, of which `sequence.selected` tells a frame later. */
  selection(): StepRef;
  /** With `throughId`, a range. */
  select(stepId: number | null, throughId?: number | null): void;
}

/** The id of the step that is selected by itself. A tap then renders its row, and not the editor. */
export const TappedStep = createContext<number | null>(null);

export type Selected = NonNullable<EditorProps['sequence']['selected']>;
