import type { ReactElement } from 'react';
import { PoseList } from '../poses/PoseList';
import { SequenceList } from '../sequences/list/SequenceList';
import { ShowList } from '../shows/ShowList';
import { GroupCards } from '../groups/GroupCards';

/** What the Groups tab holds, each one tap away. */
export const SHELVES = {
  Groups: <GroupCards />,
  Poses: <PoseList />,
  Sequences: <SequenceList />,
  Shows: <ShowList />,
} satisfies Record<string, ReactElement>;

export type ShelfName = keyof typeof SHELVES;
