import type { ReactElement } from 'react';
import { Screen } from '../../ui';

export const GroupsScreen = (): ReactElement => <Screen title="Groups">{null}</Screen>;
