import { useState, type ReactElement } from 'react';
import { listedChannels } from '../../model/wiring';
import { ChoiceDialog, Column, Divider, FieldError, ListRow, Row, Section, Switch } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import type { Form } from '../forms/useForm';
import { useWiring } from '../useApi';
import type { SetupDraft } from './setupDraft';

export function MotionSection({ form }: { form: Form<SetupDraft> }): ReactElement {
  const { draft, faults } = form;
  const wiring = useWiring();
  const [picking, setPicking] = useState(false);
  const leaders = listedChannels(wiring)
    .filter(({ joint }) => joint.channel !== draft.channel)
    .map(({ joint: { channel, name } }) => ({
      value: channel,
      label: `Channel ${channel}`,
      note: name,
    }));

  return (
    <Section title="Motion" flush>
      <Column padded>
        <Row>
          <DraftNumber
            label={`Speed cap, in ${draft.scale.symbol} a second`}
            placeholder="None"
            note="A move that would be faster is made longer."
            {...form.field('speedCapUsPerS')}
          />
        </Row>
        {/* Bus servos are driven only to positions. */}
        {(wiring.profile.unit.noun === 'pulse' ||
          wiring.channels.get(draft.channel)?.joint.continuous) && (
          <Switch
            label="Continuous rotation"
            note="The pulse sets its speed. Stop sends it to neutral."
            value={draft.continuous}
            onChange={(continuous) => form.update({ continuous })}
          />
        )}
      </Column>
      <Divider />
      <ListRow
        leadsOn
        title={draft.mirrors === null ? 'Mirrors no channel' : `Mirrors channel ${draft.mirrors}`}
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
        value={draft.mirrors}
        onChange={(mirrors) => form.update({ mirrors })}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
