import type { ReactElement } from 'react';
import { Divider, Row, Section, Text } from '../../ui';
import { useTopic } from '../useApi';
import { Figure } from './Figure';

export function TrafficSection(): ReactElement {
  const { rxCount, fwdCount, rejectCount, lastPeer } = useTopic('remote.traffic');
  return (
    <Section title="Datagrams">
      <Row wrap align="flex-start">
        <Figure label="Received" value={rxCount} />
        <Figure label="Forwarded" value={fwdCount} />
        <Figure label="Rejected" value={rejectCount} alarming={rejectCount > 0} />
      </Row>
      <Divider />
      <Row wrap>
        <Text variant="note">Last sender</Text>
        <Text mono={lastPeer !== null} selectable>
          {lastPeer ? `${lastPeer.host}:${lastPeer.port}` : 'None yet'}
        </Text>
      </Row>
    </Section>
  );
}
