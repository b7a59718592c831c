import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatPeer } from '../../engine/inputs/udp/traffic';
import { Divider, Row, Section, Text } from '../../ui';
import { useEngine } from '../useEngine';
import { Figure } from './Figure';

export function TrafficSection(): ReactElement {
  const { rxCount, fwdCount, rejectCount, lastPeer } = useAtomValue(useEngine().remote.trafficAtom);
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
          {lastPeer ? formatPeer(lastPeer) : 'None yet'}
        </Text>
      </Row>
    </Section>
  );
}
