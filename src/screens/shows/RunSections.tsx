import { useState, type ReactElement } from 'react';
import { mapRange } from '../../model/joints/scale';
import { INTERVAL_RANGE_MS } from '../../model/sequences/show';
import { check, wholeNumber } from '../../support/check';
import type { Result } from '../../support/result';
import {
  Choice,
  ChoiceDialog,
  Column,
  Divider,
  ListRow,
  NumberField,
  report,
  Section,
  Switch,
} from '../../ui';
import { useApi, useTopic, useWiring } from '../useApi';
import type { OpenedShow } from './showWords';

const MINUTE_MS = 60_000;
const MinutesSchema = wholeNumber(
  'interval',
  mapRange(INTERVAL_RANGE_MS, (ms) => ms / MINUTE_MS),
);

const REPEATS = [
  { value: 'once', label: 'Once' },
  { value: 'loop', label: 'Loop' },
  { value: 'interval', label: 'Interval' },
] as const;

export function RepeatSection({ show }: { show: OpenedShow }): ReactElement {
  const { shows } = useApi();

  async function saveInterval(minutes: number): Promise<Result<unknown>> {
    const checked = check(MinutesSchema, minutes);
    return checked.ok ? shows.update(show.id, { intervalMs: minutes * MINUTE_MS }) : checked;
  }

  return (
    <Section title="Playing">
      <Choice
        label="Repeat"
        hideLabel
        options={REPEATS}
        value={show.repeat}
        onChange={(repeat) => shows.update(show.id, { repeat }).then(report)}
      />
      {show.repeat === 'interval' && (
        <NumberField
          label="Minutes from start to start"
          value={show.intervalMs / MINUTE_MS}
          onCommit={saveInterval}
        />
      )}
      {show.acts.length > 1 && (
        <Switch
          label="Shuffle"
          value={show.shuffled}
          onChange={(shuffled) => shows.update(show.id, { shuffled }).then(report)}
        />
      )}
    </Section>
  );
}

export function EndingSection({ show }: { show: OpenedShow }): ReactElement {
  const { shows } = useApi();
  const { canRelax } = useWiring().profile;
  const [isChoosing, setChoosing] = useState(false);
  const options = [
    { value: null, label: 'None' },
    ...useTopic('poses.all').map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Section
      title="At the end"
      flush
      note={canRelax ? undefined : 'This board cannot relax its servos, so they keep holding.'}
    >
      <ListRow
        leadsOn
        title="Park pose"
        note={options.find(({ value }) => value === show.parkPoseId)?.label ?? 'Deleted pose'}
        onPress={() => setChoosing(true)}
      />
      {canRelax && (
        <>
          <Divider />
          <Column padded>
            <Switch
              label="Relax"
              note="The servos go limp, so whatever they hold up drops."
              value={show.relaxes}
              onChange={(relaxes) => shows.update(show.id, { relaxes }).then(report)}
            />
          </Column>
        </>
      )}
      <ChoiceDialog
        label="Park pose"
        note={options.length === 1 ? 'Capture a pose under Groups, Poses first.' : undefined}
        visible={isChoosing}
        options={options}
        value={show.parkPoseId}
        onChange={(parkPoseId) => shows.update(show.id, { parkPoseId }).then(report)}
        onClose={() => setChoosing(false)}
      />
    </Section>
  );
}
