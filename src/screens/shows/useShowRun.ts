import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { report, type Glyph } from '../../ui';
import { useApi, useConnected, useTopic } from '../useApi';
import { describeCue, type OpenedShow } from './showWords';

interface ShowRun {
  /** Null unless it is running. */
  status: string | null;
  button: { icon: Glyph; label: string; disabled?: boolean; onPress(): void };
}

export function useShowRun(show: OpenedShow): ShowRun {
  const { shows } = useApi();
  const connected = useConnected();
  const status = useTopic('shows.running', (running) =>
    running?.id === show.id ? describeCue(running, show) : null,
  );
  const end = { icon: SkipForward, label: 'End', onPress: () => shows.finish().then(report) };
  const start = {
    icon: Play,
    label: 'Start',
    disabled: !connected || show.fault !== null,
    onPress: () => shows.start(show.id).then(report),
  };
  return { status, button: status ? end : start };
}
