import type { ReactElement } from 'react';
import { fieldsOfRule, type SenderRule } from '../../model/remoteConfig';
import {
  Choice,
  Column,
  Divider,
  Fold,
  report,
  Row,
  Section,
  Text,
  type ChoiceOption,
} from '../../ui';
import { useApi, useTopic } from '../useApi';
import { ApproveField } from './ApproveField';
import { SenderRow } from './SenderRow';

const RULES: ChoiceOption<SenderRule>[] = [
  {
    value: 'first',
    label: 'First sender',
    note: 'The first computer to command, and those you approve. Others can only stop the robot.',
  },
  { value: 'approved', label: 'Approved only', note: 'Others cannot even stop it.' },
  { value: 'anyone', label: 'Anyone nearby', note: 'Any machine on this network can move it.' },
];

export function SendersSection(): ReactElement {
  const { remote } = useApi();
  const { rule, awaitsFirst, senders } = useTopic('remote.access');
  const inControl = useTopic('remote.inControl');
  const control = inControl ?? (awaitsFirst ? 'Whoever commands first' : 'Nobody');

  return (
    <Section flush title="Senders">
      <Column padded>
        <Row wrap accessible role="group" aria-label={`In control ${control}`}>
          <Text variant="note">In control</Text>
          <Text variant="strong" mono={inControl !== null} selectable>
            {control}
          </Text>
        </Row>
      </Column>
      <Divider />
      <Fold title="Who may command" note={RULES.find(({ value }) => value === rule)?.label}>
        <Choice
          hideLabel
          label="Who may command"
          layout="list"
          options={RULES}
          value={rule}
          onChange={(next) => remote.configure(fieldsOfRule(next)).then(report)}
        />
        <ApproveField />
      </Fold>
      {senders.map((sender) => (
        <SenderRow key={sender.address} {...sender} />
      ))}
    </Section>
  );
}
