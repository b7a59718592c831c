import { useMemo } from 'react';
import {
  isAxis,
  type AxisId,
  type ControlId,
  type GaitsJob,
  type Job,
} from '../../model/drive/controls';
import { nameOfJoint } from '../../model/joints/joint';
import { nameKey } from '../../model/names';
import { steerableChannels } from '../../model/joints/wiring';
import { useTopic, useWiring } from '../useApi';

export interface Named {
  id: string;
  name: string;
}

/** Something that a control could do. */
interface Offer {
  job: Job;
  label: string;
  note: string;
}

const USUAL_GAITS: Partial<Record<ControlId, [low: string, high: string]>> = {
  'left-x': ['turn left', 'turn right'],
  'left-y': ['back', 'forward'],
  'right-x': ['step left', 'step right'],
  'right-y': ['back', 'forward'],
};

export const waysOf = (id: AxisId): { low: string; high: string } =>
  id.endsWith('x') ? { low: 'Left', high: 'Right' } : { low: 'Down', high: 'Up' };

/** The same for jobs that differ only in their details. */
export const keyOfJob = (job: Job): string =>
  `${job.kind} ${'id' in job ? job.id : 'jointId' in job ? job.jointId : ''}`;

/** "Turn left" and "Turn right" become "Turn left / right". */
function joinNames([first = '', second]: string[]): string {
  if (!second) return first;
  const start = first.slice(0, first.lastIndexOf(' ') + 1);
  return `${first} / ${second.startsWith(start) ? second.slice(start.length) : second}`;
}

export interface Jobs {
  sequences: Named[];
  offersFor(id: ControlId): Offer[];
  /** Null if it has no job, or what it named has been deleted. */
  nameOf(control: { id: ControlId; job: Job | null }): string | null;
}

/** All that the open robot's controls could do, and what it is called. */
export function useJobs(): Jobs {
  const wiring = useWiring();
  const names = useTopic('drive.names');
  const shows = useTopic('shows.names');

  return useMemo(() => {
    const { mixes, poses, sequences } = names;
    const offer = (all: Named[], note: string, jobOf: (id: string) => Job): Offer[] =>
      all.map(({ id, name }) => ({ job: jobOf(id), label: name, note }));
    const forAxes: Offer[] = [
      ...offer(mixes, 'Mix', (id) => ({ kind: 'mix', id })),
      ...steerableChannels(wiring).map((wired): Offer => ({
        job: { kind: 'joint', jointId: wired.joint.id },
        label: nameOfJoint(wired.joint),
        note: wired.joint.name && `Channel ${wired.joint.channel}`,
      })),
    ];
    const forButtons: Offer[] = [
      ...offer(poses, 'Pose', (id) => ({ kind: 'pose', id })),
      ...offer(sequences, 'Sequence', (id) => ({ kind: 'sequence', id, whileHeld: false })),
      ...offer(shows, 'Show', (id) => ({ kind: 'show', id })),
    ];
    if (wiring.profile.canRelax) {
      const note = 'Every joint goes limp, so whatever it holds up falls';
      forButtons.push({ job: { kind: 'relax' }, label: 'Relax', note });
    }

    function gaitsFor(id: ControlId): Offer[] {
      const [low, high] = USUAL_GAITS[id] ?? [];
      if (!low || !high || sequences.length === 0) return [];
      const idOf = (wanted: string): string | null =>
        sequences.find(({ name }) => nameKey(name).endsWith(wanted))?.id ?? null;
      const job: Job = { kind: 'gaits', low: idOf(low), high: idOf(high), stand: idOf('stand') };
      return [{ job, label: 'Gaits', note: 'Loops a sequence, faster the further you push' }];
    }

    function nameOfGaits(id: ControlId, { low, high }: GaitsJob): string {
      const inOrder = id.endsWith('x') ? [low, high] : [high, low];
      return joinNames(
        inOrder.flatMap((one) => sequences.find(({ id }) => id === one)?.name ?? []),
      );
    }

    return {
      sequences,
      offersFor: (id) => (isAxis(id) ? [...gaitsFor(id), ...forAxes] : forButtons),
      nameOf({ id, job }) {
        if (job?.kind === 'gaits') return nameOfGaits(id, job) || null;
        const offers = isAxis(id) ? forAxes : forButtons;
        return (job && offers.find((one) => keyOfJob(one.job) === keyOfJob(job))?.label) ?? null;
      },
    };
  }, [names, shows, wiring]);
}
