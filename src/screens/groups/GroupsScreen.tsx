import type { ReactElement } from 'react';
import { Screen } from '../../ui';
import { GroupCards } from './GroupCards';

export function GroupsScreen(): ReactElement {
  return (
    <Screen title="Groups">
      <GroupCards />
    </Screen>
  );
}
