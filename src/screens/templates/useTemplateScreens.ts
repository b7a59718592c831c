import Cable from 'lucide-react-native/icons/cable';
import Footprints from 'lucide-react-native/icons/footprints';
import type { Glyph } from '../../ui';
import { useTemplate } from '../drawing/useFigure';
import { useAppNavigation } from '../navigation/routes';

/** The ways to the screens that the open robot has for being made from a template. */
export function useTemplateScreens(): { label: string; icon: Glyph; onPress(): void }[] {
  const navigation = useAppNavigation();
  const template = useTemplate();
  if (!template) return [];
  const wiring = { label: 'Wiring', icon: Cable, onPress: () => navigation.navigate('Wiring') };
  const gaits = { label: 'Gaits', icon: Footprints, onPress: () => navigation.navigate('Gaits') };
  return template.walker ? [wiring, gaits] : [wiring];
}
