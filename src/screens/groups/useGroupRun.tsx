import { useState, type ReactElement } from 'react';
import type { GroupRun } from '../../model/commands/command';
import type { GroupRunMode } from '../../model/preferences';
import { DONE, type Result } from '../../support/result';
import { Column, Dialog, Divider, ListRow, report, Text } from '../../ui';
import { useEngine } from '../useEngine';
import { GROUP_RUN_OPTIONS } from './groupRunOptions';

export type RunGroups = (run: GroupRun) => Result;

/** Runs groups, and the first time asks what a run should send. Render `question` anywhere. */
export function useGroupRun(): { run: RunGroups; question: ReactElement } {
  const { groups, library } = useEngine();
  const [waiting, setWaiting] = useState<GroupRun | null>(null);

  const run: RunGroups = (wanted) => {
    const allowed = groups.check(wanted.groups);
    if (!allowed.ok) return allowed;
    if (library.settings.get().groupRun !== null) return groups.run(wanted);
    setWaiting(wanted);
    return DONE;
  };

  function choose(groupRun: GroupRunMode): void {
    setWaiting(null);
    if (waiting && report(library.settings.update({ groupRun }))) report(run(waiting));
  }

  const question = (
    <Dialog flush visible={waiting !== null} title="Group run" onClose={() => setWaiting(null)}>
      <Column padded>
        <Text>
          A group command such as <Text mono>#1G</Text> starts a program stored in the board, which
          need not be this pose and escapes your limits.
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
