import type { ReactElement } from 'react';
import { Banner, Column, Meter, Row, Section } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { useTopic } from '../useApi';
import { Figure } from './Figure';

export function WireSection(): ReactElement {
  const navigation = useAppNavigation();
  const { load, lagMs, replacedCount, outrunBaud, isSaturated, isBehind } = useTopic('remote.wire');
  const { baud } = useTopic('app.settings');
  return (
    <Section
      flush
      title="Serial wire"
      note="When moves come faster than the wire carries them, each channel's newest target replaces older ones."
    >
      <Column padded gap="sm">
        <Row wrap align="flex-start">
          <Figure label="Load" value={Math.round(load * 100)} unit="%" alarming={isSaturated} />
          <Figure label="Lag" value={lagMs} unit="ms" alarming={isBehind} />
          <Figure label="Replaced" value={replacedCount} />
        </Row>
        <Meter fraction={load} color={isSaturated ? 'warning' : 'trace'} />
      </Column>
      {outrunBaud === baud && (
        <Banner
          tone="warning"
          message={`${baud} baud is too slow for this stream. Set a higher baud rate on the board and here, or send less often.`}
          action={{
            label: 'Change',
            'aria-label': 'Change baud rate',
            onPress: () => navigation.navigate('Settings'),
          }}
        />
      )}
    </Section>
  );
}
