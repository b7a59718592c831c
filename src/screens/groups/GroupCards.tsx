import { Fragment, useState, type ReactElement } from 'react';
import type { GroupSlot } from '../../model/poses/group';
import { Divider, Section } from '../../ui';
import { useTopic } from '../useApi';
import { Card } from './Card';
import { RunTogether } from './RunTogether';
import { useGroupRun } from './useGroupRun';

const FIRST_NOTE =
  'A group is a pose that one tap runs or repeats. Edit one, or save the sliders as one on Control.';
const NOTES = {
  both: 'Run also starts the program of that number stored in the board, which escapes your limits.',
  board: 'Run sends no pose. It starts the program stored in the board, which escapes your limits.',
  pose: undefined,
};

export function GroupCards(): ReactElement {
  const cards = useTopic('groups.cards');
  const { groupRun } = useTopic('app.settings');
  const [ticked, setTicked] = useState<GroupSlot[]>([]);
  const { run, question } = useGroupRun();
  const filled = cards.filter(({ group }) => group).map(({ slot }) => slot);
  const selected = filled.filter((slot) => ticked.includes(slot));

  const select = (slot: GroupSlot, on: boolean): void =>
    setTicked(on ? [...selected, slot] : selected.filter((other) => other !== slot));

  return (
    <>
      <Section flush note={filled.length === 0 ? FIRST_NOTE : NOTES[groupRun ?? 'pose']}>
        {cards.map((card) => (
          <Fragment key={card.slot}>
            {card.slot > 1 && <Divider />}
            <Card
              {...card}
              selected={selected.includes(card.slot)}
              onSelect={(on) => select(card.slot, on)}
              onRun={run}
            />
          </Fragment>
        ))}
        <Divider />
        <RunTogether slots={selected} onRun={run} />
      </Section>
      {question}
    </>
  );
}
