import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import {
  EmptyState,
  Screen,
  useBrowserBack,
  useIsOnSide,
  useReturnFocus,
  type ScreenProps,
} from '../../ui';
import { useAppNavigation } from './routes';

/** A screen above the tabs, with its title bar and Back. */
export function StackScreen(props: ScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const { onBack = () => navigation.goBack() } = props;
  useReturnFocus();
  useBrowserBack(onBack);
  const isSplit = (useIsOnSide() && !!props.footer) || props.isSplit;
  return <Screen {...props} isSplit={isSplit} onBack={onBack} />;
}

/** For a screen whose subject was deleted while it was open. */
export const Gone = ({ noun }: { noun: string }): ReactElement => (
  <EmptyState icon={SearchX} title={`This ${noun} is gone`} message="Go back for the others." />
);
