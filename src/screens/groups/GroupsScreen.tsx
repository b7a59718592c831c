import { Fragment, useState, type ReactElement } from 'react';
import type { GroupSlot } from '../../model/group';
import { Banner, Divider, Screen, Section } from '../../ui';
import { useConnected, useTopic } from '../useApi';
import { SequenceList } from '../sequences/list/SequenceList';
import { BoardStrip } from '../virtualBoard/BoardStrip';
import { Card } from './Card';
import { RunTogether } from './RunTogether';
import { useGroupRun } from './useGroupRun';

const NOTES = {
  both: 'Run also starts the program of that number stored in the board, which escapes your limits.',
  board: 'Run sends no pose. It starts the program stored in the board, which escapes your limits.',
  pose: undefined,
};

const OFFLINE = (
  <Banner tone="warning" message="Connect a device to run anything. You can still edit." />
);

export function GroupsScreen(): ReactElement {
  const cards = useTopic('groups.cards');
  const { groupRun } = useTopic('app.settings');
  const connected = useConnected();
  const [ticked, setTicked] = useState<GroupSlot[]>([]);
  const { run, question } = useGroupRun();
  const filled = cards.filter(({ group }) => group).map(({ slot }) => slot);
  const selected = filled.filter((slot) => ticked.includes(slot));

  const select = (slot: GroupSlot, on: boolean): void =>
    setTicked(on ? [...selected, slot] : selected.filter((other) => other !== slot));

  return (
    <Screen title="Groups" header={<BoardStrip />} notices={!connected && OFFLINE}>
      <Section flush title="Groups" note={groupRun ? NOTES[groupRun] : undefined}>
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
      <SequenceList />
      {question}
    </Screen>
  );
}
