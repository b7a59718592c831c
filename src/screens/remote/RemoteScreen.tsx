import type { ReactElement } from 'react';
import { Screen } from '../../ui';

export const RemoteScreen = (): ReactElement => <Screen title="Remote">{null}</Screen>;
