import { useState, type ReactElement } from 'react';
import type { BoardProfile } from '../../model/boards/board';
import { Choice, Dialog, Divider, ListRow, report, Section } from '../../ui';
import { useApi, useTopic } from '../useApi';
import { ChipClocks } from './ChipClocks';

const describe = ({ channels, unit, reachUs, moves }: BoardProfile): string =>
  unit.noun === 'position'
    ? `Bus servos with feedback, positions ${unit.range.min}-${unit.range.max}`
    : `Channels ${channels.min}-${channels.max}, ${reachUs.min}-${reachUs.max} µs${moves === 'queued' ? ', queues moves' : ''}`;

export function BoardProfileSection(): ReactElement {
  const { app, connection } = useApi();
  const { board } = useTopic('app.settings');
  const profile = useTopic('joints.wiring').board;
  const match = useTopic('connection.match');
  const boards = useTopic('app.boards');
  const [picking, setPicking] = useState(false);
  const isSuggested = ({ name }: BoardProfile): boolean => match?.boards.includes(name) ?? false;

  const list = (label: string, listed: BoardProfile[]): ReactElement | false =>
    listed.length > 0 && (
      <Choice
        label={label}
        hideLabel={listed.length === boards.length}
        layout="list"
        options={listed.map((one) => ({ value: one.name, label: one.label, note: describe(one) }))}
        value={board}
        onChange={async (board) => report(await app.choose({ board })) && setPicking(false)}
      />
    );

  return (
    <Section title="Board" flush>
      <ListRow
        leadsOn
        title={`Board profile: ${profile.label}`}
        note={profile.advice}
        onPress={() => setPicking(true)}
      />
      {match?.verdict === 'wrong' && (
        <>
          <Divider />
          <ListRow
            danger
            title={`Drive it as ${profile.label} anyway`}
            note={`Its USB id says ${match.usbName}, so no move is sent.`}
            onPress={() => connection.keepBoard().then(report)}
          />
        </>
      )}
      <ChipClocks />
      <Dialog visible={picking} title="Board profile" onClose={() => setPicking(false)}>
        {list(`Suggested for this ${match?.usbName}`, boards.filter(isSuggested))}
        {list(
          match?.boards.length ? 'Other boards' : 'Board profile',
          boards.filter((one) => !isSuggested(one)),
        )}
      </Dialog>
    </Section>
  );
}
