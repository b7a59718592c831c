import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { Button } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { useTopic } from '../useApi';

/** The way to the templates, for a robot on which no joint has been set up. */
export function useTemplateOffer(): { label: string; onPress(): void } | undefined {
  const navigation = useAppNavigation();
  const isBare = useTopic('joints.wiring', ({ joints }) => joints.length === 0);
  return isBare
    ? { label: 'Try a template', onPress: () => navigation.navigate('Templates') }
    : undefined;
}

export function TemplateOffer(): ReactElement | undefined {
  const offer = useTemplateOffer();
  return offer && <Button {...offer} variant="quiet" icon={Bot} label="Start from a template" />;
}
