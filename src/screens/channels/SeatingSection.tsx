import type { ReactElement } from 'react';
import type { Joint } from '../../model/joints/joint';
import { Row, Section, Switch, Text } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { useWiring } from '../useApi';
import type { SetupForm } from './useSetupForm';

export function SeatingSection({ form, stored }: { form: SetupForm; stored: Joint }): ReactElement {
  const { joint, scale } = form;
  const { channels, jointAt } = useWiring();
  const holder = jointAt(joint.channel);

  let note = 'Poses, sequences and limits follow all of these. Saving moves no servo.';
  if (joint.channel !== stored.channel) {
    note = `It changes places with ${holder.name || `channel ${holder.channel}`}. Move the plug too.`;
  } else if (!channels.has(joint.channel)) {
    note = `This board has no channel ${joint.channel}. Give the joint one that it has.`;
  }

  return (
    <Section title="Servo">
      <Row wrap align="flex-start">
        <DraftNumber label="Channel" {...form.field('channel')} keyboardType="number-pad" />
        <DraftNumber label={`Trim, in ${scale.name}`} {...form.field('trimUs')} />
      </Row>
      {/* A mirror turns against its leader, whichever way that goes. */}
      {joint.mirrors === null && (
        <Switch
          label="Reversed"
          note="For a servo that is mounted the other way round."
          value={joint.reversed}
          onChange={(reversed) => form.set({ reversed })}
        />
      )}
      <Text variant="note">{note}</Text>
    </Section>
  );
}
