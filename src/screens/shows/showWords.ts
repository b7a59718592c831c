import type { ValueOf } from '../../client/types';
import { countOf, formatTime } from '../wording';

export type OpenedShow = NonNullable<ValueOf<'shows.opened'>>;
type Running = NonNullable<ValueOf<'shows.running'>>;

export const NAME_FIELD = { label: 'Show name', placeholder: 'Front porch' };

export function describeShow({
  acts,
  sequences,
  shuffled,
  repeat,
  intervalMs,
}: OpenedShow): string {
  if (acts.length === 0) return 'No sequences yet';
  const passMs = acts.reduce(
    (sumMs, { sequenceId, pauseMs }) => sumMs + (sequences[sequenceId]?.durationMs ?? 0) + pauseMs,
    repeat === 'loop' ? 0 : -acts.at(-1)!.pauseMs,
  );
  return [
    countOf(acts.length, 'sequence'),
    formatTime(passMs),
    shuffled && 'shuffled',
    repeat === 'loop' && 'loops',
    repeat === 'interval' && `every ${intervalMs / 60_000} min`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeCue({ cue, leftS }: Running, { sequences }: OpenedShow): string {
  const left = leftS < 120 ? `${leftS} s` : `${Math.round(leftS / 60)} min`;
  switch (cue.kind) {
    case 'play':
      return `Playing ${sequences[cue.sequenceId]?.name ?? 'a sequence'}, ${cue.number} of ${cue.count}`;
    case 'pause':
      return `Next sequence in ${left}`;
    case 'interval':
      return `Starts again in ${left}`;
    default:
      return 'Parking';
  }
}
