import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { report, type Glyph } from '../../ui';
import { useApi, useConnected, useTopic } from '../useApi';
import { useTemplate } from './useFigure';

/** Takes the place of a sequence's Play while a robot that has a drawing has no device. */
export function usePreviewButton(
  id: string,
): { icon: Glyph; label: string; onPress(): void } | null {
  const { drawing } = useApi();
  const isOn = useTopic('drawing.previewedId', (previewedId) => previewedId === id);
  const isDrawn = useTemplate() !== null;
  if (useConnected() || !isDrawn) return null;
  return isOn
    ? { icon: EyeOff, label: 'End preview', onPress: () => drawing.endPreview() }
    : { icon: Eye, label: 'Preview', onPress: () => drawing.preview(id).then(report) };
}
