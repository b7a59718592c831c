import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { BOARD_NAMES, BOARD_PROFILES, type BoardProfile } from '../../model/board';
import { Choice, Column, Dialog, Divider, ListRow, report, Section } from '../../ui';
import { GROUP_RUN_OPTIONS } from '../groups/groupRunOptions';
import { useEngine } from '../useEngine';

const describe = ({ channels, timeRangeMs, moves }: BoardProfile): string =>
  `Channels ${channels.min}-${channels.max}, ${timeRangeMs.min}-${timeRangeMs.max} ms` +
  (moves === 'queued' ? ', queues moves' : '');

const BOARD_OPTIONS = BOARD_NAMES.map((value) => ({
  value,
  label: BOARD_PROFILES[value].label,
  note: describe(BOARD_PROFILES[value]),
}));

export function BoardProfileSection(): ReactElement {
  const { settings } = useEngine().library;
  const { board, groupRun } = useAtomValue(settings.atom);
  const [picking, setPicking] = useState(false);
  const profile = BOARD_PROFILES[board];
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
          onChange={(groupRun) => report(settings.update({ groupRun }))}
        />
      </Column>
      <Dialog visible={picking} title="Board profile" onClose={() => setPicking(false)}>
        <Choice
          hideLabel
          label="Board profile"
          layout="list"
          options={BOARD_OPTIONS}
          value={board}
          onChange={(board) => report(settings.update({ board })) && setPicking(false)}
        />
      </Dialog>
    </Section>
  );
}
