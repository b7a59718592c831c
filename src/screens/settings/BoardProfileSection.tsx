import { useState, type ReactElement } from 'react';
import type { BoardProfile } from '../../model/board';
import { Choice, ChoiceDialog, Column, Divider, ListRow, report, Section, Text } from '../../ui';
import { GROUP_RUN_OPTIONS } from '../groups/groupRunOptions';
import { useApi, useTopic, useWiring } from '../useApi';

const describe = ({ channels, timeRangeMs, moves }: BoardProfile): string =>
  `Channels ${channels.min}-${channels.max}, ${timeRangeMs.min}-${timeRangeMs.max} ms` +
  (moves === 'queued' ? ', queues moves' : '');

export function BoardProfileSection(): ReactElement {
  const { app } = useApi();
  const { board, groupRun } = useTopic('app.settings');
  const { profile } = useWiring();
  const options = useTopic('app.boards').map((one) => ({
    value: one.name,
    label: one.label,
    note: describe(one),
  }));
  const [picking, setPicking] = useState(false);
  return (
    <Section title="Board" flush>
      <ListRow
        leadsOn
        title={`Board profile: ${profile.label}`}
        note={describe(profile)}
        onPress={() => setPicking(true)}
      />
      <Divider />
      <Column padded>
        <Choice
          label="Group run"
          layout="list"
          note={groupRun === null ? 'Not chosen yet: the first Run will ask.' : undefined}
          options={GROUP_RUN_OPTIONS}
          value={groupRun}
          onChange={(groupRun) => app.choose({ groupRun }).then(report)}
        />
        {profile.programsNote ? <Text variant="note">{profile.programsNote}</Text> : null}
      </Column>
      <ChoiceDialog
        visible={picking}
        label="Board profile"
        options={options}
        value={board}
        onChange={(board) => app.choose({ board }).then(report)}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
