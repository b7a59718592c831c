import type { ReactElement } from 'react';
import { Screen, useBrowserBack, useReturnFocus, type ScreenProps } from '../../ui';
import { useAppNavigation } from './routes';

/** A screen above the tabs, with its title bar and Back. */
export function StackScreen(props: ScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const { onBack = () => navigation.goBack() } = props;
  useReturnFocus();
  useBrowserBack(onBack);
  return <Screen {...props} onBack={onBack} />;
}
