import type { ReactElement } from 'react';
import { IDLE_RANGE_MS, type Idle } from '../../model/sequences/show';
import { Column, Divided, Section, Text } from '../../ui';
import { useApi } from '../useApi';
import { formatTime } from '../wording';
import { AddSequences } from './AddSequences';
import { EntryRow } from './EntryRow';
import type { OpenedShow } from './showWords';

/** As often as a person blinks. */
const USUAL_EVERY_MS = 4000;

export function IdlesSection({ show }: { show: OpenedShow }): ReactElement {
  const { idles, sequences } = show;
  const { shows } = useApi();
  const save = (next: Idle[]) => shows.update(show.id, { idles: next });

  function add(sequenceIds: string[]): ReturnType<typeof save> {
    const newIds = sequenceIds.filter((id) => !idles.some(({ sequenceId }) => sequenceId === id));
    return save([
      ...idles,
      ...newIds.map((sequenceId) => ({ sequenceId, everyMs: USUAL_EVERY_MS })),
    ]);
  }

  return (
    <Section
      title="In the pauses"
      flush
      action={<AddSequences title="Add idle sequences" onAdd={add} />}
    >
      {idles.length === 0 && (
        <Column padded>
          <Text variant="note">
            The robot holds still. Add a blink or a glance, and it plays at random moments.
          </Text>
        </Column>
      )}
      <Divided>
        {idles.map((idle, index) => (
          <EntryRow
            key={index}
            name={sequences[idle.sequenceId]?.name}
            note={`At random, about every ${formatTime(idle.everyMs)}`}
            time={{ label: 'Usual gap (s)', valueMs: idle.everyMs, rangeMs: IDLE_RANGE_MS }}
            onSave={(everyMs) =>
              save(idles.map((one) => (one === idle ? { ...one, everyMs } : one)))
            }
            onRemove={() => save(idles.filter((one) => one !== idle))}
          />
        ))}
      </Divided>
    </Section>
  );
}
