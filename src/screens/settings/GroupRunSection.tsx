import type { ReactElement } from 'react';
import { Choice, report, Section } from '../../ui';
import { GROUP_RUN_OPTIONS } from '../groups/groupRunOptions';
import { useApi, useTopic } from '../useApi';

export function GroupRunSection(): ReactElement | null {
  const { app } = useApi();
  const { groupRun } = useTopic('app.settings');
  const { board } = useTopic('joints.wiring');
  if (!board.storesPrograms) return null;
  return (
    <Section title="Groups" note={board.programsNote ?? undefined}>
      <Choice
        label="Group run"
        layout="list"
        note={groupRun === null ? 'Not chosen yet: the first Run will ask.' : undefined}
        options={GROUP_RUN_OPTIONS}
        value={groupRun}
        onChange={(groupRun) => app.choose({ groupRun }).then(report)}
      />
    </Section>
  );
}
