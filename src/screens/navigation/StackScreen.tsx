import type { ReactElement } from 'react';
import { Screen, useReturnFocus, type ScreenProps } from '../../ui';
import { useAppNavigation } from './routes';

/** A screen above the tabs, with its title bar and Back. */
export function StackScreen(props: ScreenProps): ReactElement {
  const navigation = useAppNavigation();
  useReturnFocus();
  return <Screen onBack={() => navigation.goBack()} {...props} />;
}
