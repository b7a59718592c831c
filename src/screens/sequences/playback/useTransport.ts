import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ValueOf } from '../../../client/types';
import { report, type Glyph } from '../../../ui';
import { usePreviewButton } from '../../drawing/usePreviewButton';
import { useApi, useConnected, useTopic } from '../../useApi';

type Run = NonNullable<ValueOf<'sequences.playback'>['runs'][string]>;

/** One button plays, pauses and continues. "Resume" belongs to remote control. */
const PLAY_BUTTONS = {
  idle: { icon: Play, label: 'Play', command: 'play' },
  playing: { icon: Pause, label: 'Pause', command: 'pause' },
  paused: { icon: Play, label: 'Continue', command: 'resume' },
} as const;

/** Part of a run, so that a new step renders only what shows the step. */
export const useRun = <Part>(id: string, select: (run: Run) => Part): Part | undefined =>
  useTopic('sequences.playback', ({ runs }) => runs[id] && select(runs[id]));

interface Transport extends Partial<Pick<Run, 'status' | 'slowedBy'>> {
  loops: boolean;
  speed: number;
  /** Why its last run ended early. */
  endedAt?: string;
  playButton: { icon: Glyph; label: string; disabled?: boolean; onPress(): void };
  end(): void;
}

export function useTransport(id: string): Transport {
  const { sequences } = useApi();
  const state = useTopic('sequences.playback', ({ runs, choices, endings }) => {
    // A run that UDP started has options of its own.
    const { status, slowedBy, passes, speed = 1 } = { ...choices[id], ...runs[id] };
    return { status, slowedBy, speed, loops: passes === Infinity, endedAt: endings[id] };
  });
  const disabled = !useConnected();
  const previewButton = usePreviewButton(id);
  const { icon, label, command } = PLAY_BUTTONS[state.status ?? 'idle'];
  return {
    ...state,
    playButton: previewButton ?? {
      icon,
      label,
      disabled,
      onPress: () => sequences[command](id).then(report),
    },
    end: () => sequences.end(id),
  };
}
