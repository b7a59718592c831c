import type { ReactElement } from 'react';
import { Screen } from '../../ui';

export const TerminalScreen = (): ReactElement => <Screen title="Terminal">{null}</Screen>;
