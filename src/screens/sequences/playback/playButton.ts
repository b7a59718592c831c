import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { Glyph } from '../../../ui';
import type { Transport } from './useTransport';

/** The one button that plays, pauses and continues. "Resume" belongs to remote control. */
export function playButton({ status }: Transport): { icon: Glyph; label: string } {
  if (status === 'playing') return { icon: Pause, label: 'Pause' };
  return { icon: Play, label: status === 'paused' ? 'Continue' : 'Play' };
}
