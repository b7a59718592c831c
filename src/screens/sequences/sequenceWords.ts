import { scaleAt, targetsOf, type Wiring } from '../../model/joints/wiring';
import type { Easing, Step } from '../../model/sequences/sequence';
import { countOf, formatTime, listChannels } from '../wording';
import type { EditorProps, Selected, Summary } from './editor/editorProps';

export const NAME_FIELD = {
  label: 'Sequence name',
  placeholder: 'Pick and place, Walk…',
  note: 'Over UDP, PLAY and this name start it.',
};

export const EASING_LABELS: Record<Easing, string> = {
  linear: 'Linear',
  'ease-in': 'Ease in',
  'ease-out': 'Ease out',
  'ease-in-out': 'Ease both',
};

export function describeSteps(sequence: Summary): string {
  const { stepCount, keyCount, hasSound, durationMs, channels } = sequence;
  if (stepCount + keyCount === 0 && !hasSound) return 'No steps yet';
  const parts = [
    ...(stepCount > 0 ? [countOf(stepCount, 'step')] : []),
    ...(keyCount > 0 ? [countOf(keyCount, 'key')] : []),
    ...(hasSound ? ['sound'] : []),
    formatTime(durationMs),
  ];
  return (channels.length > 0 ? [...parts, listChannels(channels)] : parts).join(' · ');
}

export const describeRange = ({ index, count }: Selected): string =>
  count === 1 ? `Step ${index + 1}` : `Steps ${index + 1}-${index + count}`;

/** A new step goes after the selected ones, or at the end. */
export const nextStepNumber = ({ selected, stepCount }: EditorProps['sequence']): number =>
  (selected ? selected.index + selected.count : stepCount) + 1;

export const describeExcluded = ({ count, orMore }: NonNullable<Summary['excluded']>): string =>
  `Cannot play: the set-up excludes ${countOf(count, 'step')}${orMore ? ' or more' : ''}`;

export function describeTiming({ moveMs, holdMs, easing }: Step): string {
  const hold = holdMs > 0 ? ` · hold ${holdMs}` : '';
  const eased = easing === 'linear' ? '' : ` · ${EASING_LABELS[easing].toLowerCase()}`;
  return `${moveMs} ms${hold}${eased}`;
}

const MOST_CHANGES_SHOWN = 6;

/** What tells a step from its neighbours: the channels that differ from the step before. */
export function describeChange(wiring: Wiring, { pose }: Step, previous?: Step): string {
  const changed = Object.entries(pose).filter(
    ([id, ownUs]) => previous?.pose[Number(id)] !== ownUs,
  );
  const changes = targetsOf(Object.fromEntries(changed), wiring);
  const shown = changes.slice(0, MOST_CHANGES_SHOWN).map(({ channel, pulseUs }) => {
    const name = wiring.channels.get(channel)?.joint.name || `#${channel}`;
    return `${name} ${scaleAt(wiring, channel).show(pulseUs)}`;
  });
  if (changes.length > shown.length) shown.push('…');
  return shown.join(', ') || 'Stays put';
}
