import type { ReactElement } from 'react';
import { Choice, Fold, report, Section } from '../../ui';
import { GROUP_RUN_OPTIONS } from '../groups/groupRunOptions';
import { useApi, useTopic } from '../useApi';

export function GroupRunSection(): ReactElement | null {
  const { app } = useApi();
  const { groupRun } = useTopic('app.settings');
  const { board } = useTopic('joints.wiring');
  if (!board.storesPrograms) return null;
  const chosen = GROUP_RUN_OPTIONS.find(({ value }) => value === groupRun);
  return (
    <Section flush title="Groups">
      <Fold title="Group run" note={chosen?.label ?? 'Not chosen yet: the first Run will ask.'}>
        <Choice
          hideLabel
          label="Group run"
          layout="list"
          note={board.programsNote ?? undefined}
          options={GROUP_RUN_OPTIONS}
          value={groupRun}
          onChange={(groupRun) => app.choose({ groupRun }).then(report)}
        />
      </Fold>
    </Section>
  );
}
