import { CommonActions } from '@react-navigation/native';
import { useAppNavigation } from '../navigation/routes';
import { useTopic } from '../useApi';

export const useOpenRobot = (field: 'id' | 'name'): string =>
  useTopic('robots.all', (robots) => robots.find(({ isOpen }) => isOpen)?.[field] ?? '');

/** Closes any editor on the way, which then asks about what it has not saved. */
export function useShowRobots(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.dispatch((state) => {
      // From the bar, this is the state of the navigator in view, which may be the tabs'.
      if (state.type !== 'stack') return CommonActions.navigate('Robots');
      const kept = state.routes.filter(({ name }) => name === 'Tabs' || name === 'Settings');
      return CommonActions.reset({
        index: kept.length,
        routes: [...(kept as { name: string }[]), { name: 'Robots' }],
      });
    });
}
