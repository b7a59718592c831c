import type { ReactElement } from 'react';
import { Screen } from '../../ui';
import { BoardStrip } from '../virtualBoard/BoardStrip';
import { SequenceList } from '../sequences/list/SequenceList';
import { GroupCards } from './GroupCards';

export function GroupsScreen(): ReactElement {
  return (
    <Screen title="Groups" header={<BoardStrip />}>
      <GroupCards />
      <SequenceList />
    </Screen>
  );
}
