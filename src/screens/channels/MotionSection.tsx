import { useState, type ReactElement } from 'react';
import { listedChannels } from '../../model/joints/wiring';
import { ChoiceDialog, Column, Divider, FieldError, ListRow, Row, Section, Switch } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { useWiring } from '../useApi';
import type { SetupForm } from './useSetupForm';

export function MotionSection({ form }: { form: SetupForm }): ReactElement {
  const { joint, scale, faults } = form;
  const wiring = useWiring();
  const [picking, setPicking] = useState(false);
  const leaders = listedChannels(wiring)
    .filter((other) => other.joint.id !== joint.id)
    .map(({ joint: { id, channel, name } }) => ({
      value: id,
      label: `Channel ${channel}`,
      note: name,
    }));

  return (
    <Section title="Motion" flush>
      <Column padded>
        <Row>
          <DraftNumber
            label={`Speed cap, in ${scale.symbol} a second`}
            placeholder="None"
            note="A move that would be faster is made longer."
            {...form.field('speedCapUsPerS')}
          />
        </Row>
        {/* Bus servos are driven only to positions. */}
        {(wiring.profile.unit.noun === 'pulse' || wiring.jointOf(joint.id).continuous) && (
          <Switch
            label="Continuous rotation"
            note="The pulse sets its speed. Stop sends it to neutral."
            value={joint.continuous}
            onChange={(continuous) => form.set({ continuous })}
          />
        )}
      </Column>
      <Divider />
      <ListRow
        leadsOn
        title={
          joint.mirrors === null
            ? 'Mirrors no channel'
            : `Mirrors channel ${wiring.jointOf(joint.mirrors).channel}`
        }
        note="For a joint with two servos. This one turns the other way about its home."
        onPress={() => setPicking(true)}
      />
      {faults.mirrors && (
        <Column padded>
          <FieldError message={faults.mirrors} />
        </Column>
      )}
      <ChoiceDialog<number | null>
        visible={picking}
        label="Mirrors"
        options={[{ value: null, label: 'No channel' }, ...leaders]}
        value={joint.mirrors}
        onChange={(mirrors) => form.set({ mirrors })}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
