import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { BACKLOG_LIMIT_MS } from '../../engine/motion/overload';
import { SATURATED_LOAD } from '../../engine/motion/wireMeter';
import { Banner, Column, Meter, Row, Section } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { useEngine } from '../useEngine';
import { Figure } from './Figure';

export function WireSection(): ReactElement {
  const { motion, library } = useEngine();
  const navigation = useAppNavigation();
  const { load, lagMs, replacedCount, outrunBaud } = useAtomValue(motion.wireStatusAtom);
  const { baud } = useAtomValue(library.settings.atom);
  const saturated = load >= SATURATED_LOAD;
  return (
    <Section
      flush
      title="Serial wire"
      note="When moves come faster than the wire carries them, each channel's newest target replaces older ones."
    >
      <Column padded gap="sm">
        <Row wrap align="flex-start">
          <Figure label="Load" value={Math.round(load * 100)} unit="%" alarming={saturated} />
          <Figure label="Lag" value={lagMs} unit="ms" alarming={lagMs > BACKLOG_LIMIT_MS} />
          <Figure label="Replaced" value={replacedCount} />
        </Row>
        <Meter fraction={load} color={saturated ? 'warning' : 'trace'} />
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
