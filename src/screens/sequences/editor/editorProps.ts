import type { StepRef } from '../../../api/sequences';
import type { ValueOf } from '../../../client/types';

export type Summary = ValueOf<'sequences.list'>['shown'][number];

export interface EditorProps {
  sequence: NonNullable<ValueOf<'sequences.opened'>>;
  /** The step last tapped, of which `sequence.selected` tells a frame later. */
  selection: StepRef;
  /** With `throughId`, a range. */
  select(stepId: number | null, throughId?: number | null): void;
}

export type Selected = NonNullable<EditorProps['sequence']['selected']>;
