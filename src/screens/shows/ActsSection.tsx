import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { PAUSE_RANGE_MS, type Act } from '../../model/sequences/show';
import { Divided, EmptyState, IconButton, report, Row, Section } from '../../ui';
import { useApi } from '../useApi';
import { formatTime } from '../wording';
import { AddSequences } from './AddSequences';
import { EntryRow } from './EntryRow';
import type { OpenedShow } from './showWords';

const USUAL_PAUSE_MS = 5000;
const WAYS = [
  { icon: ArrowUp, word: 'earlier', by: -1 },
  { icon: ArrowDown, word: 'later', by: 1 },
];

export function ActsSection({ show }: { show: OpenedShow }): ReactElement {
  const { acts, sequences, shuffled, repeat } = show;
  const { shows } = useApi();
  const save = (next: Act[]) => shows.update(show.id, { acts: next });

  function add(sequenceIds: string[]): ReturnType<typeof save> {
    const pauseMs = acts.at(-1)?.pauseMs ?? USUAL_PAUSE_MS;
    return save([...acts, ...sequenceIds.map((sequenceId) => ({ sequenceId, pauseMs }))]);
  }

  function renderAct(act: Act, index: number): ReactElement {
    const sequence = sequences[act.sequenceId];
    const others = acts.filter((_, place) => place !== index);
    const put = (changed: Act, place: number) =>
      save([...others.slice(0, place), changed, ...others.slice(place)]);
    const pauses = act.pauseMs > 0 && (index < others.length || shuffled || repeat === 'loop');
    const movers = WAYS.map(({ icon, word, by }) => (
      <IconButton
        key={word}
        icon={icon}
        label={`Play sequence ${index + 1} ${word}`}
        disabled={!acts[index + by]}
        onPress={() => put(act, index + by).then(report)}
      />
    ));
    return (
      <EntryRow
        key={index}
        name={sequence?.name}
        note={
          formatTime(sequence?.durationMs ?? 0) +
          (pauses ? `, then a pause of ${formatTime(act.pauseMs)}` : '')
        }
        trailing={!shuffled && others.length > 0 && <Row gap="none">{movers}</Row>}
        time={{ label: 'Pause after it (s)', valueMs: act.pauseMs, rangeMs: PAUSE_RANGE_MS }}
        onSave={(pauseMs) => put({ ...act, pauseMs }, index)}
        onRemove={() => save(others)}
      />
    );
  }

  if (acts.length === 0)
    return (
      <EmptyState
        icon={ListOrdered}
        title="Nothing in this show yet"
        message="Choose the sequences that it plays."
      >
        <AddSequences primary title="Add sequences" onAdd={add} />
      </EmptyState>
    );
  return (
    <Section title="Sequences" flush action={<AddSequences title="Add sequences" onAdd={add} />}>
      <Divided>{acts.map(renderAct)}</Divided>
    </Section>
  );
}
