import { useState, type ReactElement } from 'react';
import type { Commands } from '../../client/types';
import type { GroupSlot } from '../../model/poses/group';
import type { GroupRunMode } from '../../model/settings';
import { Column, Dialog, Divider, ListRow, report, Text } from '../../ui';
import { useApi, useTopic, useWiring } from '../useApi';
import { GROUP_RUN_OPTIONS } from './groupRunOptions';

export type RunGroups = Commands['groups']['run'];

/** Runs groups, and the first time asks what a run should send. Render `question` anywhere. */
export function useGroupRun(): { run: RunGroups; question: ReactElement } {
  const { app, groups } = useApi();
  const { profile } = useWiring();
  const isChosen = useTopic('app.settings', ({ groupRun }) => groupRun !== null);
  const storesPrograms = useTopic('joints.wiring', ({ board }) => board.storesPrograms);
  const [waiting, setWaiting] = useState<GroupSlot[] | null>(null);

  const run: RunGroups = async (slots) => {
    if (isChosen || !storesPrograms) return groups.run(slots);
    const allowed = await groups.check(slots);
    if (allowed.ok) setWaiting(slots);
    return allowed;
  };

  async function choose(groupRun: GroupRunMode): Promise<void> {
    setWaiting(null);
    void app.choose({ groupRun });
    if (waiting) report(await groups.run(waiting));
  }

  const question = (
    <Dialog flush visible={waiting !== null} title="Group run" onClose={() => setWaiting(null)}>
      <Column padded>
        <Text>
          A group command such as <Text mono>#1G</Text> starts a program stored in the board, which
          need not be this pose and escapes your limits. {profile.programsNote}
        </Text>
        <Text variant="note">Pick what Run sends from now on. You can change it in Settings.</Text>
      </Column>
      {GROUP_RUN_OPTIONS.map(({ value, label, note }) => (
        <Column key={value} gap="none">
          <Divider />
          <ListRow leadsOn title={label} note={note} onPress={() => choose(value)} />
        </Column>
      ))}
    </Dialog>
  );

  return { run, question };
}
